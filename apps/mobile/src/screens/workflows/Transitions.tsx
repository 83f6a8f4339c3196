import { useState } from 'react';
import { View } from 'react-native';

import { ROLE_NAMES, ROLES, type Role } from '@emberseal/domain/access/model';
import { blankTransition } from '@emberseal/domain/workflows/editing';
import type { Stage, Transition } from '@emberseal/domain/workflows/model';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { NameField } from '../../components/builder/NameField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MultiChoice } from '../../components/Choice';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { labelledOptions } from '../../components/options';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { stageName } from './stageLooks';
import type { WorkflowBuilder } from './useWorkflowBuilder';

const TAKERS = labelledOptions(
  ROLES.filter((role) => role !== 'viewer'),
  ROLE_NAMES,
);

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
      ...open.filter((to) => to.key === key).map((to) => blankTransition(stage.key, to)),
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

type CardProps = Readonly<{
  transition: Transition;
  to: Stage;
  onChange: (settings: Partial<Transition>, box?: string) => void;
  onRemove: () => void;
}>;

function TransitionCard({ transition, to, onChange, onRemove }: CardProps) {
  const { from, label, roles, needsReason, sendsBack = false } = transition;
  const title = `To ${stageName(to)}`;
  return (
    <View role="group" aria-label={title}>
      <Card
        title={title}
        gap="small"
        trailing={
          <IconButton
            icon="close"
            label={`Remove the transition to ${stageName(to)}`}
            onPress={onRemove}
          />
        }
      >
        <NameField
          label="Button label"
          value={label}
          onChangeText={(text) => onChange({ label: text }, `${from} ${to.key}`)}
        />
        <MultiChoice<Role>
          required
          label="Who may press it"
          options={TAKERS}
          values={roles}
          onChange={(next) => onChange({ roles: next })}
        />
        <SwitchRow
          label="Needs a reason"
          value={needsReason}
          onChange={(on) => onChange({ needsReason: on })}
        />
        {(!to.final || sendsBack) && (
          <SwitchRow
            label="Sends the record back"
            description="It joins its author’s work to do"
            value={sendsBack}
            onChange={(on) => onChange({ sendsBack: on })}
          />
        )}
      </Card>
    </View>
  );
}
