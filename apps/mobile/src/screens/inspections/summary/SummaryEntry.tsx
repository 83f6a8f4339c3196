import { dotted } from '@emberseal/domain/text/dotted';
import { StyleSheet } from 'react-native';

import { dateText, dateTimeText } from '@emberseal/domain/calendar/dates';
import { countsText, coverageText, totalsOf } from '@emberseal/domain/inspections/wording';

import { Badge } from '../../../components/Badge';
import { ResultBadge } from '../../../components/inspections/ResultBadge';
import { ResultsBar } from '../../../components/inspections/ResultsBar';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { space } from '../../../theme/scale';
import type { SummaryRow } from './summaryRows';

type Props = Readonly<{ siteId: string; inspectionId: string; row: SummaryRow }>;

export function SummaryEntry({ siteId, inspectionId, row }: Props) {
  const go = useGo();
  switch (row.kind) {
    case 'heading':
      return <SectionHeading title={row.title} />;
    case 'floor': {
      const { name, counts } = row.floor;
      return (
        <Stack gap="small" style={styles.floor}>
          <Row wrap justify="space-between" align="baseline">
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Text variant="small" tone="muted" tabular>
              {coverageText(totalsOf(counts))}
            </Text>
          </Row>
          <ResultsBar counts={counts} caption={countsText(counts)} />
        </Stack>
      );
    }
    case 'line': {
      const { item, floor, result } = row.line;
      const { verdict = 'pending', reason, note } = result.values;
      return (
        <ListRow
          title={item.number}
          subtitle={dotted(floor, item.current?.location, reason, note)}
          trailing={<ResultBadge result={verdict} />}
          onPress={() => go.to('Inspection', { siteId, inspectionId, itemId: item.id })}
        />
      );
    }
    case 'addendum': {
      const { item, verdict, reason, by, at, arrivedAt } = row.addendum;
      const received = arrivedAt === null ? 'not synced yet' : `received ${dateText(arrivedAt)}`;
      return (
        <ListRow
          title={item.number}
          subtitle={dotted(reason, by.name, dateTimeText(at), received)}
          trailing={
            verdict ? <ResultBadge result={verdict} /> : <Badge icon="undo" label="Undone" />
          }
          onPress={() => go.to('History', { siteId, itemId: item.id })}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  floor: { paddingVertical: space.small },
  name: { maxWidth: '100%' },
});
