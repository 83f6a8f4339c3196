import { Screen } from '../../components/Screen';

export function SyncScreen() {
  return <Screen title="Sync" />;
}
