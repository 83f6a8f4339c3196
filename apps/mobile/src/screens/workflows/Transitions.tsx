import { useState } from 'react';

import { blankTransition } from '@emberseal/domain/workflows/editing';
import type { Stage, Transition } from '@emberseal/domain/workflows/model';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { stageName } from './stageLooks';
import { TransitionCard } from './TransitionCard';
import type { WorkflowBuilder } from './useWorkflowBuilder';

type Props = Readonly<{ builder: WorkflowBuilder; stage: Stage }>;

export function Transitions({ builder: { design, change }, stage }: Props) {
  const [adding, setAdding] = useState(false);
  const all = design.transitions;
  const exits = all.filter(({ from }) => from === stage.key);
  const open = design.stages.filter(
    (other) => other !== stage && !other.retired && !exits.some(({ to }) => to === other.key),
  );
  const keep = (transitions: Transition[], box?: string) => change({ ...design, transitions }, box);
  const add = (key: string) =>
    keep([
      ...all,
      ...open.filter((to) => to.key === key).map((to) => blankTransition(design, stage, to)),
    ]);
  if (stage.final && exits.length === 0) return null;

  return (
    <>
      <SectionHeading title="Transitions" />
      <Text variant="small" tone="muted">
        Each is a button on a record in this stage.
      </Text>
      {exits.map((transition) => {
        const to = stageOf(design, transition.to);
        return (
          to && (
            <TransitionCard
              key={to.key}
              {...{ transition, to }}
              onChange={(settings, box) =>
                keep(
                  all.map((one) => (one === transition ? { ...one, ...settings } : one)),
                  box,
                )
              }
              onRemove={() => keep(all.filter((one) => one !== transition))}
            />
          )
        );
      })}
      {!stage.final && open.length > 0 && (
        <Button
          variant="outlined"
          icon="plus"
          label="Add transition"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ChoiceSheet
          title={`From ${stageName(stage)} to which stage?`}
          options={open.map((to) => ({ value: to.key, label: stageName(to) }))}
          selected={[]}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
