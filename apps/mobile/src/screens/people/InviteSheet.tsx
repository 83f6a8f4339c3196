import type { Team } from '@emberseal/domain/access/model';
import { counted, figure } from '@emberseal/domain/text/counting';

import type { InvitationReport } from '../../application/people/inviteAll';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice, MultiChoice } from '../../components/Choice';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { namedOption } from '../../components/options';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { SomeOf } from '../../components/SomeOf';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ROLE_DUTIES, ROLE_OPTIONS } from './looks';
import { useInviteForm } from './useInviteForm';

type Props = Readonly<{ teams: readonly Team[]; onClose: () => void }>;

export function InviteSheet({ teams, onClose }: Props) {
  const { form, count, progress, report } = useInviteForm(onClose);
  const { onChange: onChangeText, ...list } = form.field('list');
  const { value: teamIds, onChange: setTeamIds } = form.field('teamIds');

  if (progress) {
    const { done, total, stop } = progress;
    const message = `Sending ${figure(done + 1)} of ${figure(total)}`;
    return (
      <Sheet
        title="Invite people"
        onClose={stop}
        footer={<Button variant="outlined" label="Stop" onPress={stop} />}
      >
        <Text>{message}</Text>
        <ProgressBar label={message} total={total} segments={[{ value: done, tone: 'accent' }]} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Invite people"
      dirty={list.value.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          label={count > 1 ? `Send ${counted(count, 'invitation')}` : 'Send invitation'}
          {...form.submit}
        />
      }
    >
      <OfflineBanner message="Invitations need a connection." />
      {report && <Report {...report} />}
      <TextField
        autoFocus={!report}
        required
        multiline
        label="E-mail addresses"
        help="One, or a pasted list. To give a name, write Name <address>."
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
        {...list}
      />
      <Choice
        label="Role"
        options={ROLE_OPTIONS}
        help={ROLE_DUTIES[form.values.role]}
        {...form.field('role')}
      />
      {teams.length > 0 && (
        <MultiChoice
          label="Teams"
          help="Their teams decide which sites they see."
          options={teams.map(namedOption)}
          values={teamIds}
          onChange={setTeamIds}
        />
      )}
    </Sheet>
  );
}

function Report({ sent, problems, remaining }: Readonly<InvitationReport>) {
  return (
    <>
      <Banner
        tone="waiting"
        title={sent ? `${counted(sent, 'invitation')} sent` : 'Nothing was sent'}
        message={
          remaining.length
            ? `The box below holds the ${counted(remaining.length, 'address', 'addresses')} still to invite. It is safe to send again.`
            : `${counted(problems.length, 'address was', 'addresses were')} left out.`
        }
      />
      {problems.length > 0 && (
        <Card rows>
          <SomeOf list={problems}>
            {({ email, reason }) => <ListRow key={email} title={email} subtitle={reason} />}
          </SomeOf>
        </Card>
      )}
    </>
  );
}
