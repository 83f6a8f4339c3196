import type { Verification } from '../../../application/items/dossier';
import { useIsOffline } from '../../../application/syncState';
import { Badge, type BadgeLook } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';

type Props = Readonly<{ verification: Verification }>;

const LOOKS: Record<Verification['outcome'], BadgeLook> = {
  verified: { label: 'History verified', tone: 'good', icon: 'shield-check-outline' },
  unsent: { label: 'Verified once sent', tone: 'neutral', icon: 'cloud-upload-outline' },
  incomplete: { label: 'Not checked yet', tone: 'neutral', icon: 'cloud-download-outline' },
  broken: { label: 'History broken', tone: 'bad', icon: 'shield-alert-outline' },
};

export function VerificationBadge({ verification }: Props) {
  return <Badge {...LOOKS[verification.outcome]} />;
}

export function VerificationBanner({ verification }: Props) {
  const offline = useIsOffline();
  if (verification.outcome === 'broken') {
    return (
      <Banner
        tone="bad"
        icon="shield-alert-outline"
        title={verification.message}
        message="Something was changed outside Emberseal. Tell your administrator before you rely on this item’s records."
      />
    );
  }
  if (verification.outcome !== 'incomplete') return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-download-outline"
      message={
        offline
          ? 'Part of this history is not on this device. It will download and be checked once you are online.'
          : 'This history is still downloading. It will be checked as soon as all of it is here.'
      }
    />
  );
}
