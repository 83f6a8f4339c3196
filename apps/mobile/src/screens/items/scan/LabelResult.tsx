import { dotted } from '@emberseal/domain/text/dotted';
import { useCallback, useEffect } from 'react';

import type { IndexEntry } from '@emberseal/domain/indexes/registry';
import { counted } from '@emberseal/domain/text/counting';

import { useItemsWithCode } from '../../../application/items/labels';
import { useSiteSummary } from '../../../application/rows';
import { Card } from '../../../components/Card';
import { StatusBadge } from '../../../components/items/StatusBadge';
import { ListRow } from '../../../components/ListRow';
import { Loading } from '../../../components/Loading';
import { useGo } from '../../../navigation/useGo';
import { UnknownLabel } from './UnknownLabel';

type Props = Readonly<{ code: string; typed?: boolean; siteId?: string; inspectionId?: string }>;

/** Opens the one item that a code names, or offers a choice of several, or a use for a blank. */
export function LabelResult({ code, typed, siteId: here, inspectionId }: Props) {
  const go = useGo();
  const found = useItemsWithCode(code, { typed, siteId: here });

  const open = useCallback(
    (siteId: string, itemId: string) => {
      if (inspectionId && siteId === here)
        go.backTo('Inspection', { siteId, inspectionId, itemId });
      else go.replace('Record', { siteId, itemId });
    },
    [go, here, inspectionId],
  );

  const elsewhere = here !== undefined && found?.[0]?.siteId !== here;
  const { id: onlyId, siteId: onlySiteId } = (found?.length === 1 && !elsewhere && found[0]) || {};
  useEffect(() => {
    if (onlyId && onlySiteId) open(onlySiteId, onlyId);
  }, [open, onlyId, onlySiteId]);

  if (!found || onlyId) return <Loading label="Looking for this label" />;
  if (found.length === 0)
    return <UnknownLabel code={code} siteId={here} inspectionId={inspectionId} />;
  const matches = counted(found.length, 'item matches', 'items match');
  return (
    <Card rows title={elsewhere ? `${matches}, but not on this site` : matches}>
      {found.map((entry) => (
        <Match
          key={`${entry.siteId}/${entry.id}`}
          entry={entry}
          onPress={() => open(entry.siteId, entry.id)}
        />
      ))}
    </Card>
  );
}

function Match({ entry, onPress }: Readonly<{ entry: IndexEntry<'items'>; onPress: () => void }>) {
  const summary = useSiteSummary(entry.siteId);
  return (
    <ListRow
      title={entry.number}
      subtitle={dotted(summary?.site.name, entry.location)}
      trailing={<StatusBadge status={entry.status} />}
      onPress={onPress}
    />
  );
}
