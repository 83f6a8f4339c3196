import { Screen } from '../../components/Screen';

export function ScheduleInspectionScreen() {
  return <Screen title="Schedule inspection" />;
}
