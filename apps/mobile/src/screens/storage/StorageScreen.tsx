import { Screen } from '../../components/Screen';

export function StorageScreen() {
  return <Screen title="Storage" />;
}
