import { Screen } from '../../components/Screen';

export function FormBuilderScreen() {
  return <Screen title="Form builder" />;
}
