import { warningName } from '@emberseal/domain/systems/warningName';
import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortDateText } from '@emberseal/domain/calendar/dates';
import { counted } from '@emberseal/domain/text/counting';

import { useConcerns } from '../../application/items/concerns';
import type { Waiting } from '../../application/review/queue';
import { useRow } from '../../application/rows';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { THUMBNAIL_SIZE } from '../../components/items/ItemRow';
import { digestLine } from '../../components/items/digestLine';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsWide } from '../../theme/useIsWide';

type Props = Readonly<{
  entry: Waiting;
  open: boolean;
  ticked: boolean;
  onOpen: (entry: Waiting) => void;
  onTick: (entry: Waiting) => void;
}>;

export const ReviewRow = memo(function ReviewRow({ entry, open, ticked, onOpen, onTick }: Props) {
  const wide = useIsWide();
  // A door check has no before photo, and must not look as if it had lost one.
  const photoOrSpace = (file: Waiting['before'], label: string, always = false) =>
    (file ?? always) ? (
      <Thumbnail scope={entry.siteId} size={THUMBNAIL_SIZE} {...{ file, label }} />
    ) : (
      <View style={styles.space} />
    );
  const badges = <ReviewBadges {...{ entry, wide }} />;
  return (
    <ListRow
      title={entry.number}
      selected={open}
      chevron={false}
      onPress={() => onOpen(entry)}
      before={
        <Checkbox
          bare
          label={`Select ${entry.number}`}
          checked={ticked}
          onChange={() => onTick(entry)}
        />
      }
      leading={
        <Row gap={wide ? 'medium' : 'tiny'}>
          {photoOrSpace(entry.before, 'Before')}
          {photoOrSpace(entry.after, 'After', !entry.before)}
        </Row>
      }
      trailing={wide && badges}
    >
      <Text variant="small" tone="muted" numberOfLines={1}>
        {digestLine(entry)}
      </Text>
      {!wide && <Row wrap>{badges}</Row>}
    </ListRow>
  );
}, dequal);

/** The queue knows only how many there are, so a row with warnings reads its record to name them. */
function Warnings({ entry: { siteId, recordId, warnings: count } }: Pick<Props, 'entry'>) {
  const { warnings } = useConcerns(siteId, useRow(siteId, 'records', recordId) ?? null);
  const [name, another] = new Set(warnings.map(warningName));
  const label = name && !another ? name : counted(count, 'warning');
  return <Badge tone="waiting" icon="alert-outline" label={label} />;
}

function ReviewBadges({ entry, wide }: Pick<Props, 'entry'> & { wide: boolean }) {
  const { warnings, filesToCome, failing, at, step } = entry;
  const clear = warnings + filesToCome === 0 && !failing;
  return (
    <>
      {warnings > 0 && <Warnings entry={entry} />}
      {filesToCome > 0 && (
        <Badge icon="cloud-upload-outline" label={`${counted(filesToCome, 'file')} to come`} />
      )}
      {failing && <Badge tone="bad" icon="exclamation-thick" label="Failing" />}
      {clear &&
        (step.direction === 'approve' ? (
          <Badge tone="good" icon="check-bold" label="Complete" />
        ) : (
          <Badge tone="accent" icon="arrow-right" label={step.label} />
        ))}
      {(clear || wide) && (
        <Text variant="small" tone="muted" tabular>
          {shortDateText(at)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ space: { width: THUMBNAIL_SIZE } });
