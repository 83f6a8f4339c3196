import type { Role } from '../access/model';
import type { Stage, Transition, WorkflowDesign } from './model';

export type Direction = 'approve' | 'forward' | 'back' | 'void';

export interface Step extends Transition {
  direction: Direction;
  /** Of the stage that it leads to. */
  stageLabel: string;
}

export function stageOf(workflow: WorkflowDesign, key: string): Stage | undefined {
  return workflow.stages.find((stage) => stage.key === key);
}

export function directionOf(workflow: WorkflowDesign, transition: Transition): Direction {
  const final = stageOf(workflow, transition.to)?.final;
  if (final) return final === 'accepted' ? 'approve' : 'void';
  return transition.sendsBack ? 'back' : 'forward';
}

export const isOnward = ({ direction }: Step) => direction === 'approve' || direction === 'forward';

/** The ways out of a stage that are still in use. */
function stepsFrom(workflow: WorkflowDesign, key: string): Step[] {
  return workflow.transitions.flatMap((transition) => {
    const stage = transition.from === key && stageOf(workflow, transition.to);
    if (!stage || stage.retired) return [];
    return { ...transition, direction: directionOf(workflow, transition), stageLabel: stage.label };
  });
}

export function stepsFor(workflow: WorkflowDesign, key: string, role: Role): Step[] {
  return stepsFrom(workflow, key).filter(({ roles }) => roles.includes(role));
}

const isCrews = ({ roles }: Transition) => roles.includes('inspector');

/** The steps onward that wait for a role. Work that managers have handed to the crew is not theirs. */
export function stepsAwaiting(workflow: WorkflowDesign, key: string, role: Role): Step[] {
  const handedOver =
    role !== 'inspector' &&
    key !== workflow.stages[0]?.key &&
    !workflow.transitions.some((way) => way.to === key && isCrews(way));
  return stepsFor(workflow, key, role).filter(
    (step) => isOnward(step) && !(handedOver && step.direction === 'forward' && isCrews(step)),
  );
}

/** The shortest route to each stage that can be reached from one, nearest first. */
export function routesFrom(workflow: WorkflowDesign, start: string): Map<string, string[]> {
  const routes = new Map([[start, [start]]]);
  for (const [key, route] of routes) {
    for (const { to } of stepsFrom(workflow, key)) {
      if (!routes.has(to)) routes.set(to, [...route, to]);
    }
  }
  return routes;
}

/** The stages to draw above a record: the way to its own stage, then on to acceptance. */
export function journeyThrough(workflow: WorkflowDesign, key: string): Stage[] {
  const behind = routesFrom(workflow, workflow.stages[0]?.key ?? key).get(key) ?? [key];
  const [, ahead = []] =
    [...routesFrom(workflow, key)].find(([end]) => stageOf(workflow, end)?.final === 'accepted') ??
    [];
  return [...new Set([...behind, ...ahead])].flatMap((each) => stageOf(workflow, each) ?? []);
}
