import { Screen } from '../../components/Screen';

export function ReviewScreen() {
  return <Screen title="Review" />;
}
