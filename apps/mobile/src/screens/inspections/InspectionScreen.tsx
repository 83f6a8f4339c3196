import { Screen } from '../../components/Screen';

export function InspectionScreen() {
  return <Screen title="Inspection" />;
}
