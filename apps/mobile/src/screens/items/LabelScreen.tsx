import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { LabelResult } from './scan/LabelResult';

/** Where the link in a QR label leads. */
export function LabelScreen({ route }: ScreenProps<'Label'>) {
  return (
    <Screen title="Label">
      <LabelResult code={route.params.code} />
    </Screen>
  );
}
