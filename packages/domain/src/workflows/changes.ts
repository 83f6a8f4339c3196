import { ROLE_NAMES, ROLES } from '../access/model';
import type { Stage, Transition, WorkflowDesign } from './model';
import { stageOf } from './stages';

/** Who may take a transition, and what it asks of them. */
export function termsText({ roles, needsReason }: Transition): string {
  const who = ROLES.filter((role) => roles.includes(role)).map((role) => ROLE_NAMES[role]);
  return `${who.join(', ') || 'Nobody'}${needsReason ? ' · with a reason' : ''}`;
}

function stageChanges(was: Stage | undefined, { label, retired }: Stage) {
  if (!was) return [`Added the stage “${label}”`];
  return [
    was.label !== label && `Renamed “${was.label}” to “${label}”`,
    was.retired !== retired && `${retired ? 'Retired' : 'Brought back'} “${label}”`,
  ];
}

const twinIn = ({ transitions }: WorkflowDesign, { from, to }: Transition) =>
  transitions.find((other) => other.from === from && other.to === to);

/** What differs between two versions of a workflow, a line for each change. */
export function workflowChanges(before: WorkflowDesign, after: WorkflowDesign): string[] {
  const name = (key: string) => (stageOf(after, key) ?? stageOf(before, key))?.label;
  const text = (one: Transition) =>
    `“${one.label}”, from ${name(one.from)} ${one.sendsBack ? 'back ' : ''}to ${name(one.to)} (${termsText(one)})`;
  const [first] = after.stages;
  return [
    before.name !== after.name && `Renamed the workflow to “${after.name}”`,
    before.stages[0]?.key !== first?.key && `New records start in “${first?.label}”`,
    ...after.stages.flatMap((stage) => stageChanges(stageOf(before, stage.key), stage)),
    ...after.transitions.map((transition) => {
      const was = twinIn(before, transition);
      if (!was) return `Added ${text(transition)}`;
      return text(was) !== text(transition) && `Changed ${text(transition)}`;
    }),
    ...before.transitions.map((was) => !twinIn(after, was) && `Removed ${text(was)}`),
  ].filter((change) => typeof change === 'string');
}
