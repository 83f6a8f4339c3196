import { admin, manager, SealWorld } from '../../../../../test/support/SealWorld';
import type { Stage, Transition, WorkflowDesign } from '../model';
import { workflowProblems } from '../problems';
import { journeyThrough, stepsFor } from '../stages';

const world = new SealWorld();

function starter(id: string): WorkflowDesign {
  const { version, ...design } = world.get('workflows', id);
  return design;
}

const twoStep = starter('two-step');
const parked: Stage = { key: 'parked', label: 'Parked', final: null, retired: false };
const step = (from: string, to: string, more?: Partial<Transition>): Transition => ({
  from,
  to,
  label: `To ${to}`,
  roles: ['manager'],
  needsReason: false,
  ...more,
});

const adding = (stages: Stage[], ...transitions: Transition[]) => ({
  ...twoStep,
  stages: [...twoStep.stages, ...stages],
  transitions: [...twoStep.transitions, ...transitions],
});

const changing = (key: string, change: Partial<Stage>, workflow = twoStep) => ({
  ...workflow,
  stages: workflow.stages.map((stage) => (stage.key === key ? { ...stage, ...change } : stage)),
});

test.each([
  [
    'an unreachable stage',
    adding([parked], step('parked', 'approved')),
    '“Parked” cannot be reached',
  ],
  ['a dead end', adding([parked], step('recorded', 'parked')), '“Parked” is a dead end'],
  ['a way out of a final stage', adding([], step('approved', 'recorded')), 'would unlock records'],
  ['a transition for nobody', adding([], step('recorded', 'approved', { roles: [] })), 'no role'],
  [
    'a transition for viewers',
    adding([], step('recorded', 'approved', { roles: ['viewer'] })),
    'viewers',
  ],
  ['a repeated transition', adding([], step('recorded', 'checked')), 'listed twice'],
  ['two stages of one name', changing('checked', { label: 'recorded ' }), 'Two stages are called'],
  ['a removed stage', { ...twoStep, stages: twoStep.stages.toSpliced(1, 1) }, 'would strand'],
  ['a final stage made open', changing('approved', { final: null }), 'would unlock the records'],
  ['an open stage made final', changing('checked', { final: 'void' }), 'would lock the records'],
  ['a retired first stage', changing('recorded', { retired: true }), 'cannot be retired'],
])('a workflow with %s is explained and refused', (_, workflow, words) => {
  expect(workflowProblems(workflow, twoStep)[0]?.message).toContain(words);
  expect(() => world.run(admin, 'workflow.publish', { workflow, basedOn: 1 })).toThrow(words);
});

test('a retired stage takes no new records, and those in it can still leave', () => {
  const workflow = changing('checked', { retired: true }, adding([], step('recorded', 'approved')));
  const ways = (stage: string) => stepsFor(workflow, stage, 'manager').map(({ to }) => to);
  expect(workflowProblems(workflow, twoStep)).toEqual([]);
  expect(ways('recorded')).toEqual(['approved']);
  expect(ways('checked')).toEqual(['approved', 'recorded']);
});

test('only an admin publishes, and never over a version that they have not seen', () => {
  const fork = world.fork();
  const change = { workflow: { ...twoStep, name: 'Renamed' }, basedOn: 1 };
  expect(() => fork.run(manager, 'workflow.publish', change)).toThrow('role');
  fork.run(admin, 'workflow.publish', change);
  expect(fork.get('workflows', 'two-step')).toMatchObject({ name: 'Renamed', version: 2 });
  expect(() => fork.run(admin, 'workflow.publish', change)).toThrow('Someone else published');
});

test.each([
  ['installation', 'recorded', 'Recorded, Approved'],
  ['installation', 'sent-back', 'Recorded, Sent back, Approved'],
  ['installation', 'void', 'Recorded, Void'],
  ['survey', 'instructed', 'Found, Instructed, Repaired, Verified'],
])('in %s, a record at %s shows the stages %s', (id, stage, labels) => {
  expect(
    journeyThrough(starter(id), stage)
      .map(({ label }) => label)
      .join(', '),
  ).toBe(labels);
});
