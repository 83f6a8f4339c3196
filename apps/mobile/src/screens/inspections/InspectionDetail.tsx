import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/inspections/NotOnDevice';
import { BeforeStart } from './BeforeStart';
import { Summary } from './summary/Summary';

type Props = Readonly<{ siteId: string; inspectionId: string; onClose?: () => void }>;

export function InspectionDetail({ inspectionId, ...frame }: Props) {
  const inspection = useRow(frame.siteId, 'inspections', inspectionId);
  if (!inspection) return <NotOnDevice thing="Inspection" loading={inspection === undefined} />;
  if (inspection.startedAt === null) return <BeforeStart {...frame} inspection={inspection} />;
  return <Summary {...frame} inspection={inspection} />;
}
