import { ann, AuditedSite } from '../../../../../test/support/AuditedSite';
import type { Defect } from '../model';
import { dueDateFor, suggestedIssue } from '../suggested';

const TODAY = '2027-01-08';

test('an issue raised from a fail already says which item failed, and where', () => {
  const site = new AuditedSite('K7-0001').schedule('audit').start();
  site.give(ann, 'K7-0001', 'fail');
  expect(
    suggestedIssue(site.get('items', 'K7-0001'), site.result('K7-0001'), null, TODAY),
  ).toMatchObject({ title: 'Seal K7-0001 failed', description: 'Riser' });
});

test('a failing answer that is also the item’s summary is given once', () => {
  const item = new AuditedSite('K7-0001').get('items', 'K7-0001');
  const summedUpAs = (summary: string) => ({
    ...item,
    current: item.current && { ...item.current, summary },
  });
  const failing = { title: 'Door', description: 'Closes: No' };
  const descriptions = ['Closes: No', 'FD30'].map(
    (summary) => suggestedIssue(summedUpAs(summary), null, failing, TODAY).description,
  );
  expect(descriptions).toEqual(['Closes: No', 'Closes: No\nFD30']);
});

test('an issue about no item starts blank, of medium severity and due in 90 days', () => {
  expect(suggestedIssue(null, null, null, TODAY)).toEqual({
    title: '',
    description: '',
    severity: 'medium',
    dueDate: '2027-04-08',
  });
});

test('a defect’s own deadline gives way when its severity is raised', () => {
  const defect: Defect = { id: 'gap', name: 'Gap', severity: 'high', remedy: '', days: 14 };
  expect(dueDateFor('high', defect, TODAY)).toBe('2027-01-22');
  expect(dueDateFor('critical', defect, TODAY)).toBe('2027-01-15');
});
