import { refuse } from '@emberseal/domain/commands/define';
import type { Request } from '@emberseal/domain/commands/registry';
import { markAt, PAGE_ITEMS, type Listed } from '@emberseal/domain/inspections/checklist';
import { MOST_ITEMS_READ } from '@emberseal/domain/inspections/listing';
import { resultId, type Inspection, type Verdict } from '@emberseal/domain/inspections/model';
import type { Walk } from '@emberseal/domain/inspections/walk/walk';
import type { Issue } from '@emberseal/domain/issues/model';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { CENSUS } from '@emberseal/domain/sites/model';

import { useWorkspace } from '../session';
import { resultRequest } from './resultRequest';
import { runInBatches } from '../runInBatches';

export type Target = Pick<Listed, 'itemId' | 'page'>;

/** What an inspector does. Each way of giving a result resolves to its Undo. */
export function useInspectionCommands(scope: string, { id: inspectionId, marks }: Inspection) {
  const workspace = useWorkspace();
  const { view } = workspace.store;

  const giving = (target: Target, verdict: Verdict, reason?: string) =>
    resultRequest(workspace, { siteId: scope, inspectionId }, target, verdict, reason);
  const undoing = ({ itemId, page }: Target, verdict: Verdict): Request => ({
    type: 'result.undo',
    scope,
    payload: { inspectionId, itemId, page, verdict },
  });
  const readying = (issues: readonly Issue[], ready: boolean) =>
    issues.map(({ id }): Request => ({
      type: 'issue.ready',
      scope,
      payload: { issueId: id, ready },
    }));
  const listing = (type: 'inspection.add' | 'inspection.drop', ids: readonly string[]) =>
    inBatches(ids, MOST_ITEMS_READ).map((itemIds): Request => ({
      type,
      scope,
      payload: { inspectionId, itemIds },
    }));

  return {
    /** Sorted, so that two devices with the same items make the very same pages. */
    async start(ids: readonly string[]) {
      const seenItems = (await view.row(scope, ...CENSUS).load())?.auditable;
      const [first = [], ...rest] = inBatches([...ids].sort(), PAGE_ITEMS);
      return workspace.runAll(
        [first, ...rest].map((itemIds, page) => ({
          type: 'inspection.start',
          scope,
          payload: { inspectionId, page, itemIds, seenItems },
        })),
      );
    },

    add: (ids: readonly string[]) => workspace.runAll(listing('inspection.add', ids)),

    finish({ gone }: Walk) {
      const ids = gone.flatMap((slot) => (markAt(marks, slot) === 'gone' ? [] : slot.itemId));
      const behind = view
        .summary(scope)
        .get()
        ?.gaps.some((gap) => gap.collection === 'items');
      if (behind && ids.some((id) => !view.row(scope, 'items', id).get())) {
        refuse('Some items on this checklist have not downloaded yet. Sync, then finish.');
      }
      return workspace.runAll([
        ...listing('inspection.drop', ids),
        { type: 'inspection.finish', scope, payload: { inspectionId } },
      ]);
    },

    async pass(target: Target, fixed: readonly Issue[]) {
      const unready = fixed.filter(({ ready }) => !ready);
      await workspace.runAll([giving(target, 'pass'), ...readying(unready, true)]);
      return () => workspace.runAll([undoing(target, 'pass'), ...readying(unready, false)]);
    },

    async fail(target: Target, stillPresent?: Issue) {
      const result = await view.row(scope, 'results', resultId(inspectionId, target.itemId)).load();
      const isNews = !stillPresent || result?.values.verdict !== 'fail';
      const sighting = (stillPresent ? [stillPresent] : []).map(({ id }): Request => ({
        type: 'issue.stillPresent',
        scope,
        payload: { issueId: id, inspectionId },
      }));
      await workspace.runAll([...(isNews ? [giving(target, 'fail')] : []), ...sighting]);
      const wasReady = stillPresent?.ready ? [stillPresent] : [];
      return () => workspace.runAll([undoing(target, 'fail'), ...readying(wasReady, true)]);
    },

    async notAccessible(targets: readonly Target[], reason: string) {
      await runInBatches(
        workspace,
        targets.map((target) => giving(target, 'not_accessible', reason)),
      );
      return () =>
        runInBatches(
          workspace,
          targets.map((target) => undoing(target, 'not_accessible')),
        );
    },

    undo: (target: Target, verdict: Verdict) => workspace.runAll([undoing(target, verdict)]),

    markFixed: (issues: readonly Issue[]) => workspace.runAll(readying(issues, true)),

    /** Read from the store, because a screen that was covered may not have caught up yet. */
    async lookUp(itemId: string) {
      const item = await view.row(scope, 'items', itemId).load();
      const issues = await Promise.all(
        item?.openIssueIds.map((id) => view.row(scope, 'issues', id).load()) ?? [],
      );
      const verdict =
        item?.lastResult?.inspectionId === inspectionId ? item.lastResult.verdict : null;
      return item && { item, verdict, issues: issues.filter((issue) => issue !== null) };
    },
  };
}
