import { AuditedSite } from '../../../../../test/support/AuditedSite';
import { atOnce } from '../../lists/steps';
import { issueIndexes } from '../indexes';
import { filteredIssues } from '../log';

test('of issues that are equally bad, the soonest due comes first and one with no date last', () => {
  const site = new AuditedSite();
  const dueDates = { march: '2027-03-01', undated: undefined, february: '2027-02-01' };
  for (const [title, dueDate] of Object.entries(dueDates)) {
    site.raise(title, { values: { title, severity: 'high', dueDate } });
  }
  const entries = site.all('issues').flatMap((issue) => {
    const entry = issueIndexes.issues.of(issue);
    return entry ? { ...entry, id: issue.id, siteId: 'site' } : [];
  });
  expect(atOnce(filteredIssues(entries, {}, '2027-01-08')).map(({ id }) => id)).toEqual([
    'february',
    'march',
    'undated',
  ]);
});
