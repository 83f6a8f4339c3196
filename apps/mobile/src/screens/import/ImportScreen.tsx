import { Screen } from '../../components/Screen';

export function ImportScreen() {
  return <Screen title="Import" />;
}
