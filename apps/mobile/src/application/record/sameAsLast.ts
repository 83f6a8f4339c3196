import { carriedValues } from '@emberseal/domain/forms/filling/carry';
import type { Template } from '@emberseal/domain/forms/model';
import type { Item } from '@emberseal/domain/items/model';
import { isStanding } from '@emberseal/domain/items/status';

import type { Workspace } from '../../sync/Workspace';
import { loadAnswers } from './loadRow';
import { copyOf, type Copy, type Typing } from './typing';

type Where = Pick<Typing, 'siteId' | 'place'>;

/** The newest of the items that rank highest. A rank of 0 rules an item out. */
async function newestItem(workspace: Workspace, siteId: string, rankOf: (item: Item) => number) {
  let best: { item?: Item; rank: number } = { rank: 1 };
  for (const item of await workspace.store.view.rows(siteId, 'items').load()) {
    const recorded = item.current && item.current.state !== 'imported' && isStanding(item);
    const rank = recorded ? rankOf(item) : 0;
    if ((rank - best.rank || item.createdAt - (best.item?.createdAt ?? 0)) >= 0)
      best = { item, rank };
  }
  return best.item;
}

export const isMine = ({ account }: Workspace, item: Item) =>
  item.current?.by.id === account.access.get().id;

const isOnPlan = ({ place }: Where, item: Item) => item.pin?.planId === place?.pin?.planId;

/** The form last used on this plan, by this user if they have worked on it. */
export async function lastFormId(workspace: Workspace, where: Where) {
  const last = await newestItem(workspace, where.siteId, (item) =>
    isOnPlan(where, item) ? 1 + Number(isMine(workspace, item)) : 0,
  );
  return last?.current?.formId;
}

/** What there is to copy: from `source`, or else from this user's last item on the same form. */
export async function lastAnswers(
  workspace: Workspace,
  where: Where,
  template: Template,
  source?: Item | null,
): Promise<Copy | undefined> {
  const rankOf = (item: Item) =>
    isMine(workspace, item) && item.current?.formId === template.formId
      ? 1 + Number(isOnPlan(where, item))
      : 0;
  const item = source ?? (await newestItem(workspace, where.siteId, rankOf));
  const last = await loadAnswers(workspace, where.siteId, item?.current?.recordId);
  if (!item || !last) return undefined;
  const samePlan = item.pin !== null && isOnPlan(where, item);
  const values = carriedValues(last.template, last.values, template, { samePlan });
  return copyOf(item.number, values);
}
