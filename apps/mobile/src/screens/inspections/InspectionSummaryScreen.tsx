import type { ScreenProps } from '../../navigation/routes';
import { InspectionDetail } from './InspectionDetail';

export function InspectionSummaryScreen({ route }: ScreenProps<'InspectionSummary'>) {
  return <InspectionDetail {...route.params} />;
}
