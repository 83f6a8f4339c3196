import type { Values } from '@emberseal/domain/forms/model';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';

import { nth, times } from '../seed/dice';
import { carryOut, close, issueFrom, raiseFault, schedule } from '../seed/work/inspecting';
import type { Kind } from '../seed/work/kinds';
import {
  installAndApprove,
  move,
  newItem,
  photoOf,
  record,
  repair,
  signatureOf,
  templateOf,
} from '../seed/work/recording';
import { roomNamed, spotIn, spotsOn, type Spot, type Works } from '../seed/work/sites';

const OLD_ROOMS = ['Boiler house', 'Link corridor', 'Physiotherapy', 'Linen store', 'Roof void'];

/** Another firm's register of the old wing, which has no plan. A sample of it has been checked. */
function importOldWing(works: Works): void {
  const { company, ledger } = works;
  const { id, pick } = ledger.dice;
  const buildingId = nth(ledger.all('buildings'), 1).id;
  const items = times(24, (row) => ({
    itemId: id(),
    number: `OW-${101 + row}`,
    labelCode: null,
    buildingId,
    level: 'Ground',
    values: {
      room: nth(OLD_ROOMS, Math.floor(row / 5)),
      substrate: pick(['Brickwork', 'Blockwork']),
      rating: pick(['EI 60', 'E 60', 'Unknown']),
      materials: [pick(['Single batt', 'Mortar', 'Pillow'])],
    },
    note: `Row ${row + 2} of Old wing register.xlsx`,
  }));
  const templateId = templateOf(ledger, 'penetration-seal').id;
  ledger.run(company.manager, 'item.import', { templateId, buildings: [], items });
  const extent = { ...WHOLE_SITE, buildingIds: [buildingId], samplePercent: 25 };
  carryOut(works, schedule(works, 3, { type: 'periodic', extent }));
}

/** A survey of one wall, moved through these stages. */
function survey(works: Works, room: string, stages: readonly string[]): void {
  const { company, ledger } = works;
  const { auditor, manager, installer } = company;
  const storey = nth(works.storeys, 1);
  const spot = spotIn(works, storey, roomNamed(storey, room), 'tray');
  const finding = {
    defect: 'Untested foam or filler',
    severity: 'High',
    evidencePhoto: photoOf(works, auditor, spot, 'faulty'),
    remedy: 'Strip out the foam and reseal with batt.',
    defectSize: 350,
  };
  const values: Values = {
    room,
    substrate: 'Plasterboard partition',
    rating: 'EI 60',
    strategy: 'Section 2',
    method: 'Opened up',
    access: 'Full',
    overviewPhoto: photoOf(works, auditor, spot, 'again'),
    defectsFound: true,
    findings: [{ id: ledger.dice.id(), values: finding }],
    date: ledger.day,
    signed: signatureOf(auditor, ledger.time),
  };
  record(works, auditor, spot, { formId: 'compartmentation-survey', values });
  for (const stage of stages) move(works, stage === 'repaired' ? installer : manager, spot, stage);
}

function pinHole(works: Works): void {
  const { company, ledger } = works;
  const { auditor, inspector } = company;
  const storey = nth(works.storeys, 1);
  const spot = spotIn(works, storey, roomNamed(storey, 'Server room'), 'bundle');
  const description =
    'Server room. New network cables pass through an open hole in the corridor wall.';
  const values = {
    ...issueFrom(works, 'unsealed-penetration', description, inspector),
    photos: photoOf(works, auditor, spot, 'before'),
  };
  ledger.run(auditor, 'issue.pin', {
    ...newItem(works, auditor, spot),
    issueId: ledger.dice.id(),
    inspectionId: null,
    values,
  });
}

function raiseIssues(works: Works, first: (kind: Kind) => Spot): void {
  const { company, ledger } = works;
  const { auditor, inspector, installer, manager } = company;
  const raise = (itemId: string | null, values: ReturnType<typeof issueFrom>) =>
    ledger.run(auditor, 'issue.raise', {
      issueId: ledger.dice.id(),
      itemId,
      inspectionId: null,
      values,
    });

  ledger.daysAgo(24);
  raise(
    first('joint').itemId,
    issueFrom(works, 'label-missing-or-wrong', 'The label has been painted over.'),
  );
  raise(
    null,
    issueFrom(
      works,
      'evidence-missing',
      'The old wing’s register came with no photos or test evidence.',
      manager,
    ),
  );
  const door = { issueId: raiseFault(works, auditor, first('door'), installer) };

  ledger.daysAgo(10);
  const damper = { issueId: raiseFault(works, auditor, first('damper'), inspector) };
  ledger.daysAgo(8);
  ledger.run(inspector, 'issue.start', damper);
  ledger.run(inspector, 'issue.note', {
    ...damper,
    note: 'The guides are bent. A new damper is on order.',
  });

  ledger.daysAgo(3);
  ledger.run(installer, 'issue.start', door);
  repair(works, installer, first('door'));
  const photos = photoOf(works, installer, first('door'), 'after');
  ledger.run(installer, 'issue.evidence', {
    ...door,
    note: 'Rehung, with a new smoke seal.',
    photos,
  });
  ledger.run(installer, 'issue.ready', { ...door, ready: true });
}

/** A building in use: an audit, an inherited register, a survey, and issues in every state. */
export function tellClinic(works: Works): void {
  const { company, ledger } = works;
  const spots = works.storeys.flatMap((storey) => spotsOn(works, storey, 32));
  const first = (kind: Kind) =>
    nth(
      spots.filter((spot) => spot.kind === kind),
      0,
    );
  installAndApprove(works, company.installer, spots, 510);

  ledger.daysAgo(140);
  const faults = carryOut(works, schedule(works, 4), [first('copper')]);
  ledger.daysAgo(125);
  for (const fault of faults) close(works, fault);

  ledger.daysAgo(45);
  importOldWing(works);
  ledger.daysAgo(30);
  survey(works, 'Dental surgery', ['instructed', 'repaired']);
  survey(works, 'Minor surgery', ['instructed']);
  survey(works, 'Staff room', []);
  raiseIssues(works, first);
  ledger.daysAgo(2);
  pinHole(works);
}
