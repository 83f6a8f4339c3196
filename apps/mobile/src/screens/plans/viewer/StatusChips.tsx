import { STATUS_NAMES } from '@emberseal/domain/items/status';
import { figure } from '@emberseal/domain/text/counting';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { touchTarget } from '../../../theme/scale';
import type { Viewer } from './usePlanViewer';

export function StatusChips({ items, filter }: Readonly<Pick<Viewer, 'items' | 'filter'>>) {
  if (!items?.length) {
    return (
      <Row style={styles.asTallAsChips}>
        <Text variant="small" tone="muted">
          {items ? 'No pins on this plan yet' : 'Loading the pins'}
        </Text>
      </Row>
    );
  }
  return (
    <ChipRow>
      <Chip
        label={`All ${figure(items.length)}`}
        selected={!filter.status}
        onPress={() => filter.setStatus(undefined)}
      />
      {filter.counts.map(({ status, count }) => (
        <Chip
          key={status}
          label={`${STATUS_NAMES[status]} ${figure(count)}`}
          selected={status === filter.status}
          onPress={() => filter.setStatus(status === filter.status ? undefined : status)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ asTallAsChips: { minHeight: touchTarget } });
