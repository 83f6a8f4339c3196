import { dateText } from '@emberseal/domain/calendar/dates';
import { STATUS_NAMES, STATUSES } from '@emberseal/domain/items/status';
import { counted, figure } from '@emberseal/domain/text/counting';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import type { Filters } from '../request';
import type { SiteRows, Source } from '../source';
import { madeText, siteText, type Particular } from '../wording';
import type { Selection } from './select';

const MOST_NAMED = 60;

function periodText({ from, until, byApproval }: Filters): string {
  const ends = present([from && `from ${dateText(from)}`, until && `until ${dateText(until)}`]);
  return ends.length ? [byApproval ? 'Approved' : 'Installed', ...ends].join(' ') : '';
}

export function filtersText(rows: SiteRows, filters: Filters): string {
  const { itemId, planId, building, level, form, person, asAt } = filters;
  const digests = rows.items.flatMap(({ current }) => current ?? []);
  const status = STATUSES.find((each) => each === filters.status);
  const narrowing = dotted(
    rows.items.find(({ id }) => id === itemId)?.number,
    rows.buildings.find(({ id }) => id === building)?.name,
    rows.plans.find(({ id }) => id === planId)?.name,
    level,
    digests.find(({ formId }) => formId === form)?.formName,
    status && STATUS_NAMES[status],
    digests.find(({ by }) => by.id === person)?.by.name,
    periodText(filters),
  );
  return dotted(narrowing || 'Whole site', asAt && `As at ${dateText(asAt)}`);
}

/** "3 drafts, 1 void record", or nothing. */
export function leftOutText({ leftOut }: Selection): string {
  return present([
    leftOut.draft > 0 && counted(leftOut.draft, 'draft'),
    leftOut.void > 0 && counted(leftOut.void, 'void record'),
    leftOut.deleted > 0 && counted(leftOut.deleted, 'deleted record'),
    leftOut.removed > 0 && counted(leftOut.removed, 'removed item'),
  ]).join(', ');
}

export function numbersText(numbers: readonly string[]): string {
  const more = numbers.length - MOST_NAMED;
  return numbers.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${figure(more)} more` : '');
}

/** No filter can make a site look free of defects. */
export function particularsOf(source: Source, selection: Selection): Particular[] {
  const elsewhere = numbersText(selection.defectsElsewhere);
  return present<Particular>([
    ['Site', siteText(source)],
    ['Made by', madeText(source)],
    ['Covers', filtersText(source, selection.filters)],
    ['Left out', leftOutText(selection) || 'Nothing'],
    elsewhere && ['Open defects elsewhere', elsewhere],
  ]);
}
