import { Screen } from '../../components/Screen';

export function SystemsScreen() {
  return <Screen title="Systems" />;
}
