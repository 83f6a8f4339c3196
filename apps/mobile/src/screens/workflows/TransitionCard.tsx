import { View } from 'react-native';

import { ROLE_NAMES, ROLES, type Role } from '@emberseal/domain/access/model';
import type { Stage, Transition } from '@emberseal/domain/workflows/model';

import { NameField } from '../../components/builder/NameField';
import { Card } from '../../components/Card';
import { MultiChoice } from '../../components/Choice';
import { IconButton } from '../../components/IconButton';
import { labelledOptions } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';
import { stageName } from './stageLooks';

const TAKERS = labelledOptions(
  ROLES.filter((role) => role !== 'viewer'),
  ROLE_NAMES,
);

type Props = Readonly<{
  transition: Transition;
  to: Stage;
  onChange: (settings: Partial<Transition>, box?: string) => void;
  onRemove: () => void;
}>;

export function TransitionCard({ transition, to, onChange, onRemove }: Props) {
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
