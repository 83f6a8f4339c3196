import { Screen } from '../../components/Screen';

export function InspectionSummaryScreen() {
  return <Screen title="Inspection summary" />;
}
