import type { Inspection } from '@emberseal/domain/inspections/model';

import { useWalk } from '../../application/inspections/walk';
import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/NotOnDevice';
import type { ScreenProps } from '../../navigation/routes';
import { BeforeStart } from './BeforeStart';
import { Checklist } from './checklist/Checklist';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>) {
  const { siteId, inspectionId } = route.params;
  const inspection = useRow(siteId, 'inspections', inspectionId);
  if (!inspection) return <NotOnDevice thing="Inspection" loading={inspection === undefined} />;
  if (inspection.startedAt === null) return <BeforeStart siteId={siteId} inspection={inspection} />;
  return <Started key={inspectionId} siteId={siteId} inspection={inspection} />;
}

function Started({ siteId, inspection }: Readonly<{ siteId: string; inspection: Inspection }>) {
  const walk = useWalk(siteId, inspection);
  if (!walk) return <NotOnDevice thing="Inspection" loading />;
  return <Checklist siteId={siteId} inspection={inspection} walk={walk} />;
}
