import { Screen } from '../../components/Screen';

export function PersonScreen() {
  return <Screen title="Person" />;
}
