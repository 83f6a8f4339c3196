import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return <Screen title="Sign in" />;
}
