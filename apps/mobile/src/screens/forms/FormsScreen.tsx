import { Screen } from '../../components/Screen';

export function FormsScreen() {
  return <Screen title="Forms" />;
}
