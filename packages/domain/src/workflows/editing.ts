import type { Stage, Transition, WorkflowDesign } from './model';
import { stageOf } from './stages';

export const blankStage = (key: string): Stage => ({ key, label: '', final: null, retired: false });

export function blankTransition(from: string, to: Stage): Transition {
  const needsReason = to.final === 'void';
  return { from, to: to.key, label: to.label, roles: ['manager', 'admin'], needsReason };
}

/** The least that can be published, so that nobody starts from an empty page. */
export function blankWorkflow(id: string, name: string): WorkflowDesign {
  const recorded: Stage = { ...blankStage('recorded'), label: 'Recorded' };
  const approved: Stage = { ...blankStage('approved'), label: 'Approved', final: 'accepted' };
  const approve = { ...blankTransition(recorded.key, approved), label: 'Approve' };
  return { id, name, stages: [recorded, approved], transitions: [approve] };
}

/** Replaces the stage of that key, or adds it after the last one that is not final. */
export function withStage(workflow: WorkflowDesign, stage: Stage): WorkflowDesign {
  const stages = workflow.stages.map((one) => (one.key === stage.key ? stage : one));
  if (!stages.includes(stage))
    stages.splice(stages.findLastIndex((one) => !one.final) + 1, 0, stage);
  return { ...workflow, stages };
}

export function withoutStage(workflow: WorkflowDesign, key: string): WorkflowDesign {
  return {
    ...workflow,
    stages: workflow.stages.filter((stage) => stage.key !== key),
    transitions: workflow.transitions.filter(({ from, to }) => from !== key && to !== key),
  };
}

/** Brings in the stages that someone else has published since, with their transitions. */
export function withPublishedStages(workflow: WorkflowDesign, published: WorkflowDesign) {
  const lacks = (key: string) => !stageOf(workflow, key);
  const missing = published.stages.filter(({ key }) => lacks(key));
  if (missing.length === 0) return workflow;
  const theirs = published.transitions.filter(({ from, to }) => lacks(from) || lacks(to));
  return missing.reduce(withStage, {
    ...workflow,
    transitions: [...workflow.transitions, ...theirs],
  });
}
