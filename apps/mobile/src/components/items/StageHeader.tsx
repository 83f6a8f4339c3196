import { useState, type ComponentProps } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord, Move } from '@emberseal/domain/records/model';
import { counted } from '@emberseal/domain/text/counting';

import { useCan } from '../../application/commands';
import { useStillToCome } from '../../application/items/concerns';
import { useGo } from '../../navigation/useGo';
import { Banner } from '../Banner';
import { MenuSheet } from '../Menu';
import { Stack } from '../Stack';
import { StageSteps } from './StageSteps';
import { useFollowUps } from './useFollowUps';
import { useItemCommands } from './useItemCommands';

type Props = Readonly<{ siteId: string; item: Item; record: ItemRecord }>;

/** The stage at the top of a record, with whatever its reader must know before the answers. */
export function StageHeader({ siteId, item, record }: Props) {
  const missing = useStillToCome(siteId, record.missing);
  return (
    <Stack>
      {record.status === 'imported' ? (
        <Locked
          {...{ siteId, item, record }}
          tone="neutral"
          icon="tray-arrow-down"
          title="Imported"
          message="This record came from another register. It changes only by a follow-up."
        />
      ) : (
        <StageSteps workflowId={record.workflowId} stage={record.stage} />
      )}
      <OutOfUseBanner siteId={siteId} item={item} record={record} />
      {record.moved && !record.deleted && (
        <LastMove {...{ siteId, item, record }} move={record.moved} />
      )}
      {missing > 0 && (
        <Banner
          tone="waiting"
          icon="image-off-outline"
          title="Evidence missing"
          message={`It was approved with ${counted(missing, 'file')} still to be uploaded.`}
        />
      )}
    </Stack>
  );
}

function OutOfUseBanner({ siteId, item, record }: Props) {
  const go = useGo();
  const { restore } = useItemCommands(siteId, item);
  const mayRestore = useCan('record.restore', siteId);
  if (record.deleted) {
    return (
      <Banner
        tone="neutral"
        icon="delete-outline"
        message="This record was deleted. Its history is kept."
        action={mayRestore && { label: 'Restore', onPress: () => restore(record.id) }}
      />
    );
  }
  if (item.current && item.current.recordId !== record.id) {
    const open = () => go.push('Record', { siteId, itemId: item.id });
    return (
      <Banner
        tone="neutral"
        icon="history"
        message={`This is not the current record of ${item.number}.`}
        action={{ label: 'Open current', onPress: open }}
      />
    );
  }
  const gone = 'This item was marked as removed, so it is left out of checklists and totals.';
  return item.removed && <Banner tone="neutral" icon="minus-circle-outline" message={gone} />;
}

function LastMove({ move, ...subject }: Props & Readonly<{ move: Move }>) {
  const { direction, by, at, reason, self } = move;
  const who = `by ${by.name} on ${dateText(at)}`;
  const locked = { ...subject, message: `${reason ? `“${reason}” ` : ''}This record is locked.` };
  switch (direction) {
    case 'back':
      return (
        <Banner
          tone="waiting"
          icon="undo"
          title={`Sent back ${who}`}
          message={reason ?? 'No reason was given.'}
        />
      );
    case 'approve':
      return (
        <Locked
          {...locked}
          tone="good"
          icon="lock-outline"
          title={`${self ? 'Self-approved' : 'Approved'} ${who}`}
        />
      );
    case 'void':
      return <Locked {...locked} tone="neutral" icon="cancel" title={`Made void ${who}`} />;
    case 'forward':
      return reason ? <Banner title={`Moved on ${who}`} message={reason} /> : null;
  }
}

/** Says why a record cannot change, and offers the follow-ups that editing it would start. */
function Locked({ siteId, item, record, ...banner }: Props & ComponentProps<typeof Banner>) {
  const followUps = useFollowUps(siteId, item, record);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Banner
        {...banner}
        action={followUps.length > 0 && { label: 'Follow up', onPress: () => setChoosing(true) }}
      />
      <MenuSheet
        title={`Follow up ${item.number}`}
        actions={followUps}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
