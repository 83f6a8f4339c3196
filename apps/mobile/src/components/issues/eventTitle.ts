import type { HistoryEvent } from '@emberseal/domain/history/model';

/** The title of an issue's event goes on to name the issue, for its item's history. */
export function eventTitle({ title, issueId }: HistoryEvent) {
  const [happened = '', ...issue] = issueId ? title.split(' · ') : [title];
  return { happened, issueTitle: issue.join(' · ') };
}
