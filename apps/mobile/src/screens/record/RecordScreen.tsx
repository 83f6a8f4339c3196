import { Screen } from '../../components/Screen';

export function RecordScreen() {
  return <Screen title="Record" />;
}
