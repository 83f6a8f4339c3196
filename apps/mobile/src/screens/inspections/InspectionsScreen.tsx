import { Screen } from '../../components/Screen';

export function InspectionsScreen() {
  return <Screen title="Inspections" />;
}
