import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/NotOnDevice';
import { BeforeStart } from './BeforeStart';
import { Summary } from './summary/Summary';

type Props = Readonly<{ siteId: string; inspectionId: string }>;

export function InspectionDetail({ siteId, inspectionId }: Props) {
  const inspection = useRow(siteId, 'inspections', inspectionId);
  if (!inspection) return <NotOnDevice thing="Inspection" loading={inspection === undefined} />;
  if (inspection.startedAt === null) return <BeforeStart siteId={siteId} inspection={inspection} />;
  return <Summary siteId={siteId} inspection={inspection} />;
}
