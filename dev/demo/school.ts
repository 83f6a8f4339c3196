import { filesOf } from '@emberseal/domain/media/model';

import { takePhoto } from '../seed/art/photos';
import { nth } from '../seed/dice';
import { schedule } from '../seed/work/inspecting';
import type { Kind } from '../seed/work/kinds';
import {
  amend,
  answersAt,
  currentRecord,
  installAndApprove,
  move,
  record,
} from '../seed/work/recording';
import { roomNamed, spotIn, spotsOn, type Works } from '../seed/work/sites';

/** Files are named by their content, so the photo that never arrives must be like no other. */
const UNUSED_TAKE = 4;

function upstairs(works: Works, room: string, kind: Kind) {
  const storey = nth(works.storeys, 1);
  return spotIn(works, storey, roomNamed(storey, room), kind);
}

function withdrawMistakes(works: Works): void {
  const { installer, manager } = works.company;
  const twice = upstairs(works, 'Year 3', 'copper');
  const needless = upstairs(works, 'Resources', 'joint');
  for (const spot of [twice, needless]) record(works, installer, spot);
  const recordId = currentRecord(works, twice).id;
  works.ledger.run(manager, 'record.delete', {
    itemId: twice.itemId,
    recordId,
    reason: 'Recorded twice.',
  });
  move(works, manager, needless, 'void', 'This joint belongs to the builder’s contract.');
}

/** One opening is wider than its system was tested for, and one photo is still on a phone. */
async function recordWithConcerns(works: Works): Promise<void> {
  const { installer, files } = works.company;
  const wide = upstairs(works, 'Library', 'bundle');
  record(works, installer, wide, { values: { ...answersAt(works, installer, wide), width: 750 } });

  const spot = { ...upstairs(works, 'Riser 2', 'collar'), take: 0 };
  const photo = works.ledger.attach(
    installer,
    await takePhoto(files, 'collar', UNUSED_TAKE, 'after'),
  );
  const values = { ...answersAt(works, installer, spot), afterPhoto: [photo] };
  record(works, installer, spot, { values, toCome: filesOf(photo) });
}

function leaveForInspector(works: Works): void {
  const { inspector, installer, manager } = works.company;
  const doubted = upstairs(works, 'Music room', 'bundle');
  record(works, inspector, doubted, {
    values: { ...answersAt(works, inspector, doubted), depth: 50 },
  });
  move(
    works,
    manager,
    doubted,
    'sent-back',
    'A double batt is 100 mm deep. Please check the depth.',
  );

  const disputed = upstairs(works, 'Year 5', 'copper');
  record(works, inspector, disputed);
  const seenByBoth = currentRecord(works, disputed);
  amend(works, inspector, disputed, { depth: 30 }, seenByBoth);
  amend(works, installer, disputed, { depth: 35 }, seenByBoth);

  const unfinished = [
    upstairs(works, 'Year 6', 'bundle'),
    upstairs(works, 'Year 6', 'tray'),
    upstairs(works, 'Riser 1', 'collar'),
  ];
  for (const spot of unfinished) {
    const { afterPhoto, farFacePhoto, ...values } = answersAt(works, inspector, spot);
    record(works, inspector, spot, { values, submit: false });
  }
}

/** An installation under way, with no audit planned: drafts, and records waiting for review. */
export async function tellSchool(works: Works): Promise<void> {
  const { company, ledger, storeys } = works;
  installAndApprove(works, company.inspector, spotsOn(works, nth(storeys, 0), 30), 40);
  installAndApprove(works, company.installer, spotsOn(works, nth(storeys, 2), 14), 16);
  schedule(works, 35, { type: 'installation', teamId: company.teams.installation });

  ledger.daysAgo(3);
  withdrawMistakes(works);
  ledger.daysAgo(2);
  for (const spot of spotsOn(works, nth(storeys, 1), 14)) record(works, company.inspector, spot);
  ledger.daysAgo(1);
  leaveForInspector(works);
  await recordWithConcerns(works);
}
