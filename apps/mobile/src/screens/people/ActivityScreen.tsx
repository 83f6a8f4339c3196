import { Screen } from '../../components/Screen';

export function ActivityScreen() {
  return <Screen title="Activity" />;
}
