import { AuditedSite } from '../../../../../test/support/AuditedSite';
import { agendaGroupOf } from '../agenda';

test.each([
  ['in_progress', 'overdue'],
  ['completed', 'finished'],
  ['cancelled', 'cancelled'],
] as const)('past its due date, an inspection that is %s is listed as %s', (status, group) => {
  const { inspection } = new AuditedSite().schedule('audit', { dueDate: '2027-01-31' });
  expect(agendaGroupOf({ ...inspection, status }, '2027-02-01')).toBe(group);
});
