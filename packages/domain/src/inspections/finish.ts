import { siteWriters } from '../access/permissions';
import { addMonths, dateText, dayIn } from '../calendar/dates';
import { defineCommand, refuse, type Context, type Documents } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { shortHash } from '../history/hashing';
import { ORGANISATION } from '../organisation/model';
import { organisationIn } from '../organisation/organisationIn';
import { Id, Shape } from '../schema/primitives';
import { censusOf } from '../sites/census';
import { CENSUS } from '../sites/model';
import { siteIn } from '../sites/siteIn';
import { counted } from '../text/counting';
import { listedIn, markAt, pagesOf } from './checklist';
import { itemsDue } from './coverage';
import { aboutInspection, saveInspection } from './inspectionIn';
import { dropGone, startedIn } from './listing';
import type { Inspection } from './model';
import { addInspection } from './scheduling';
import { totalsOf } from './wording';

const AUDIT_MONTHS = 12;

/** Another device's start can list items that the finishing device knows to have gone. */
const MOST_STRAGGLERS = 5;

/** Derived, so that two devices finishing offline schedule one repeat. */
const repeatId = (inspectionId: string) => shortHash(['repeat', inspectionId]);

function withoutStragglers(docs: Documents, inspection: Inspection): Inspection {
  const { pending } = inspection.counts;
  if (pending === 0 || pending > MOST_STRAGGLERS) return inspection;
  const itemIds = listedIn(pagesOf(docs, inspection))
    .filter((slot) => markAt(inspection.marks, slot) === 'pending')
    .map(({ itemId }) => itemId);
  return dropGone(docs, inspection, itemIds);
}

function checkCoversSite(docs: Documents, audit: Inspection): void {
  const { checked } = totalsOf(audit.counts);
  if (checked === 0) refuse('An annual audit with no items cannot be finished.');
  const missing = itemsDue(audit, censusOf(docs)) - checked;
  if (missing > 0) {
    refuse(
      `An annual audit covers the whole site, and this one lacks ${counted(missing, 'item')}. ` +
        'Open its checklist to add what is missing.',
    );
  }
}

function setNextAudit(docs: Documents, audit: Inspection, day: string, { scope, stamp }: Context) {
  const site = siteIn(docs, scope);
  if (site.lastAudit && site.lastAudit.completedAt > stamp.at) return;
  const { seen, total } = totalsOf(audit.counts);
  const lastAudit = { inspectionId: audit.id, completedAt: stamp.at, seen, total };
  const nextAuditDate = addMonths(day, AUDIT_MONTHS);
  const unlisted = censusOf(docs).auditable - total;
  docs.put('sites', { ...site, nextAuditDate, lastAudit });
  docs.log(['sites', scope], {
    action: 'site.audited',
    title: `Annual audit finished; the next is due ${dateText(nextAuditDate)}`,
    ...(unlisted > 0 && {
      note: `The site has ${counted(unlisted, 'item')} that the checklist did not list.`,
    }),
    inspectionId: audit.id,
    changes: changesBetween(site, { nextAuditDate }),
  });
}

/** Keeps to the rhythm of the due dates, skipping any round that a late finish has overtaken. */
function scheduleRepeat(docs: Documents, inspection: Inspection, months: number, day: string) {
  const id = repeatId(inspection.id);
  if (docs.get('inspections', id)) return;
  let rounds = 1;
  while (addMonths(inspection.dueDate, rounds * months) <= day) rounds += 1;
  const dueDate = addMonths(inspection.dueDate, rounds * months);
  addInspection(docs, id, { ...inspection, dueDate }, inspection.teamName);
}

export const finishInspection = defineCommand({
  scope: 'site',
  schema: Shape({ inspectionId: Id }),
  allow: siteWriters,
  ...aboutInspection('Finished'),
  reads: () => [CENSUS, ORGANISATION],
  creates: ({ inspectionId }) => [['inspections', repeatId(inspectionId)]],
  apply(docs, { inspectionId }, context) {
    const found = startedIn(docs, inspectionId);
    if (found.status === 'completed') return;
    if (found.status === 'cancelled') {
      refuse(
        'This inspection was cancelled. Its results are kept, and a manager can reinstate it.',
      );
    }
    const inspection = withoutStragglers(docs, found);
    const { type, counts, repeatMonths } = inspection;
    if (counts.pending > 0) {
      refuse(`This inspection cannot finish with ${counted(counts.pending, 'item')} pending.`);
    }
    if (type === 'annual_audit') checkCoversSite(docs, inspection);

    const { at, by } = context.stamp;
    const { timeZone } = organisationIn(docs);
    saveInspection(
      docs,
      { ...inspection, status: 'completed', completedAt: at, completedBy: by },
      { action: 'inspection.finish', title: 'Finished', detail: { counts } },
    );
    if (type === 'annual_audit') setNextAudit(docs, inspection, dayIn(timeZone, at), context);
    if (repeatMonths) scheduleRepeat(docs, inspection, repeatMonths, dayIn(timeZone, at));
  },
});
