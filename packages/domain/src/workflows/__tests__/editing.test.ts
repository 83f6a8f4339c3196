import { workflowChanges } from '../changes';
import { diagramOf } from '../diagram';
import {
  blankStage,
  blankTransition,
  blankWorkflow,
  placesFor,
  withoutStage,
  withPublishedStages,
  withStage,
  withStageInStep,
} from '../editing';
import type { Stage, WorkflowDesign } from '../model';
import { workflowProblems } from '../problems';
import { journeyThrough, stageOf, stepsAwaiting, stepsFor } from '../stages';
import { starterWorkflowRequests } from '../starters';

const stageIn = (workflow: WorkflowDesign, key: string) =>
  stageOf(workflow, key) ?? blankStage(key);
const starters = starterWorkflowRequests.map(({ payload }) => payload.workflow);
const starter = (id: string) => starters.find((one) => one.id === id) ?? blankWorkflow(id, id);

const simple = blankWorkflow('simple', 'Simple');
const cancelled: Stage = { ...blankStage('cancelled'), label: 'Cancelled', final: 'void' };
const longer = {
  ...withStage(simple, cancelled),
  transitions: [
    ...simple.transitions,
    blankTransition(simple, stageIn(simple, 'recorded'), cancelled),
  ],
};

test('a new workflow can be published as it is', () => {
  expect(workflowProblems(simple, null)).toEqual([]);
});

test('a new stage put into a step leaves no way round it, and nothing to mend', () => {
  const witnessed = { ...blankStage('witnessed'), label: 'Witnessed' };
  const added = withStage(starter('installation'), witnessed);
  const joined = placesFor(added, witnessed).map((step) => withStageInStep(added, witnessed, step));
  expect(joined).toHaveLength(1);
  for (const workflow of joined) {
    const journey = journeyThrough(workflow, 'recorded').map(({ label }) => label);
    expect(journey).toEqual(['Recorded', 'Witnessed', 'Approved']);
    expect(workflowProblems(workflow, starter('installation'))).toEqual([]);
    const buttons = stepsFor(workflow, 'witnessed', 'manager').map(({ label }) => label);
    expect(buttons).toEqual(['Approve', 'Send back', 'Void']);
    expect(placesFor(workflow, witnessed)).toEqual([]);
  }
});

test.each([
  ['two-step', 'checked', 'approved', { label: 'Approve', needsReason: false }],
  ['two-step', 'checked', 'recorded', { label: 'Send back', needsReason: true, sendsBack: true }],
  ['installation', 'recorded', 'sent-back', { label: 'Send back', sendsBack: true }],
  ['installation', 'sent-back', 'recorded', { label: 'Resubmit', needsReason: false }],
])('a new button in %s, from %s to %s, starts as it is likely meant', (id, from, to, meant) => {
  const workflow = starter(id);
  const ends = [stageIn(workflow, from), stageIn(workflow, to)] as const;
  expect(blankTransition(workflow, ...ends)).toMatchObject(meant);
});

test('an instructed repair waits for the crew and not for the manager, but a check waits for both', () => {
  expect(stepsAwaiting(starter('survey'), 'instructed', 'manager')).toEqual([]);
  expect(stepsAwaiting(starter('survey'), 'instructed', 'inspector')).toHaveLength(1);
  expect(stepsAwaiting(starter('survey'), 'repaired', 'manager')).toHaveLength(1);
  expect(stepsAwaiting(starter('two-step'), 'recorded', 'manager')).toHaveLength(1);
});

test('removing a stage takes its transitions with it', () => {
  expect(withoutStage(longer, 'cancelled')).toEqual(simple);
});

test('a stage that a colleague published meanwhile joins the draft, so nothing is stranded', () => {
  const draft = { ...simple, name: 'Renamed' };
  expect(workflowProblems(draft, longer)).toHaveLength(1);
  const joined = withPublishedStages(draft, longer);
  expect(workflowProblems(joined, longer)).toEqual([]);
  expect(workflowChanges(longer, joined)).toEqual(['Renamed the workflow to “Renamed”']);
});

test('the changes to a workflow are listed in plain words', () => {
  expect(workflowChanges(simple, longer)).toEqual([
    'Added the stage “Cancelled”',
    'Added “Move to Cancelled”, from Recorded to Cancelled (Admin, Manager · with a reason)',
  ]);
});

test('the diagram draws every transition, and arrows to different stages never share a stretch', () => {
  for (const workflow of starters) {
    const { arrows } = diagramOf(workflow);
    expect(arrows).toHaveLength(workflow.transitions.length);
    for (const { start, end, lane } of arrows) {
      const within = (height: number) => (height - start) * (height - end) <= 0;
      const sharing = arrows.filter((other) => other.lane === lane && other.end !== end);
      expect(Math.sign(lane)).toBe(Math.sign(end - start));
      expect(sharing.filter((other) => within(other.start) || within(other.end))).toEqual([]);
    }
  }
});
