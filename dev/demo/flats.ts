import { WHOLE_SITE } from '@emberseal/domain/inspections/model';

import type { Exhibit } from '../seed/art/Files';
import { takeFilm } from '../seed/art/film';
import { nth, times } from '../seed/dice';
import { drawFloor } from '../seed/floors/sheet';
import {
  carryOut,
  close,
  inspect,
  raiseFault,
  schedule,
  start,
  type Fault,
} from '../seed/work/inspecting';
import type { Kind } from '../seed/work/kinds';
import { installAndApprove, move, repair } from '../seed/work/recording';
import { newDrawing, roomNamed, spotIn, spotsOn, type Spot, type Works } from '../seed/work/sites';
import { FLATS, REVISED_ENTRANCE_FLOOR } from './premises';

const DOOR_CHECK = {
  type: 'periodic' as const,
  extent: { ...WHOLE_SITE, formIds: ['fire-door'] },
  repeatMonths: 3,
};

/** A riser full of pipes, two of them on the very same spot. */
function crowdedRiser(works: Works): Spot[] {
  const storey = nth(works.storeys, 0);
  const pipe = () => spotIn(works, storey, roomNamed(storey, 'Riser 1'), 'collar');
  const pipes = times(12, pipe);
  return [...pipes, { ...pipe(), pin: nth(pipes, 0).pin }];
}

function install(works: Works): Spot[] {
  const { inspector, installer } = works.company;
  return works.storeys.flatMap((storey, index) => {
    const spots = [...spotsOn(works, storey, 26), ...(index === 0 ? crowdedRiser(works) : [])];
    installAndApprove(works, nth([inspector, installer], index), spots, 1105 - index * 7);
    return spots;
  });
}

/** The first of the repairs gets the `film`. */
function putRight(works: Works, faults: readonly Fault[], daysAgo: number, film?: Exhibit): void {
  const { company, ledger } = works;
  ledger.daysAgo(daysAgo);
  for (const [index, { spot, issueId }] of faults.entries()) {
    ledger.run(company.inspector, 'issue.start', { issueId });
    const clip = film && index === 0 && [ledger.attach(company.inspector, film)];
    repair(works, company.inspector, spot, clip ? { clip } : {});
  }
  ledger.daysAgo(daysAgo - 1);
  for (const fault of faults) {
    move(works, company.manager, fault.spot, 'approved');
    close(works, fault);
  }
}

/** This year's audit has reached half way. It has found one new fault, and one old one again. */
function startAudit(
  works: Works,
  inspectionId: string,
  old: readonly Fault[],
  failing: Spot,
): void {
  const { inspector, installer } = works.company;
  const checklist = start(works, inspector, inspectionId);
  for (const listed of checklist.slice(0, checklist.length / 2)) {
    const known = old.find(({ spot }) => spot.itemId === listed.itemId);
    const isNew = listed.itemId === failing.itemId;
    inspect(works, inspector, listed, known || isNew ? 'fail' : undefined);
    if (isNew) raiseFault(works, inspector, failing, installer, inspectionId);
    if (known)
      works.ledger.run(inspector, 'issue.stillPresent', { issueId: known.issueId, inspectionId });
  }
}

/** Three years in the life of two blocks of flats: installation, two audits, and a third under way. */
export async function tellFlats(works: Works): Promise<void> {
  const { company, ledger } = works;
  const { manager, inspector } = company;
  const spots = install(works);
  const find = (kind: Kind, share: number) => {
    const alike = spots.slice(2).filter((spot) => spot.kind === kind);
    return nth(alike, Math.floor(alike.length * share));
  };
  // The second item was sent back before its approval, so its history has every kind of event.
  const storied = nth(spots, 1);
  ledger.run(inspector, 'item.label', { itemId: storied.itemId, labelCode: 'FS-004211' });

  ledger.daysAgo(722);
  const failedFirst = [storied, find('collar', 0.2), find('tray', 0.5), find('damper', 0.7)];
  const film = await takeFilm(company.files, storied.kind, storied.take % company.takes);
  putRight(works, carryOut(works, schedule(works, 5), failedFirst), 717, film);

  ledger.daysAgo(400);
  const titles = { site: FLATS.name, building: 'Block A', revision: 'B' };
  const drawing = newDrawing(
    ledger,
    await drawFloor(company.files, REVISED_ENTRANCE_FLOOR, titles),
  );
  ledger.run(manager, 'plan.replace', { planId: nth(works.storeys, 0).planId, drawing });
  const reason = 'The pipe was taken out and the wall rebuilt.';
  ledger.run(manager, 'item.remove', { itemId: find('copper', 0).itemId, removed: true, reason });

  ledger.daysAgo(352);
  const second = schedule(works, 5);
  const neglected = [find('copper', 0.25), find('joint', 0.7)];
  const faults = carryOut(works, second, [...neglected, find('bundle', 0.3), find('door', 0.6)]);
  const left = faults.filter(({ spot }) => neglected.includes(spot));
  ledger.daysAgo(350);
  inspect(
    works,
    inspector,
    { inspectionId: second, itemId: find('barrier', 0.5).itemId, page: 0 },
    'pass',
  );
  putRight(
    works,
    faults.filter((fault) => !left.includes(fault)),
    340,
  );

  ledger.daysAgo(102);
  carryOut(works, schedule(works, 1, DOOR_CHECK));

  ledger.daysAgo(15);
  const third = schedule(works, 28);
  ledger.daysAgo(1);
  startAudit(works, third, left, find('bundle', 0.05));
}
