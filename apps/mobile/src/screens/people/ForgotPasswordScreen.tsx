import { Screen } from '../../components/Screen';

export function ForgotPasswordScreen() {
  return <Screen title="Forgot password" />;
}
