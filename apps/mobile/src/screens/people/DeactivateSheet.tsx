import type { User } from '@emberseal/domain/access/model';

import { useAdminCall } from '../../application/people/accountCalls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { notify } from '../../components/notices';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Devices } from './Devices';

type Props = Readonly<{ person: User; onClose: () => void }>;

export function DeactivateSheet({ person, onClose }: Props) {
  const call = useAdminCall();

  async function deactivate() {
    await call('setActive', { userId: person.id, active: false });
    onClose();
    notify(`${person.name} deactivated`);
  }

  return (
    <Sheet
      title={`Deactivate ${person.name}?`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outlined" label="Keep active" onPress={onClose} />
          <Button variant="dangerFilled" label="Deactivate" onPress={deactivate} />
        </ButtonRow>
      }
    >
      <Text>
        They lose access at once. Everything that they have synced stays, under their name.
      </Text>
      <Banner
        tone="waiting"
        title="Unsent work is wiped for good"
        message="Each device wipes their data at its next contact. Work done since its last sync cannot show here, so ask them to sync first if you can."
      />
      <Devices userId={person.id} />
    </Sheet>
  );
}
