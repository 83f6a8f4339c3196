import type { Plan } from '@emberseal/domain/plans/model';
import type { Census } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import type { ReactNode } from 'react';

import { ListRow } from '../ListRow';
import { Thumbnail } from '../media/Thumbnail';
import { UnsentBadge } from '../SyncBadge';

const LARGE_DRAWING = 96;

type Props = Readonly<{
  siteId: string;
  plan: Plan;
  census: Census | null;
  onPress: () => unknown;
  selected?: boolean;
  large?: boolean;
  after?: ReactNode;
}>;

export function PlanRow({ siteId, plan, census, large, ...row }: Props) {
  const { id, name, level, drawingIds, thumbnail } = plan;
  const pins = census?.holds[id];
  return (
    <ListRow
      {...row}
      title={name}
      subtitle={dotted(
        level !== name && level,
        pins ? counted(pins, 'pin') : 'No pins yet',
        drawingIds.length > 1 && `Revision ${drawingIds.length}`,
      )}
      leading={
        <Thumbnail
          scope={siteId}
          file={thumbnail}
          label="Drawing"
          size={large ? LARGE_DRAWING : undefined}
        />
      }
      trailing={<UnsentBadge scope={siteId} collection="plans" id={id} />}
      chevron={!row.after}
    />
  );
}
