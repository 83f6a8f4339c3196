import { useMemo } from 'react';

import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES, STATUSES, statusOf } from '@emberseal/domain/items/status';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { figure } from '@emberseal/domain/text/counting';

import { Badge } from '../../components/Badge';
import { STATUS_LOOKS } from '../../components/items/statusLook';
import { Row } from '../../components/Row';

/** Shows, before a pack goes to the client, whether any work in it is unapproved or defective. */
export function StatusCounts({ items }: Readonly<{ items: readonly Item[] }>) {
  const byStatus = useMemo(
    () => groupBy(items, (item) => !item.deleted && statusOf(item)),
    [items],
  );
  return (
    <Row wrap>
      {STATUSES.map((status) => {
        const count = byStatus.get(status)?.length;
        const { tone, glyph } = STATUS_LOOKS[status];
        if (!count) return null;
        const label = `${figure(count)} ${STATUS_NAMES[status].toLowerCase()}`;
        return <Badge key={status} {...{ label, tone }} icon={glyph} />;
      })}
    </Row>
  );
}
