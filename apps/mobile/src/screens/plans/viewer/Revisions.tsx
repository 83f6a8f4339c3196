import { dateText } from '@emberseal/domain/calendar/dates';
import { dotted } from '@emberseal/domain/text/dotted';

import { useRow } from '../../../application/rows';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { Sheet } from '../../../components/Sheet';
import type { Viewer } from './usePlanViewer';

type Props = Readonly<{ viewer: Viewer; onClose: () => void }>;

const nameOf = ({ plan }: Viewer, id: string) => `Revision ${plan.drawingIds.indexOf(id) + 1}`;

export function RevisionSheet(props: Props) {
  return (
    <Sheet title="Revisions" onClose={props.onClose} gap="none">
      {[...props.viewer.plan.drawingIds].reverse().map((id) => (
        <RevisionRow key={id} id={id} {...props} />
      ))}
    </Sheet>
  );
}

function RevisionRow({ viewer, id, onClose }: Props & Readonly<{ id: string }>) {
  const { siteId, plan, revision } = viewer;
  const drawing = useRow(siteId, 'drawings', id);
  const inUse = plan.drawingIds.at(-1);
  return (
    <ListRow
      title={nameOf(viewer, id)}
      subtitle={drawing ? dotted(dateText(drawing.at), drawing.by.name, drawing.fileName) : ''}
      leading={<Thumbnail scope={siteId} file={drawing?.layers[0]?.tiles[0]} label="Drawing" />}
      trailing={id === inUse && <Badge tone="accent" label="In use" />}
      selected={id === (revision.id ?? inUse)}
      onPress={() => {
        onClose();
        revision.show(id);
      }}
    />
  );
}

export function EarlierRevision({ viewer }: Pick<Props, 'viewer'>) {
  const drawing = useRow(viewer.siteId, 'drawings', viewer.revision.id);
  if (!drawing) return null;
  return (
    <Banner
      icon="history"
      message={`${nameOf(viewer, drawing.id)}, from ${dateText(drawing.at)}, with today’s pins.`}
      action={{ label: 'Show latest', onPress: () => viewer.revision.show() }}
    />
  );
}
