import { Screen } from '../../components/Screen';

export function SiteScreen() {
  return <Screen title="Site" />;
}
