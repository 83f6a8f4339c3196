import { Screen } from '../../components/Screen';

export function UploadPlanScreen() {
  return <Screen title="Upload plan" />;
}
