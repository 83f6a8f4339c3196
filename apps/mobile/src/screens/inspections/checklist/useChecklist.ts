import { useState } from 'react';

import type { Inspection, Verdict } from '@emberseal/domain/inspections/model';
import { countsOn, type Stop, type Walk } from '@emberseal/domain/inspections/walk/walk';
import type { Issue } from '@emberseal/domain/issues/model';
import { counted } from '@emberseal/domain/text/counting';

import { useInspectionCommands } from '../../../application/inspections/useInspectionCommands';
import { usePosition } from '../../../application/inspections/position';
import { useMayGiveResults } from '../../../application/inspections/useMayGiveResults';
import { confirm } from '../../../components/dialogs';
import { haptic } from '../../../components/haptics';
import { dismissNotice, notify } from '../../../components/notices';

export type Unreached = Readonly<{ stops: readonly Stop[]; onMarked?: () => void }>;

export type ChecklistSource = Readonly<{ siteId: string; inspection: Inspection; walk: Walk }>;

export const nameOf = (stops: readonly Stop[]) =>
  (stops.length === 1 && stops[0]?.item.number) || counted(stops.length, 'item');

export function askFixed(issues: readonly Issue[]): Promise<boolean> {
  const titles = issues.map(({ values }) => `“${values.title}”`).join(' and ');
  return confirm({
    title: 'Fixed?',
    message: `${titles} will be marked ready for a manager to close.`,
    confirmLabel: 'Yes, fixed',
    cancelLabel: 'Not fixed',
  });
}

/** The state of a checklist, and the steps of giving each result: ask, save, say so, move on. */
export function useChecklist(source: ChecklistSource) {
  const { siteId, inspection, walk } = source;
  const position = usePosition(inspection, walk);
  const commands = useInspectionCommands(siteId, inspection);
  const working = useMayGiveResults(siteId, inspection);
  const [unreached, askWhyUnreached] = useState<Unreached>();
  const [failedId, offerIssueFor] = useState<string>();

  function moveOn({ itemId }: Stop, message: string, undo: () => Promise<unknown>) {
    position.moveOn(itemId);
    notify(message, { undo: () => undo().then(() => position.jumpTo(itemId)) });
  }

  async function pass(stop: Stop) {
    const issues = (await commands.lookUp(stop.itemId))?.issues ?? [];
    if (issues.length > 0 && !(await askFixed(issues))) return;
    moveOn(stop, `${stop.item.number} passed`, await commands.pass(stop, issues));
    haptic('success');
  }

  async function fail(stop: Stop) {
    await commands.fail(stop);
    // The last item's Undo would now read as this one's.
    dismissNotice();
    haptic('warning');
    offerIssueFor(stop.itemId);
  }

  async function stillPresent(stop: Stop, issue: Issue, others: number) {
    const undo = await commands.fail(stop, issue);
    haptic('warning');
    if (others > 0) return offerIssueFor(stop.itemId);
    offerIssueFor(undefined);
    moveOn(stop, `${stop.item.number} still failing`, undo);
  }

  async function notAccessible(stops: readonly Stop[], reason: string) {
    const undo = await commands.notAccessible(stops, reason);
    haptic('tap');
    const showing = stops.find(({ itemId }) => itemId === position.stop?.itemId);
    if (showing) position.moveOn(showing.itemId, stops);
    notify(`${nameOf(stops)} not accessible`, {
      undo: () => undo().then(() => showing && position.jumpTo(showing.itemId)),
    });
  }

  async function undo(stop: Stop, verdict: Verdict) {
    await commands.undo(stop, verdict);
    offerIssueFor(undefined);
  }

  return {
    ...source,
    ...position,
    commands,
    working,
    counts: countsOn(walk, inspection),
    failed: walk.byItem.get(failedId ?? ''),
    offerIssueFor,
    unreached,
    askWhyUnreached,
    give: { pass, fail, stillPresent, notAccessible, undo },
  };
}

export type ChecklistState = ReturnType<typeof useChecklist>;

export type PartProps = Readonly<{ checklist: ChecklistState }>;

export type StopProps = PartProps & Readonly<{ stop: Stop }>;
