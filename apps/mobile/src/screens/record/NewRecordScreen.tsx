import { Screen } from '../../components/Screen';

export function NewRecordScreen() {
  return <Screen title="New record" />;
}
