import { useKeepOffline, useReadiness } from '../../application/media/useReadiness';
import { useGo } from '../../navigation/useGo';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Row } from '../Row';
import { readinessLook } from './readinessLook';

/** Says "Ready offline" only once all of a site is on the device, and otherwise what is missing. */
export function ReadyOffline({ siteId }: Readonly<{ siteId: string }>) {
  const go = useGo();
  const readiness = useReadiness(siteId);
  const [, setKeepOffline] = useKeepOffline(siteId);
  const { label, icon, tone } = readinessLook(readiness);
  const action =
    readiness.state === 'notKept'
      ? { label: 'Keep offline', onPress: () => setKeepOffline(true) }
      : readiness.state === 'noRoom' && { label: 'Free up space', onPress: () => go.to('Storage') };

  return action ? (
    <Banner {...{ icon, tone, action }} message={label} />
  ) : (
    <Row role="status">
      <Badge {...{ label, icon, tone }} />
    </Row>
  );
}
