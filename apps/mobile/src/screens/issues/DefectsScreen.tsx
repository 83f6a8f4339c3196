import { Screen } from '../../components/Screen';

export function DefectsScreen() {
  return <Screen title="Defects" />;
}
