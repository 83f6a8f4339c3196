import { dateTimeText } from '@emberseal/domain/calendar/dates';

import { unsentText } from '../../application/account/signOutWarning';
import { useDevices } from '../../application/people/useDevices';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SomeOf } from '../../components/SomeOf';
import { NoRows } from './NoRows';

const KINDS: Record<string, string> = { ios: 'iPhone or iPad', android: 'Android', web: 'Browser' };

export function Devices({ userId }: Readonly<{ userId: string }>) {
  const { value: devices, error, retry } = useDevices(userId);
  if (error) {
    return (
      <Banner
        tone="waiting"
        title="Their devices could not be checked"
        message={error.message}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  return (
    <Card rows title="Devices">
      {!devices?.length && <NoRows>{devices ? 'No device has synced yet.' : 'Checking…'}</NoRows>}
      <SomeOf list={devices ?? []}>
        {({ code, platform, lastSyncAt, ...unsent }) => (
          <ListRow
            key={code}
            icon={platform === 'web' ? 'monitor' : 'cellphone'}
            title={`${KINDS[platform] ?? 'Device'} · ${code}`}
            subtitle={`Last synced ${dateTimeText(lastSyncAt)}`}
          >
            <Row>
              {unsentText(unsent) ? (
                <Badge
                  tone="waiting"
                  icon="cloud-upload-outline"
                  label={`Unsent: ${unsentText(unsent)}`}
                />
              ) : (
                <Badge tone="good" icon="check" label="Nothing unsent then" />
              )}
            </Row>
          </ListRow>
        )}
      </SomeOf>
    </Card>
  );
}
