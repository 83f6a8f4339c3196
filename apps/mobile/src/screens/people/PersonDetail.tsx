import { useState } from 'react';

import { ROLE_NAMES, type Role, type User } from '@emberseal/domain/access/model';
import { personStatus } from '@emberseal/domain/access/people';

import { useClock } from '../../application/commands';
import { useAdminCall } from '../../application/people/accountCalls';
import type { Directory } from '../../application/people/directory';
import { useMe } from '../../application/session';
import { useIsOffline } from '../../application/syncState';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { confirm } from '../../components/dialogs';
import { EmptyState } from '../../components/EmptyState';
import { KeyValue } from '../../components/KeyValue';
import { notify } from '../../components/notices';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DeactivateSheet } from './DeactivateSheet';
import { Devices } from './Devices';
import { InvitationCard } from './InvitationCard';
import { ROLE_DUTIES, ROLE_OPTIONS, STATUS_LOOKS } from './looks';
import { PersonTeams } from './PersonTeams';
import { PersonSites } from './PersonSites';

type Props = Readonly<{ directory: Directory; userId: string; onClose: () => void }>;

export function PersonDetail({ directory, userId, onClose }: Props) {
  const isMe = useMe().id === userId;
  const offline = useIsOffline();
  const clock = useClock();
  const person = directory.people.find(({ id }) => id === userId);
  if (!person) {
    return (
      <Screen title="Person" onBack={onClose}>
        <EmptyState
          icon="account-off-outline"
          title="This person is not in the organisation"
          message="Their invitation may have been cancelled. You can invite them again."
        />
      </Screen>
    );
  }
  const { invitation } = person;
  const status = personStatus(person, clock.now());
  const editable = !isMe && !offline;
  return (
    <Screen
      title={person.name}
      subtitle={ROLE_NAMES[person.role]}
      onBack={onClose}
      trailing={<Badge {...STATUS_LOOKS[status]} />}
    >
      <OfflineBanner message="Teams can be changed now; roles, invitations and deactivation need a connection." />
      {invitation && (
        <InvitationCard
          {...{ person, status, editable }}
          expiresAt={invitation.expiresAt}
          onCancelled={onClose}
        />
      )}
      <Card>
        <KeyValue label="E-mail" value={person.email} />
        {editable ? (
          <RoleChoice person={person} />
        ) : (
          <KeyValue label="Role" value={ROLE_NAMES[person.role]} />
        )}
        {isMe && (
          <Text variant="small" tone="muted">
            Only another admin can change your role or deactivate you, so there is always an admin.
          </Text>
        )}
      </Card>
      <PersonTeams directory={directory} person={person} />
      <PersonSites directory={directory} person={person} />
      {status === 'active' && !offline && <Devices userId={userId} />}
      {editable && !invitation && <ActiveButton person={person} />}
    </Screen>
  );
}

function RoleChoice({ person }: Readonly<{ person: User }>) {
  const call = useAdminCall();
  const [saving, setSaving] = useState(false);

  async function change(role: Role) {
    if (role === person.role || saving) return;
    const sure = await confirm({
      title: `Change ${person.name} to ${ROLE_NAMES[role]}?`,
      message: ROLE_DUTIES[role],
      confirmLabel: 'Change role',
    });
    if (!sure) return;
    setSaving(true);
    await call('setRole', { userId: person.id, role }).finally(() => setSaving(false));
    notify('Role changed');
  }

  const help = saving ? 'Changing their role…' : ROLE_DUTIES[person.role];
  return (
    <Choice label="Role" help={help} options={ROLE_OPTIONS} value={person.role} onChange={change} />
  );
}

function ActiveButton({ person }: Readonly<{ person: User }>) {
  const call = useAdminCall();
  const [asking, setAsking] = useState(false);

  async function reactivate() {
    await call('setActive', { userId: person.id, active: true });
    notify(`${person.name} can sign in again`);
  }

  return (
    <>
      {person.active ? (
        <Button
          variant="danger"
          icon="account-off-outline"
          label="Deactivate"
          onPress={() => setAsking(true)}
        />
      ) : (
        <Button icon="account-check-outline" label="Reactivate" onPress={reactivate} />
      )}
      {asking && <DeactivateSheet person={person} onClose={() => setAsking(false)} />}
    </>
  );
}
