import { Fragment, useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  detailsOf,
  isWithdrawn,
  type ScopeRow,
  type TestedSystem,
} from '@emberseal/domain/systems/model';
import { scopeLines } from '@emberseal/domain/systems/wording';

import { useCan, useClock, useCommands } from '../../application/commands';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { SystemSpecification } from '../../components/forms/SystemSpecification';
import { KeyValue } from '../../components/KeyValue';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SomeOf } from '../../components/SomeOf';
import { SystemBadges } from './SystemBadges';
import { SystemEditor } from './SystemEditor';

export function SystemEntry({ system }: Readonly<{ system: TestedSystem }>) {
  const { id: systemId, version, reference, revision, description } = system;
  const mayEdit = useCan('system.save');
  const { run } = useCommands();
  const { today } = useClock();
  // The entry as it was opened, so that a colleague's save meanwhile is noticed.
  const [editing, setEditing] = useState<{ system: TestedSystem; revising?: boolean }>();
  const withdrawn = isWithdrawn(system, today());

  const setWithdrawn = (day: string | undefined) =>
    run('system.save', SHARED, {
      systemId,
      basedOn: version,
      details: { ...detailsOf(system), withdrawnOn: day },
    });

  async function withdraw() {
    const message = 'Work done after today gets a warning. Earlier records are not affected.';
    if (
      await confirm({
        title: `Withdraw ${reference}?`,
        message,
        confirmLabel: 'Withdraw',
        danger: true,
      })
    )
      await setWithdrawn(today());
  }

  return (
    <Screen
      title={revision ? `${reference}, revision ${revision}` : reference}
      subtitle={description}
      trailing={<SystemBadges system={system} />}
      actions={
        mayEdit && (
          <Menu
            title={reference}
            actions={[
              withdrawn
                ? {
                    label: 'Bring back into use',
                    icon: 'restore',
                    onPress: () => setWithdrawn(undefined),
                  }
                : { label: 'Withdraw', icon: 'cancel', danger: true, onPress: withdraw },
            ]}
          />
        )
      }
      footer={
        mayEdit && (
          <ButtonRow>
            <Button
              variant="outlined"
              label="New revision"
              onPress={() => setEditing({ system, revising: true })}
            />
            <Button
              variant="outlined"
              icon="pencil-outline"
              label="Edit"
              onPress={() => setEditing({ system })}
            />
          </ButtonRow>
        )
      }
    >
      <Card gap="small">
        <SystemSpecification system={system} />
      </Card>
      <SectionHeading title="Tested scope" />
      <Scope rows={system.scope} />
      {system.earlier.map((earlier) => (
        <Fragment key={earlier.revision}>
          <SectionHeading title={`Earlier revision ${earlier.revision}`.trim()} />
          <Scope rows={earlier.scope} />
        </Fragment>
      ))}
      {editing && (
        <SystemEditor {...editing} systemId={systemId} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}

function Scope({ rows }: Readonly<{ rows: readonly ScopeRow[] }>) {
  if (rows.length === 0)
    return (
      <Banner
        tone="neutral"
        message="No scope has been entered, so records are not checked against it."
      />
    );
  return (
    <SomeOf list={[...rows.entries()]}>
      {([index, row]) => (
        <Card key={index} title={`Scope row ${index + 1}`} gap="small">
          {scopeLines(row).map((line) => (
            <KeyValue key={line.label} {...line} />
          ))}
        </Card>
      )}
    </SomeOf>
  );
}
