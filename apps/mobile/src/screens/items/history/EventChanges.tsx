import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { Line, Loser, TimelineEntry } from '@emberseal/domain/history/timeline';
import { counted } from '@emberseal/domain/text/counting';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoStrip } from '../../../components/items/PhotoStrip';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/scale';

const LINES_AT_FIRST = 3;

type Props = Readonly<{ siteId: string; entry: TimelineEntry }>;

/** An event's photos, its old and new values, and the values that lost to another device's. */
export function EventChanges({ siteId, entry: { lines, photos, losers } }: Props) {
  const [inFull, setInFull] = useState(false);
  const shown = inFull ? lines : lines.slice(0, LINES_AT_FIRST);
  const strip = photos.length > 0 && <PhotoStrip siteId={siteId} photos={photos} />;
  if (lines.length + losers.length === 0) return strip;
  return (
    <Card gap="small" style={styles.card}>
      <Row wrap gap="medium">
        {strip}
        <Stack gap="small" style={styles.words}>
          {shown.map((line, index) => (
            <ChangeLine key={index} {...line} />
          ))}
          {losers.map((loser, index) => (
            <LoserLine key={index} {...loser} />
          ))}
        </Stack>
      </Row>
      {shown.length < lines.length && (
        <Button
          variant="text"
          label={`Show ${counted(lines.length - shown.length, 'more change')}`}
          onPress={() => setInFull(true)}
        />
      )}
    </Card>
  );
}

function ChangeLine({ label, from, to }: Readonly<Line>) {
  return (
    <Stack gap="none">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text>
        {from !== undefined && (
          <>
            <Text tone="muted" style={styles.replaced}>
              {from}
            </Text>
            {' → '}
          </>
        )}
        <Text variant="strong">{to}</Text>
      </Text>
    </Stack>
  );
}

function LoserLine({ label, text, by, at }: Readonly<Loser>) {
  return (
    <Stack gap="none">
      <Text variant="label" tone="waiting">
        {label} · not kept, after a conflict
      </Text>
      <Text>{text}</Text>
      <Text variant="small" tone="muted">
        {by.name} · {dateTimeText(at)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  replaced: { textDecorationLine: 'line-through' },
});
