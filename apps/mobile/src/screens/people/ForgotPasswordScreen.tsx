import { useState } from 'react';

import { EMAIL, tidyEmail } from '@emberseal/domain/access/invitees';
import { RESET_MINUTES } from '@emberseal/domain/access/passwords';

import { useAccountCall } from '../../application/people/accountCalls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FrontPage } from '../../components/FrontPage';
import { messageOf } from '../../components/notices';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const go = useGo();
  const call = useAccountCall();
  const [outcome, setOutcome] = useState<{ askedFor?: string; refusal?: string }>({});
  const form = useForm({
    initial: { email: route.params?.email ?? '' },
    problems: ({ email }) => ({
      email: !EMAIL.test(tidyEmail(email)) && 'Enter your whole e-mail address.',
    }),
    async onSubmit(typed) {
      const email = tidyEmail(typed.email);
      await call('requestReset', { email }).then(
        () => setOutcome({ askedFor: email }),
        (error) => setOutcome({ refusal: messageOf(error) }),
      );
    },
  });

  if (outcome.askedFor) {
    return (
      <FrontPage
        title="Check your e-mail"
        message={`If ${outcome.askedFor} has a login, a link is on its way. It works once, for ${RESET_MINUTES} minutes.`}
      >
        <Text>
          If nothing comes, look in your junk folder. If you have never set a password, ask your
          administrator to resend your invitation.
        </Text>
        <Button label="Back to sign in" onPress={go.back} />
      </FrontPage>
    );
  }
  return (
    <FrontPage title="Forgotten password" message="We will e-mail you a link to set a new one.">
      <TextField
        autoFocus
        label="E-mail address"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.text('email')}
      />
      {outcome.refusal ? <Banner tone="bad" message={outcome.refusal} /> : null}
      <Button label="Send link" {...form.submit} />
      <Button variant="text" label="Back to sign in" onPress={go.back} />
    </FrontPage>
  );
}
