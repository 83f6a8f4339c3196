import { SESSION_DAYS, SESSION_WARNING_DAYS } from '@emberseal/domain/sync/clock';
import { counted } from '@emberseal/domain/text/counting';

import { useSessionDetails } from '../../application/session';
import { useSyncState } from '../../application/syncState';
import { Banner } from '../../components/Banner';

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
      {daysLeft <= SESSION_WARNING_DAYS && (
        <Banner
          tone="waiting"
          icon="lock-clock"
          title={`Find a signal within ${counted(daysLeft, 'day')}`}
          message={`After ${SESSION_DAYS} days offline, Emberseal locks until you sign in online. Your work is kept.`}
        />
      )}
    </>
  );
}
