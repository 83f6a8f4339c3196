import type { User } from '@emberseal/domain/access/model';
import type { PersonStatus } from '@emberseal/domain/access/people';
import { dateTimeText } from '@emberseal/domain/calendar/dates';

import { useAdminCall } from '../../application/people/accountCalls';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { notify, notifyError } from '../../components/notices';
import { Text } from '../../components/Text';

type Props = Readonly<{
  person: User;
  status: PersonStatus;
  expiresAt: number;
  editable: boolean;
  onCancelled: () => void;
}>;

export function InvitationCard({ person, status, expiresAt, editable, onCancelled }: Props) {
  const { id: userId, email } = person;
  const call = useAdminCall();

  async function resend() {
    const { mailed } = await call('resendInvitation', { userId });
    if (mailed) notify(`A new link was sent to ${email}`);
    else notifyError('The mail server did not take the e-mail. Check the address, or try later.');
  }

  async function cancel() {
    const sure = await confirm({
      title: 'Cancel this invitation?',
      message: `The link sent to ${email} stops working, and they leave this list.`,
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (!sure) return;
    await call('cancelInvitation', { userId });
    onCancelled();
    notify('Invitation cancelled');
  }

  return (
    <Card title="Invitation">
      <Text tone="muted">
        {status === 'unmailed'
          ? 'The e-mail could not be sent, so they have no link yet.'
          : `They have not set a password. Their link ${status === 'expired' ? 'expired on' : 'works until'} ${dateTimeText(expiresAt)}.`}
      </Text>
      {editable && (
        <ButtonRow>
          <Button variant="outlined" label="Cancel invitation" onPress={cancel} />
          <Button icon="email-fast-outline" label="Resend" onPress={resend} />
        </ButtonRow>
      )}
    </Card>
  );
}
