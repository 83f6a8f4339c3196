import type { IssueValues } from '@emberseal/domain/issues/model';
import type { Pin } from '@emberseal/domain/plans/model';

import { useCommands } from '../commands';

export interface IssueOrigin {
  siteId: string;
  itemId: string | null;
  inspectionId: string | null;
  /** Where a defect was found that is not an item yet. */
  pin: Pin | null;
}

export function useRaiseIssue({ siteId, itemId, inspectionId, pin }: IssueOrigin) {
  const { run, newId, nextNumber } = useCommands();
  return async (values: IssueValues, issueId: string) => {
    const issue = { issueId, inspectionId, values };
    if (pin && !itemId) {
      const item = { itemId: newId(), number: await nextNumber(), labelCode: null };
      await run('issue.pin', siteId, { ...issue, ...item, pin, buildingId: null, level: '' });
    } else {
      await run('issue.raise', siteId, { ...issue, itemId });
    }
  };
}
