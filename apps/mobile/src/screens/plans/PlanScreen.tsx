import { Screen } from '../../components/Screen';

export function PlanScreen() {
  return <Screen title="Plan" />;
}
