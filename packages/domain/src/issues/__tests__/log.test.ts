import { ann, AuditedSite } from '../../../../../test/support/AuditedSite';
import { atOnce } from '../../lists/steps';
import { fold } from '../../search/matching';
import {
  issueIndexes,
  issueTallies,
  NEW_CRITICAL_ISSUES,
  OPEN_ISSUES,
  READY_ISSUES,
} from '../indexes';
import { filteredIssues, issueSearch, UNASSIGNED, UNRESOLVED, type IssueFilters } from '../log';

const site = new AuditedSite('K7-0088');
site.put('users', { ...ann, email: 'ann@example.test' });
site.raise('closed', { values: { title: 'Old', severity: 'critical', dueDate: '2026-01-01' } });
site.close('closed');
site.raise('label', {
  values: {
    title: 'Label',
    severity: 'low',
    dueDate: '2027-01-07',
    assignee: { id: 'ann', name: '' },
  },
});
site.run(ann, 'issue.ready', { issueId: 'label', ready: true });
site.raise('hole', {
  itemId: 'K7-0088',
  values: {
    title: 'Façade gap',
    description: 'Behind the CAFÉ',
    severity: 'critical',
    dueDate: '2027-01-08',
  },
});

const entries = site.all('issues').flatMap((issue) => {
  const entry = issueIndexes.issues.of(issue);
  return entry ? { ...entry, id: issue.id, siteId: issue.id === 'label' ? 'clinic' : 'tower' } : [];
});

test.each<[IssueFilters, string[]]>([
  [{}, ['hole', 'label', 'closed']],
  [{ severity: 'critical' }, ['hole', 'closed']],
  [{ status: 'ready' }, ['label']],
  [{ status: UNRESOLVED }, ['hole', 'label']],
  [{ assigneeId: 'ann' }, ['label']],
  [{ assigneeId: UNASSIGNED, status: 'open' }, ['hole']],
  [{ overdue: true }, ['label']],
])('filtering by %j gives %j', (filters, ids) => {
  expect(atOnce(filteredIssues(entries, filters, '2027-01-08')).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['its title', 'FACADE', ['hole']],
  ['its description', 'cafe', ['hole']],
  ['its item’s number', 'k7-0088', ['hole']],
  ['its site’s name', 'lodz', ['label']],
  ['its site’s reference', 'nc-14', ['label']],
  ['its record’s answers, together with its title', 'copper gap', ['hole']],
  ['nothing of other items’ records', 'steel', []],
])('search finds an issue by %s', (_, query, ids) => {
  const sites = [{ id: 'clinic', name: 'Łódź Clinic', reference: 'NC-14' }];
  const answers = new Map([
    ['K7-0088', fold('Copper pipe')],
    ['other', fold('Steel pipe')],
  ]);
  const search = atOnce(issueSearch(entries, sites, (itemId) => answers.get(itemId)));
  expect(search(query).map(({ id }) => id)).toEqual(ids);
});

test('the start-up counts leave out closed issues', () => {
  const keys = site.all('issues').flatMap((issue) => issueTallies.flatMap(({ of }) => of(issue)));
  const count = (wanted: string) => keys.filter((key) => key === wanted).length;
  expect([OPEN_ISSUES, READY_ISSUES, NEW_CRITICAL_ISSUES].map(count)).toEqual([2, 1, 1]);
});
