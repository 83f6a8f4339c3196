import { addDays } from '@emberseal/domain/calendar/dates';
import { PAGE_ITEMS } from '@emberseal/domain/inspections/checklist';
import { itemsToInspect } from '@emberseal/domain/inspections/extent';
import { WHOLE_SITE, type Verdict } from '@emberseal/domain/inspections/model';
import type { Schedule } from '@emberseal/domain/inspections/scheduling';
import type { IssueValues } from '@emberseal/domain/issues/model';
import { dueDateFor } from '@emberseal/domain/issues/suggested';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { atOnce } from '@emberseal/domain/lists/steps';

import type { Hand } from '../Ledger';
import { KINDS } from './kinds';
import { photoOf } from './recording';
import type { Spot, Works } from './sites';

const NO_ACCESS = ['Locked', 'Fixed ceiling', 'Obstructed', 'Boxed in'];

/** An item's place on a checklist. */
export type Listed = Readonly<{ inspectionId: string; itemId: string; page: number }>;

/** An annual audit, unless told otherwise. */
export function schedule(
  { company, ledger }: Works,
  dueInDays: number,
  given: Partial<Schedule> = {},
): string {
  const inspectionId = ledger.dice.id();
  ledger.run(company.manager, 'inspection.schedule', {
    inspectionId,
    type: 'annual_audit',
    teamId: company.teams.audit,
    dueDate: addDays(ledger.day, dueInDays),
    extent: WHOLE_SITE,
    repeatMonths: null,
    ...given,
  });
  return inspectionId;
}

export function start({ ledger }: Works, hand: Hand, inspectionId: string): Listed[] {
  const items = atOnce(
    itemsToInspect(ledger.get('inspections', inspectionId), ledger.all('items')),
  );
  return inBatches(
    items.map(({ id }) => id),
    PAGE_ITEMS,
  ).flatMap((itemIds, page) => {
    ledger.run(hand, 'inspection.start', { inspectionId, page, itemIds });
    return itemIds.map((itemId) => ({ inspectionId, itemId, page }));
  });
}

/** Left to chance, one item in twenty cannot be reached and the rest pass. */
export function inspect({ ledger }: Works, hand: Hand, listed: Listed, given?: Verdict): void {
  const verdict = given ?? (ledger.dice.whole(1, 20) === 1 ? 'not_accessible' : 'pass');
  const reason = verdict === 'not_accessible' ? ledger.dice.pick(NO_ACCESS) : '';
  ledger.run(hand, 'result.give', { ...listed, verdict, reason, seen: null, seenFails: [] });
}

/** An issue as the defect library words it. */
export function issueFrom(
  { ledger }: Works,
  defectId: string,
  description: string,
  assignee?: Hand,
): IssueValues {
  const defect = ledger.get('defects', defectId);
  const { name: title, severity, remedy } = defect;
  const dueDate = dueDateFor(severity, defect, ledger.day);
  return {
    title,
    description,
    severity,
    remedy,
    dueDate,
    ...(assignee && { assignee: { id: assignee.id, name: assignee.name } }),
  };
}

/** Raises the fault that this kind of item is prone to, with a marked-up photo of it. */
export function raiseFault(
  works: Works,
  hand: Hand,
  spot: Spot,
  assignee: Hand,
  inspectionId: string | null = null,
): string {
  const { defectId, description } = KINDS[spot.kind].fault;
  const values = {
    ...issueFrom(works, defectId, `${spot.room.name}. ${description}`, assignee),
    photos: photoOf(works, hand, spot, 'faulty'),
  };
  const issueId = works.ledger.dice.id();
  works.ledger.run(hand, 'issue.raise', { issueId, itemId: spot.itemId, inspectionId, values });
  return issueId;
}

export type Fault = Readonly<{ spot: Spot; issueId: string }>;

/** The auditor works through a whole inspection, raising an issue for each spot that fails. */
export function carryOut(
  works: Works,
  inspectionId: string,
  failing: readonly Spot[] = [],
): Fault[] {
  const { auditor, inspector } = works.company;
  const faults = start(works, auditor, inspectionId).flatMap((listed) => {
    const spot = failing.find(({ itemId }) => itemId === listed.itemId);
    inspect(works, auditor, listed, spot && 'fail');
    return spot ? { spot, issueId: raiseFault(works, auditor, spot, inspector, inspectionId) } : [];
  });
  works.ledger.run(auditor, 'inspection.finish', { inspectionId });
  return faults;
}

export function close(works: Works, { spot, issueId }: Fault): void {
  const { manager } = works.company;
  const photos = photoOf(works, manager, spot, 'after');
  works.ledger.run(manager, 'issue.close', { issueId, note: 'Repair seen and accepted.', photos });
}
