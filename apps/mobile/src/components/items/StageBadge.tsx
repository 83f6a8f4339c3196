import { SHARED } from '@emberseal/domain/commands/collections';
import type { RecordFacts } from '@emberseal/domain/history/facts';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { useRow } from '../../application/rows';
import { Badge } from '../Badge';
import { StatusBadge } from './StatusBadge';
import { STATUS_LOOKS } from './statusLook';

const LIKE = { accepted: 'approved', void: 'void', open: 'inProgress' } as const;

/** Where one record stands, as against the status of its item. */
export function StageBadge({ record }: Readonly<{ record: RecordFacts }>) {
  const workflow = useRow(SHARED, 'workflows', record.workflowId);
  if (record.deleted || record.status === 'draft') {
    return <StatusBadge status="draft" deleted={record.deleted} />;
  }
  if (record.status === 'imported') return <Badge label="Imported" icon="tray-arrow-down" />;
  const { tone, glyph } = STATUS_LOOKS[LIKE[record.final ?? 'open']];
  const stage = workflow && stageOf(workflow, record.stage);
  return stage && <Badge label={stage.label} tone={tone} icon={glyph} />;
}
