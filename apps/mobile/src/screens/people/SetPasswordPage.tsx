import { useCallback, useState } from 'react';

import type { LinkDetails } from '@emberseal/domain/access/calls';
import { passwordProblem } from '@emberseal/domain/access/passwords';
import { Refusal } from '@emberseal/domain/commands/define';
import { LIMITS } from '@emberseal/domain/limits';

import { usePerson } from '../../application/account/person';
import { useAccountCall } from '../../application/people/accountCalls';
import { useFetched } from '../../application/people/useFetched';
import { useSession } from '../../application/session';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FrontPage } from '../../components/FrontPage';
import { Loading } from '../../components/Loading';
import { messageOf } from '../../components/notices';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { NewPasswordField } from './NewPasswordField';

type Props = Readonly<{ code: string; onLeave: () => void }>;

/** Stands in front of the whole app, because a link can be opened whoever is signed in. */
export function SetPasswordPage({ code, onLeave }: Props) {
  const call = useAccountCall();
  const readLink = useCallback(() => call('readLink', { code }), [call, code]);
  const { value: link, error, retry } = useFetched(readLink);

  if (link) return <PasswordForm {...{ code, link, onLeave }} />;
  if (!error) return <Loading label="Checking your link" />;
  const refused = error instanceof Refusal;
  return (
    <FrontPage
      title={refused ? 'This link cannot be used' : 'Your link could not be checked'}
      message={error.message}
    >
      {refused ? (
        <Text>
          If you have set a password, sign in with it, or reset it from there. Otherwise ask your
          administrator for a new invitation.
        </Text>
      ) : (
        <Button label="Try again" onPress={retry} />
      )}
      <Button variant={refused ? 'filled' : 'text'} label="Open Emberseal" onPress={onLeave} />
    </FrontPage>
  );
}

function PasswordForm({ code, link, onLeave }: Props & Readonly<{ link: LinkDetails }>) {
  const { email, invited, organisation } = link;
  const call = useAccountCall();
  const session = useSession();
  const person = usePerson();
  const [refusal, setRefusal] = useState<string>();
  const [saved, setSaved] = useState(false);
  const other = person?.id === link.userId ? null : person;
  const form = useForm({
    initial: { name: link.name, password: '' },
    problems: ({ name, password }) => ({
      name: name.trim() === '' && 'Enter your name.',
      password: passwordProblem(password),
    }),
    async onSubmit({ name, password }) {
      setRefusal(undefined);
      try {
        await call('setPassword', { code, name, password });
      } catch (error) {
        return setRefusal(messageOf(error));
      }
      if (other) return setSaved(true);
      // The link is spent, so if signing in fails, what matters is that the password is set.
      await session.signInAfresh(email, password).then(onLeave, () => setSaved(true));
    },
  });

  if (saved) {
    return (
      <FrontPage title="Your password is set" message={`Use it to sign in as ${email}.`}>
        {other && (
          <Text>{`To use this device, ${other.name} must first sign out in Settings.`}</Text>
        )}
        <Button label={other ? `Continue as ${other.name}` : 'Continue'} onPress={onLeave} />
      </FrontPage>
    );
  }
  return (
    <FrontPage title="Set your password" message={`For ${email}, at ${organisation}.`}>
      {other && (
        <Banner message={`${other.name} is signed in on this device, and will stay signed in.`} />
      )}
      {invited && (
        <TextField
          label="Your name"
          help="As it should appear on records."
          autoComplete="name"
          autoCapitalize="words"
          maxLength={LIMITS.nameCharacters}
          {...form.text('name')}
        />
      )}
      <NewPasswordField {...form.text('password')} />
      {refusal ? <Banner tone="bad" message={refusal} /> : null}
      <Button label="Set password" {...form.submit} />
      <Button variant="text" label="Not now" onPress={onLeave} />
    </FrontPage>
  );
}
