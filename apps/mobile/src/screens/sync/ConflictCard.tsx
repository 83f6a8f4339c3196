import { StyleSheet } from 'react-native';

import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { Conflict } from '@emberseal/domain/merge/model';

import { useMe } from '../../application/session';
import type { ListedConflict } from '../../application/sync/conflicts';
import { useConflictChoices } from '../../application/sync/useConflictChoices';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { radius, space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';

const WORDS: Record<Conflict['cause'], { why: string; kept: string; lost: string }> = {
  bothChanged: { why: 'Changed on two devices', kept: 'Kept', lost: 'In history' },
  deleted: {
    why: 'The record had been deleted. The edit is kept on it, and a manager can restore it.',
    kept: 'Before',
    lost: 'The edit',
  },
  importedTwice: {
    why: 'This item was imported twice with different answers. The first import stands.',
    kept: 'Kept',
    lost: 'In history',
  },
  noField: {
    why: 'The record is on another form, which has no place for this answer.',
    kept: 'Kept',
    lost: 'In history',
  },
  renumbered: {
    why: 'Another item on this site has it already. Both are kept: change the label on the wall.',
    kept: 'Now',
    lost: 'Was',
  },
};

export function ConflictCard({ conflict }: Readonly<{ conflict: ListedConflict }>) {
  const go = useGo();
  const { dismiss, restore } = useConflictChoices(conflict);
  const { siteId, itemId, subject, title, kept, lost } = conflict;
  const words = WORDS[conflict.cause];

  function open() {
    if (subject[0] === 'issues') go.to('Issue', { siteId, issueId: subject[1] });
    else if (itemId) go.to('History', { siteId, itemId });
  }

  return (
    <Card gap="small" style={styles.card}>
      <ListRow title={title} subtitle={words.why} onPress={open} />
      <Row align="stretch">
        <SideBox standing heading={words.kept} side={kept} />
        <SideBox heading={words.lost} side={lost} />
      </Row>
      <ButtonRow>
        <Button
          variant="outlined"
          label="Dismiss"
          aria-label={`Dismiss ${title}`}
          onPress={dismiss}
        />
        {restore && (
          <Button
            variant="outlined"
            label="Use this one"
            aria-label={`Use this one: ${lost.text}`}
            onPress={restore}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

type SideProps = Readonly<{ heading: string; side: Conflict['kept']; standing?: boolean }>;

function SideBox({ heading, side, standing }: SideProps) {
  const { colours } = useTheme();
  const me = useMe();
  const look = {
    backgroundColor: colours.field,
    borderColor: standing ? colours.accent : colours.divider,
  };
  return (
    <Stack grow gap="none" role="group" aria-label={heading} style={[styles.side, look]}>
      <Text variant="small" tone={standing ? 'accent' : 'muted'}>
        {heading}
      </Text>
      <Text selectable variant="strong">
        {side.text}
      </Text>
      <Text variant="small" tone="muted">
        {side.by.id === me.id ? 'You' : side.by.name}
      </Text>
      <Text variant="small" tone="muted">
        {dateTimeText(side.at)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.small },
  side: { padding: space.medium, borderRadius: radius.field, borderWidth: 2 },
});
