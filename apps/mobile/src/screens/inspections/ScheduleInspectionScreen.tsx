import { INSPECTION_TYPES } from '@emberseal/domain/inspections/model';

import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/NotOnDevice';
import type { ScreenProps } from '../../navigation/routes';
import { ScheduleForm } from './schedule/ScheduleForm';

export function ScheduleInspectionScreen({ route }: ScreenProps<'ScheduleInspection'>) {
  const { siteId = '', inspectionId, type } = route.params ?? {};
  const inspection = useRow(siteId, 'inspections', inspectionId);
  if (inspectionId && !inspection) {
    return <NotOnDevice thing="Inspection" loading={inspection === undefined} />;
  }
  return (
    <ScheduleForm
      siteId={siteId}
      type={INSPECTION_TYPES.find((known) => known === type)}
      inspection={inspection ?? undefined}
    />
  );
}
