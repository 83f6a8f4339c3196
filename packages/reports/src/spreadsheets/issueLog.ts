import type { IssueFilters } from '@emberseal/domain/issues/log';
import type { Issue } from '@emberseal/domain/issues/model';
import { progressOf } from '@emberseal/domain/issues/progress';
import { PROGRESS_NAMES, SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { byId } from '@emberseal/domain/lists/keyBy';
import type { Site } from '@emberseal/domain/sites/model';
import { present } from '@emberseal/domain/lists/present';
import { mapping } from '@emberseal/domain/lists/steps';

import { chooseIssues, isLate, issueParticulars } from '../issues/chooseIssues';
import { paced } from '../paced';
import type { ReportFile, SheetFormat } from '../request';
import { admits } from '../selection/select';
import { among, type Read, type Source } from '../source';
import { dayOf, fileName, placeText, siteText } from '../wording';
import { dateCell, type Cell } from './cells';
import { aboutSheet, sheetFile, sheetTitle } from './sheetFile';

const TITLE = 'Issue log';
const EVERY_SITE = 'All sites';

interface Located extends Issue {
  site: Site;
  location?: string;
}

const COLUMNS: Record<string, (issue: Located, source: Source) => Cell> = {
  Title: ({ values }) => values.title,
  Site: ({ site }) => site.name,
  'Site reference': ({ site }) => site.reference,
  Item: ({ itemNumber }) => itemNumber,
  Location: ({ location }) => location,
  Severity: ({ values }) => SEVERITY_NAMES[values.severity],
  Status: (issue) => PROGRESS_NAMES[progressOf(issue)],
  Assignee: ({ values }) => values.assignee?.name,
  Due: ({ values }) => dateCell(values.dueDate),
  Overdue: (issue, source) => (isLate(source, issue) ? 'Yes' : 'No'),
  Description: ({ values }) => values.description,
  Remedy: ({ values }) => values.remedy,
  Photos: ({ values }) => values.photos?.length ?? 0,
  'Raised by': ({ createdBy }) => createdBy.name,
  'Raised on': ({ createdAt }, source) => dateCell(dayOf(source, createdAt)),
  'Closed by': ({ closedBy }) => closedBy?.name,
  'Closed on': ({ closedAt }, source) => (closedAt ? dateCell(dayOf(source, closedAt)) : null),
  Evidence: ({ evidence }) => present(evidence.map(({ note }) => note)).join('\n'),
  'Evidence photos': ({ evidence }) => evidence.flatMap(({ photos }) => photos).length,
};

async function issuesOn(site: Site, read: Read): Promise<Located[]> {
  const [issues, buildings, plans] = await Promise.all([
    read('issues'),
    read('buildings'),
    read('plans'),
  ]);
  if (issues.length === 0) return [];
  const items = byId(await read('items', among(issues.map(({ itemId }) => itemId))));
  const layout = { buildings, plans };
  return issues.map((issue) => {
    const item = items.get(issue.itemId ?? '');
    return { ...issue, site, location: item && placeText(layout, item, item.current?.location) };
  });
}

export async function issueLog(
  source: Source,
  filters: IssueFilters,
  format: SheetFormat,
): Promise<ReportFile> {
  const sites = source.sites.filter(({ id }) => admits(filters.siteId, id));
  const found: Located[][] = [];
  for (const [done, site] of sites.entries()) {
    await source.progress({ message: site.name, done, total: sites.length });
    found.push(await source.atOnce(site.id, (read) => issuesOn(site, read)));
  }
  const all = found.flat();
  const chosen = chooseIssues(source, all, filters);
  const rowOf = (issue: Located) => Object.values(COLUMNS).map((cell) => cell(issue, source));
  const rows = await paced(mapping(chosen, rowOf), source.progress);
  const title = sheetTitle(TITLE, format, all.length - chosen.length);
  const name = fileName(source, title, format, filters.siteId ? undefined : EVERY_SITE);
  const issues = { name: 'Issues', headers: Object.keys(COLUMNS), rows };
  const about = aboutSheet(source, TITLE, [
    ['Site', filters.siteId ? siteText(source) : EVERY_SITE],
    ...issueParticulars(source, filters, { all, chosen }),
  ]);
  return sheetFile(name, format, [issues, about], source.progress);
}
