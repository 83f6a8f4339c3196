import { useState } from 'react';

import { passwordProblem } from '@emberseal/domain/access/passwords';

import { useSession } from '../../application/session';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { messageOf, notify } from '../../components/notices';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordSheet({ onClose }: Readonly<{ onClose: () => void }>) {
  const session = useSession();
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    initial: { current: '', next: '' },
    problems: ({ current, next }) => ({
      current: current === '' && 'Enter your current password.',
      next: passwordProblem(next),
    }),
    async onSubmit({ current, next }) {
      setRefusal(undefined);
      try {
        await session.changePassword(current, next);
        onClose();
        notify('Password changed');
      } catch (error) {
        setRefusal(messageOf(error));
      }
    },
  });
  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<Button label="Change password" {...form.submit} />}
    >
      <OfflineBanner message="This needs a connection." />
      <Text tone="muted">Your other devices will be signed out, and keep any unsent work.</Text>
      <TextField
        autoFocus
        password
        label="Current password"
        autoComplete="current-password"
        {...form.text('current')}
      />
      <NewPasswordField {...form.text('next')} />
      {refusal ? <Banner tone="bad" message={refusal} /> : null}
    </Sheet>
  );
}
