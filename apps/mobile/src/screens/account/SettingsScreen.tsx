import { Screen } from '../../components/Screen';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
