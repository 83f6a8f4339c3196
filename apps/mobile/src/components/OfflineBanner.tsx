import { useIsOffline } from '../application/syncState';
import { Banner } from './Banner';

/** Shows only while offline. `message` says what needs a connection. */
export function OfflineBanner({ message }: Readonly<{ message: string }>) {
  if (!useIsOffline()) return null;
  return <Banner tone="neutral" icon="cloud-off-outline" message={`You are offline. ${message}`} />;
}
