import { Screen } from '../../components/Screen';

export function ReportsScreen() {
  return <Screen title="Reports" />;
}
