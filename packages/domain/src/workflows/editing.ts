import type { Role } from '../access/model';
import { LIMITS } from '../limits';
import type { Stage, Transition, WorkflowDesign } from './model';
import { journeyThrough, stageOf } from './stages';

export const blankStage = (key: string): Stage => ({ key, label: '', final: null, retired: false });

const MANAGERS: Role[] = ['manager', 'admin'];

function buttonTo({ label, final }: Stage): string {
  const name = label.trim();
  if (final === 'accepted' && name === 'Approved') return 'Approve';
  return `Move to ${name}`.slice(0, LIMITS.nameCharacters);
}

function holdsSentBack({ transitions }: WorkflowDesign, { key }: Stage): boolean {
  const waysIn = transitions.filter(({ to }) => to === key);
  return waysIn.length > 0 && waysIn.every(({ sendsBack }) => sendsBack);
}

/** Starts as it is most likely meant: a way back up the list sends the record back. */
export function blankTransition(workflow: WorkflowDesign, from: Stage, to: Stage): Transition {
  const blank = { from: from.key, to: to.key, roles: MANAGERS, needsReason: to.final === 'void' };
  const upwards = workflow.stages.indexOf(to) < workflow.stages.indexOf(from);
  if (to.final || !(upwards || holdsSentBack(workflow, to)))
    return { ...blank, label: buttonTo(to) };
  return holdsSentBack(workflow, from) && upwards
    ? { ...blank, label: 'Resubmit', roles: ['inspector', ...MANAGERS] }
    : { ...blank, label: 'Send back', needsReason: true, sendsBack: true };
}

/** The least that can be published, so that nobody starts from an empty page. */
export function blankWorkflow(id: string, name: string): WorkflowDesign {
  const recorded: Stage = { ...blankStage('recorded'), label: 'Recorded' };
  const approved: Stage = { ...blankStage('approved'), label: 'Approved', final: 'accepted' };
  const workflow = { id, name, stages: [recorded, approved], transitions: [] };
  return { ...workflow, transitions: [blankTransition(workflow, recorded, approved)] };
}

/** The steps on the way to acceptance, any of which a stage with no transitions can be put into. */
export function placesFor(workflow: WorkflowDesign, { key, final }: Stage): Transition[] {
  const { stages, transitions } = workflow;
  if (final || transitions.some(({ from, to }) => from === key || to === key)) return [];
  const journey = journeyThrough(workflow, stages[0]?.key ?? key);
  return journey.flatMap((stage, place) =>
    transitions.filter(({ from, to }) => from === stage.key && to === journey[place + 1]?.key),
  );
}

/** The step now leads to this stage, from which a record can go wherever it could before. */
export function withStageInStep(workflow: WorkflowDesign, stage: Stage, step: Transition) {
  const stages = workflow.stages.filter(({ key }) => key !== stage.key);
  stages.splice(stages.findIndex(({ key }) => key === step.from) + 1, 0, stage);
  const wayIn = { ...step, to: stage.key, label: buttonTo(stage), needsReason: false };
  const waysOut = workflow.transitions
    .filter(({ from }) => from === step.from)
    .map((one) => ({ ...one, from: stage.key }));
  const transitions = [
    ...workflow.transitions.map((one) => (one === step ? wayIn : one)),
    ...waysOut,
  ];
  return { ...workflow, stages, transitions };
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
