import { Screen } from '../../components/Screen';

export function ScanScreen() {
  return <Screen title="Scan" />;
}
