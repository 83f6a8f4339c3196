import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';
import { counted, figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconDisc } from '../../../components/IconDisc';
import { RecordThumbnail } from '../../../components/items/RecordThumbnail';
import { StatusBadge } from '../../../components/items/StatusBadge';
import { itemLine } from '../../../components/items/digestLine';
import { Bar } from './Bar';
import type { Aim } from './usePinning';
import type { PlacingQueue } from './usePlacingQueue';
import type { Viewer } from './usePlanViewer';

type Props = Readonly<{ viewer: Viewer }>;

const photoOf = (siteId: string, { current }: Item) => (
  <RecordThumbnail siteId={siteId} digest={current} />
);

export function PlanBar({ viewer }: Props) {
  const { siteId, pinning, selection } = viewer;
  const { allowed, moving, queue, aim } = pinning;
  if (allowed && moving) {
    return (
      <Bar
        title={`Tap where ${moving.number} is`}
        message="On another level? Switch plans first."
        leading={photoOf(siteId, moving)}
      >
        <Button variant="outlined" label="Cancel" onPress={pinning.stop} />
      </Bar>
    );
  }
  if (allowed && queue) return <QueueBar viewer={viewer} queue={queue} />;
  if (allowed && aim) return <AimBar aim={aim} onCancel={pinning.stop} />;
  if (selection.inBar) return <ItemBar viewer={viewer} item={selection.inBar} />;
  return (
    <Bar
      title="Press and hold to add a pin"
      message={
        viewer.items?.length === 0 ? 'Zoom in first to be exact.' : 'Tap a pin to open its record.'
      }
      leading={<IconDisc icon="gesture-tap-hold" tone="neutral" />}
    >
      <Button
        variant="outlined"
        icon="alert-circle-outline"
        label="Pin a defect"
        onPress={() => pinning.takeAim({ at: 'defect' })}
      />
      <Button
        icon="map-marker-plus-outline"
        label="Add pin"
        onPress={() => pinning.takeAim({ at: 'record' })}
      />
    </Bar>
  );
}

function AimBar({ aim, onCancel }: Readonly<{ aim: Aim; onCancel: () => void }>) {
  const sameAs = aim.at === 'record' && aim.sameAs;
  const record = sameAs ? 'next one' : 'item';
  return (
    <Bar
      title={`Tap where the ${aim.at === 'defect' ? 'defect' : record} is`}
      message={
        sameAs ? `It starts with answers from ${sameAs.number}.` : 'Zoom in first to be exact.'
      }
      leading={<IconDisc icon="gesture-tap" />}
    >
      <Button variant="outlined" label="Cancel" onPress={onCancel} />
    </Bar>
  );
}

function ItemBar({ viewer: { siteId, pinning, selection }, item }: Props & { item: Item }) {
  const repeatable = selection.justSaved && item.current;
  return (
    <Bar
      title={item.number}
      message={selection.justSaved ? 'Just saved' : itemLine(item)}
      leading={photoOf(siteId, item)}
      trailing={<StatusBadge status={statusOf(item)} />}
    >
      {pinning.allowed && repeatable && (
        <Button
          variant="outlined"
          icon="content-copy"
          label="Same as last"
          onPress={() => pinning.takeAim({ at: 'record', sameAs: item })}
        />
      )}
      {pinning.allowed && !repeatable && (
        <Button
          variant="outlined"
          icon="cursor-move"
          label="Move pin"
          onPress={() => pinning.move(item.id)}
        />
      )}
      <Button
        label={!item.current && item.openIssueIds.length ? 'Open issue' : 'Open record'}
        onPress={() => selection.open(item.id)}
      />
    </Bar>
  );
}

function QueueBar({ viewer: { siteId, pinning }, queue }: Props & { queue: PlacingQueue }) {
  const { next, last, left, others } = queue;
  const wording = next
    ? {
        title: `Tap where ${next.number} is`,
        message: dotted(`${figure(left)} left`, next.level, itemLine(next)),
        leading: photoOf(siteId, next),
      }
    : {
        title: others ? 'No more for this plan' : 'Every item has a pin',
        message: others
          ? `${counted(others, 'item')} skipped or on other levels. Switch plans to carry on.`
          : 'There is nothing left to place.',
        leading: <IconDisc icon="check" tone="good" />,
      };
  return (
    <Bar
      {...wording}
      trailing={
        last && <IconButton icon="undo" label={`Undo ${last.number}`} onPress={queue.undo} />
      }
    >
      {next && <Button variant="outlined" label="Skip" onPress={queue.skip} />}
      <Button label="Done" onPress={pinning.stop} />
    </Bar>
  );
}
