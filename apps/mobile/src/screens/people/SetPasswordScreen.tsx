import { Screen } from '../../components/Screen';

export function SetPasswordScreen() {
  return <Screen title="Set password" />;
}
