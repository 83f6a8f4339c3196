import { workflowChanges } from '../changes';
import type { Stage, Transition, WorkflowDesign } from '../model';
import { workflowProblems } from '../problems';

const fitted: Stage = { key: 'fitted', label: 'Fitted', final: null, retired: false };
const checked: Stage = { ...fitted, key: 'checked', label: 'Checked' };
const done: Stage = { key: 'done', label: 'Done', final: 'accepted', retired: false };
const check: Transition = {
  from: 'fitted',
  to: 'checked',
  label: 'Check',
  roles: ['manager'],
  needsReason: false,
};
const approve: Transition = { ...check, from: 'checked', to: 'done', label: 'Approve' };
const published: WorkflowDesign = {
  id: 'trial',
  name: 'Trial',
  stages: [fitted, checked, done],
  transitions: [check, approve],
};

type Case = [string, Partial<WorkflowDesign>];
const approving = (change: Partial<Transition>) => ({
  transitions: [check, { ...approve, ...change }],
});
const adding = (transition: Transition) => ({ transitions: [check, approve, transition] });
const retiring = { stages: [fitted, { ...checked, retired: true }, done] };

test.each<Case>([
  ['The workflow has no name', { name: ' ' }],
  ['nothing could be approved', { stages: [] }],
  ['A stage has no name', { stages: [fitted, { ...checked, label: ' ' }, done] }],
  ['“Done” is listed twice', { stages: [fitted, checked, done, { ...done }] }],
  ['the first stage, so it cannot be final', { stages: [done, fitted, checked] }],
  [
    'would change the meaning of the records in it',
    { stages: [fitted, checked, { ...done, final: 'void' }] },
  ],
  ['“Fitted” cannot lead to itself', adding({ ...check, to: 'fitted', label: 'Again' })],
  ['“Fitted” has two buttons labelled “check”', adding({ ...check, to: 'done', label: ' check' })],
  ['from “Checked” to “Done” has no button label', approving({ label: '' })],
  ['cannot send a record back, because it locks it', approving({ sendsBack: true })],
])('an admin is stopped from publishing, and told: %s', (message, change) => {
  const problems = workflowProblems({ ...published, ...change }, published);
  expect(problems.map((problem) => problem.message)).toContainEqual(
    expect.stringContaining(message),
  );
});

test.each<Case>([
  [
    'Renamed “Done” to “Signed off”',
    { stages: [fitted, checked, { ...done, label: 'Signed off' }] },
  ],
  ['Retired “Checked”', retiring],
  ['New records start in “Checked”', { stages: [checked, fitted, done] }],
  ['Changed “Approve”, from Checked to Done (Nobody)', approving({ roles: [] })],
  [
    'Added “Redo”, from Checked back to Fitted (Manager)',
    adding({ ...approve, to: 'fitted', label: 'Redo', sendsBack: true }),
  ],
  ['Removed “Approve”, from Checked to Done (Manager)', { transitions: [check] }],
])('an admin who makes one change reads one line: %s', (line, change) => {
  expect(workflowChanges(published, { ...published, ...change })).toEqual([line]);
});

test('a retired stage can be brought back', () => {
  const before = { ...published, ...retiring };
  expect(workflowProblems(published, before)).toEqual([]);
  expect(workflowChanges(before, published)).toEqual(['Brought back “Checked”']);
});
