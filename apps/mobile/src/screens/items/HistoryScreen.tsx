import { Screen } from '../../components/Screen';

export function HistoryScreen() {
  return <Screen title="History" />;
}
