import { useState } from 'react';

import { ROLE_NAMES } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { LIMITS } from '@emberseal/domain/limits';

import { version } from '../../../package.json';
import { useCan, useCommands } from '../../application/commands';
import { useRow } from '../../application/rows';
import { useMe, useSessionDetails, useThemeChoice } from '../../application/session';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { askText } from '../../components/dialogs';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/notices';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { ChangePasswordSheet } from '../people/ChangePasswordSheet';
import { OrganisationSettings } from './OrganisationSettings';
import { SignOutButton } from './SignOutButton';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const go = useGo();
  const [theme, chooseTheme] = useThemeChoice();
  return (
    <Screen large title="Settings">
      <SectionHeading title="You" />
      <OwnDetails />
      <SectionHeading title="This device" />
      <Card>
        <Choice label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
        <ListRow
          icon="harddisk"
          title="Storage"
          subtitle="What is kept for use offline"
          onPress={() => go.to('Storage')}
        />
      </Card>
      {useCan('organisation.edit') && <OrganisationSettings />}
      <SignOutButton />
      <Text variant="small" tone="muted" align="center">{`Emberseal ${version}`}</Text>
    </Screen>
  );
}

function OwnDetails() {
  const me = useMe();
  const { email } = useSessionDetails();
  const { run } = useCommands();
  const [changingPassword, setChangingPassword] = useState(false);
  const current = useRow(SHARED, 'users', me.id)?.name ?? me.name;

  async function rename() {
    const name = await askText({
      title: 'Your name',
      message: 'New records and approvals carry this name. Past ones keep the name that they had.',
      label: 'Name',
      initial: current,
      maxLength: LIMITS.nameCharacters,
      confirmLabel: 'Save',
    });
    if (!name || name === current) return;
    await run('account.rename', SHARED, { userId: me.id, name });
    notify('Saved. Your new name applies once it has synced.');
  }

  return (
    <Card rows>
      <ListRow icon="account-outline" title="Your name" subtitle={current} onPress={rename} />
      <ListRow icon="email-outline" title="Login" subtitle={`${email} · ${ROLE_NAMES[me.role]}`} />
      <ListRow
        icon="lock-outline"
        title="Change password"
        onPress={() => setChangingPassword(true)}
      />
      {changingPassword && <ChangePasswordSheet onClose={() => setChangingPassword(false)} />}
    </Card>
  );
}
