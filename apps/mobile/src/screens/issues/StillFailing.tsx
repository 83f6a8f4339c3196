import type { Issue } from '@emberseal/domain/issues/model';
import { isStanding } from '@emberseal/domain/items/status';

import { useCan } from '../../application/commands';
import { useRow } from '../../application/rows';
import { Banner } from '../../components/Banner';
import { useGo } from '../../navigation/useGo';

/** Closing an issue changes no record, so a failed check still counts against its item. */
export function StillFailing({ siteId, issue }: Readonly<{ siteId: string; issue: Issue }>) {
  const go = useGo();
  const item = useRow(siteId, 'items', issue.itemId);
  // An open issue offers Record repair already.
  const offered = useCan('record.followUp', siteId) && issue.status === 'closed';
  if (!item?.current?.failing || !isStanding(item)) return null;
  const start = () => go.to('Record', { siteId, itemId: item.id, followUp: 'work' });
  return (
    <Banner
      tone="waiting"
      message="The item’s record has a failing answer, so its pin stays red until a new check or repair is recorded."
      action={offered && { label: 'Record work', onPress: start }}
    />
  );
}
