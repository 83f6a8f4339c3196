import { workflowChanges } from '../changes';
import { diagramOf } from '../diagram';
import {
  blankStage,
  blankTransition,
  blankWorkflow,
  withoutStage,
  withPublishedStages,
  withStage,
} from '../editing';
import type { Stage } from '../model';
import { workflowProblems } from '../problems';
import { starterWorkflowRequests } from '../starters';

const simple = blankWorkflow('simple', 'Simple');
const cancelled: Stage = { ...blankStage('cancelled'), label: 'Cancelled', final: 'void' };
const longer = {
  ...withStage(simple, cancelled),
  transitions: [...simple.transitions, blankTransition('recorded', cancelled)],
};

test('a new workflow can be published as it is', () => {
  expect(workflowProblems(simple, null)).toEqual([]);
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
    'Added “Cancelled”, from Recorded to Cancelled (Admin, Manager · with a reason)',
  ]);
});

test('the diagram draws every transition, and arrows to different stages never share a stretch', () => {
  for (const { workflow } of starterWorkflowRequests.map(({ payload }) => payload)) {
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
