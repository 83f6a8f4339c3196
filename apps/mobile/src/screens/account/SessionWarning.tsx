import { counted } from '@emberseal/domain/text/counting';

import { useSessionDetails } from '../../application/session';
import { useSyncState } from '../../application/syncState';
import { Banner } from '../../components/Banner';

const WARNING_DAYS = 5;

/** What will stop someone working unless they act. */
export function SessionWarning() {
  const { daysLeft } = useSessionDetails();
  const { phase } = useSyncState();
  return (
    <>
      {phase === 'updateRequired' && (
        <Banner
          tone="waiting"
          icon="update"
          title="Update Emberseal to sync"
          message="This version is too old for the server. Your work is safe here, and is sent after the update."
        />
      )}
      {daysLeft <= WARNING_DAYS && (
        <Banner
          tone="waiting"
          icon="lock-clock"
          title={`Find a signal within ${counted(daysLeft, 'day')}`}
          message="After 30 days offline, Emberseal locks until you sign in online. Your work is kept."
        />
      )}
    </>
  );
}
