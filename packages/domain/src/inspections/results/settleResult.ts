import type { Documents } from '../../commands/define';
import type { Happening } from '../../history/model';
import type { Item } from '../../items/model';
import { saveItem } from '../../items/saveItem';
import { isStanding } from '../../items/status';
import { withCells } from '../../merge/cells';
import { markAt, slotOf, withListed, withMark } from '../checklist';
import { withNewcomers } from '../coverage';
import type { Addendum, Finding, Inspection, LastResult, Result } from '../model';
import { latestOfEachDevice, standingFinding } from './findings';

interface Settling {
  inspection: Inspection;
  /** With its fails already brought up to date. */
  item: Item;
  /** With its findings already brought up to date. */
  result: Result;
  page: number;
  /** What to append instead, if the inspection has finished. */
  addendum: Addendum;
  happening: Happening;
}

/** A result that syncs after a later inspection's does not become the last. */
function lastResultOf(item: Item, result: Result, standing?: Finding): LastResult | null {
  const { inspectionId, before } = result;
  const other =
    item.lastResult?.inspectionId === inspectionId ? before.lastResult : item.lastResult;
  if (!standing || (other && other.at > standing.at)) return other;
  return { inspectionId, verdict: standing.verdict, at: standing.at };
}

function markChecklist(docs: Documents, { inspection, item, page }: Settling, standing?: Finding) {
  let listing = inspection;
  let slot = slotOf(docs, listing, item.id, page);
  if (!slot && isStanding(item)) {
    listing = withNewcomers(withListed(docs, inspection, [item.id]), [item], 1);
    slot = slotOf(docs, listing, item.id, listing.marks.length - 1);
  }
  if (!slot || (markAt(listing.marks, slot) === 'gone' && !isStanding(item))) return;
  docs.put('inspections', withMark(listing, slot, standing?.verdict ?? 'pending'));
}

/** Carries a change of findings through to the result, the checklist and the item. */
export function settleResult(docs: Documents, settling: Settling): void {
  const { inspection, item, result, addendum, happening } = settling;
  const standing = standingFinding(result.findings);

  if (inspection.status === 'completed') {
    docs.put('results', { ...result, addenda: [...result.addenda, addendum] });
  } else {
    const values = withCells(result.values, [
      { field: 'verdict', to: standing?.verdict ?? null },
      { field: 'reason', to: standing?.reason || null },
    ]);
    docs.put('results', { ...result, values });
    markChecklist(docs, settling, standing);
  }

  const lastResult = lastResultOf(item, result, standing);
  const verdicts = [lastResult, ...latestOfEachDevice(result.findings)].map(
    (given) => given?.verdict,
  );
  const mayUndoPass =
    !addendum.verdict || result.findings.some(({ verdict }) => verdict === 'pass');
  const verified = (mayUndoPass ? result.before : item).verified || verdicts.includes('pass');
  saveItem(docs, { ...item, lastResult, verified }, { ...happening, inspectionId: inspection.id });
}
