import { Screen } from '../../components/Screen';

export function LabelScreen() {
  return <Screen title="Label" />;
}
