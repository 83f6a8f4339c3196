import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useSession, useSessionState } from '../../application/session';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FrontPage } from '../../components/FrontPage';
import { messageOf } from '../../components/notices';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';

const REASONS = {
  expired: {
    icon: 'lock-clock',
    title: 'Locked after 30 days offline',
    message: 'Find a signal and sign in to carry on. Everything on this device is safe.',
  },
  tokenLost: {
    icon: 'lock-outline',
    title: 'Please confirm that it is you',
    message: 'Sign in again to carry on. Everything on this device is safe.',
  },
  ended: {
    icon: 'logout',
    title: 'You were signed out',
    message: 'This happens when a password changes. Any unsent work comes back when you sign in.',
  },
  deactivated: {
    icon: 'account-off-outline',
    title: 'Your account has been deactivated',
    message:
      'Its data has been removed from this device. Ask your administrator if you still need it.',
  },
} as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const go = useGo();
  const { form, refusal, reason } = useSignIn(route.params?.email);
  const password = useRef<TextInput>(null);
  return (
    <FrontPage title="Sign in" message="Use the login from your administrator.">
      {reason && <Banner tone="waiting" {...reason} />}
      <TextField
        label="E-mail address"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        {...form.text('email')}
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        ref={password}
        password
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        {...form.text('password')}
      />
      {refusal ? <Banner tone="bad" message={refusal} /> : null}
      <Button label="Sign in" {...form.submit} />
      <Button
        variant="text"
        label="Forgotten your password?"
        onPress={() => go.to('ForgotPassword', { email: form.values.email.trim() || undefined })}
      />
    </FrontPage>
  );
}

function useSignIn(invited: string | undefined) {
  const session = useSession();
  const state = useSessionState();
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    initial: { email: invited ?? (state.phase === 'locked' ? state.email : ''), password: '' },
    problems: ({ email, password }) => ({
      email: !email.includes('@') && 'Enter your e-mail address.',
      password: password === '' && 'Enter your password.',
    }),
    async onSubmit({ email, password }) {
      setRefusal(undefined);
      await session.signIn(email, password).catch((error) => setRefusal(messageOf(error)));
    },
  });
  const because = state.phase === 'locked' || state.phase === 'signedOut' ? state.because : null;
  return { form, refusal, reason: because && REASONS[because] };
}
