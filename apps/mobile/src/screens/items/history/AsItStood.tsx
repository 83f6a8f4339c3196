import { dateText } from '@emberseal/domain/calendar/dates';
import { currentIn } from '@emberseal/domain/history/asAt';
import type { TimelineEntry } from '@emberseal/domain/history/timeline';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ItemStateCard } from './ItemStateCard';

type Props = Readonly<{
  siteId: string;
  asAt: string;
  latest: TimelineEntry | undefined;
  onOpen?: (entry: TimelineEntry) => void;
}>;

export function AsItStood({ siteId, asAt, latest, onOpen }: Props) {
  if (!latest) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        tone="neutral"
        title="Not on record yet"
        message={`Nothing about this item had reached the server by ${dateText(asAt)}.`}
      />
    );
  }
  if (!latest.state) return null;
  return (
    <ItemStateCard
      siteId={siteId}
      title={`On ${dateText(asAt)}`}
      state={latest.state}
      record={currentIn(latest.state)}
    >
      {onOpen && (
        <Button variant="outlined" label="Open it as it stood" onPress={() => onOpen(latest)} />
      )}
    </ItemStateCard>
  );
}
