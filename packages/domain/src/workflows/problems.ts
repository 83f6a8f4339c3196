import type { Stage, Transition, WorkflowDesign } from './model';
import { routesFrom, stageOf } from './stages';

export interface WorkflowProblem {
  message: string;
  /** The stage to point at, where there is one. */
  stage?: string;
}

type Finding = string | false | undefined | null;

const found = (findings: Finding[], stage?: string): WorkflowProblem[] =>
  findings.flatMap((message) => (message ? { message, stage } : []));

const plain = (label: string) => label.trim().toLowerCase();

const named = (stage: Stage) => (plain(stage.label) ? `“${stage.label.trim()}”` : 'A stage');

function stageFindings(workflow: WorkflowDesign, stage: Stage, reached: boolean): Finding[] {
  const earlier = workflow.stages.slice(0, workflow.stages.indexOf(stage));
  const ends = [...routesFrom(workflow, stage.key).keys()].some(
    (key) => stageOf(workflow, key)?.final,
  );
  return [
    !plain(stage.label) && 'A stage has no name.',
    earlier.some(({ key }) => key === stage.key) && `${named(stage)} is listed twice.`,
    plain(stage.label) &&
      earlier.some(({ label }) => plain(label) === plain(stage.label)) &&
      `Two stages are called ${named(stage)}.`,
    !reached &&
      !stage.retired &&
      `${named(stage)} cannot be reached from the first stage. Add a transition that leads to it.`,
    !ends && `${named(stage)} is a dead end: a record there could never reach a final stage.`,
  ];
}

function transitionFindings(workflow: WorkflowDesign, transition: Transition): Finding[] {
  const from = stageOf(workflow, transition.from);
  const to = stageOf(workflow, transition.to);
  if (!from || !to) return ['A transition names a stage that is not in this workflow.'];
  const it = `The transition from ${named(from)} to ${named(to)}`;
  const siblings = workflow.transitions
    .slice(0, workflow.transitions.indexOf(transition))
    .filter((other) => other.from === from.key);
  const label = plain(transition.label);
  return [
    from.final && `${it} would unlock records: nothing can leave a final stage.`,
    from === to && `${named(from)} cannot lead to itself.`,
    siblings.some((other) => other.to === to.key) && `${it} is listed twice.`,
    !label && `${it} has no button label.`,
    label &&
      siblings.some((other) => other.to !== to.key && plain(other.label) === label) &&
      `${named(from)} has two buttons labelled “${transition.label.trim()}”.`,
    transition.roles.length === 0 && `${it} has no role that may take it.`,
    transition.roles.includes('viewer') && `${it} is given to viewers, who cannot change records.`,
    transition.sendsBack && to.final && `${it} cannot send a record back, because it locks it.`,
  ];
}

function effectOnRecords(was: Stage, is: Stage): string {
  if (!is.final) return 'unlock';
  return was.final ? 'change the meaning of' : 'lock';
}

/** A phone with no signal may hold records in any stage that was ever published. */
function changeFindings(workflow: WorkflowDesign, published: Stage): Finding[] {
  const stage = stageOf(workflow, published.key);
  if (!stage) {
    return [`Removing ${named(published)} would strand any record in it. Retire it instead.`];
  }
  if (stage.final === published.final) return [];
  const effect = effectOnRecords(published, stage);
  return [
    `Changing how ${named(stage)} ends would ${effect} the records in it. Retire it and add a new stage instead.`,
  ];
}

/** Everything that stands in the way of publishing, over the version in use if there is one. */
export function workflowProblems(
  workflow: WorkflowDesign,
  published: WorkflowDesign | null,
): WorkflowProblem[] {
  const [first] = workflow.stages;
  const reachable = routesFrom(workflow, first?.key ?? '');
  return [
    ...(published?.stages ?? []).flatMap((stage) =>
      found(changeFindings(workflow, stage), stage.key),
    ),
    ...found([
      !plain(workflow.name) && 'The workflow has no name.',
      first?.final && 'New records start in the first stage, so it cannot be final.',
      first?.retired && 'New records start in the first stage, so it cannot be retired.',
      !workflow.stages.some(({ final, retired }) => final === 'accepted' && !retired) &&
        'There is no final stage that means accepted, so nothing could be approved.',
    ]),
    ...workflow.transitions.flatMap((transition) =>
      found(transitionFindings(workflow, transition), transition.from),
    ),
    ...workflow.stages.flatMap((stage) =>
      found(stageFindings(workflow, stage, reachable.has(stage.key)), stage.key),
    ),
  ];
}
