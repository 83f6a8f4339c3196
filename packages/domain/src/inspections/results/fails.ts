import type { Template } from '../../forms/model';
import type { Issue } from '../../issues/model';
import { isFoundIn } from '../../issues/progress';
import type { Item } from '../../items/model';
import type { ItemRecord } from '../../records/model';
import type { OpenFail } from '../model';

function putRight(item: Item, isPutRight: (fail: OpenFail) => boolean): Item {
  return { ...item, openFails: item.openFails.filter((fail) => !isPutRight(fail)) };
}

/** Only new work is a repair, and it answers only for the fails found before it was begun. */
export function afterRepairApproved(
  item: Item,
  record: ItemRecord,
  template: Pick<Template, 'check'>,
): Item {
  if (record.follows?.kind !== 'work' || template.check) return item;
  return putRight(item, ({ at }) => at <= record.createdAt);
}

/** An issue answers for the fails of the inspections that raised it or found it again. */
export function afterIssueClosed(item: Item, issue: Issue, closedAt: number): Item {
  return putRight(item, (fail) => isFoundIn(issue, fail.inspectionId) && fail.at <= closedAt);
}

/** The fail that has no issue yet, so that one raised later still answers for it. */
export function failOwedAnIssue({ openFails, openIssueIds }: Item) {
  return openIssueIds.length === 0 ? openFails.at(-1) : undefined;
}
