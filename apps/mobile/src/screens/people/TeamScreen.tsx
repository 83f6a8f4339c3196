import { Screen } from '../../components/Screen';

export function TeamScreen() {
  return <Screen title="Team" />;
}
