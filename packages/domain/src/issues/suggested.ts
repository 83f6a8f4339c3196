import { addDays } from '../calendar/dates';
import type { Result } from '../inspections/model';
import type { Item } from '../items/model';
import { dotted } from '../text/dotted';
import { DEADLINE_DAYS, type Defect, type IssueValues, type Severity } from './model';

/** The library's deadline holds only for the severity that it was set for. */
export function dueDateFor(severity: Severity, defect: Defect | undefined, today: string): string {
  return addDays(today, defect?.severity === severity ? defect.days : DEADLINE_DAYS[severity]);
}

/** What a new issue starts from: its item, any failing answers, and what was noted at the fail. */
export function suggestedIssue(
  item: Item | null,
  result: Result | null,
  failing: Pick<IssueValues, 'title' | 'description'> | null,
  today: string,
): IssueValues {
  const { verdict, note, photos } = result?.values ?? {};
  const { formName = 'Item', location, summary } = item?.current ?? {};
  const saidAlready = summary && failing?.description?.includes(summary);
  const about = dotted(location, saidAlready ? undefined : summary);
  return {
    title:
      failing?.title ?? (item && verdict === 'fail' ? `${formName} ${item.number} failed` : ''),
    description: [failing?.description, note, about].filter(Boolean).join('\n'),
    severity: 'medium',
    dueDate: dueDateFor('medium', undefined, today),
    photos,
  };
}
