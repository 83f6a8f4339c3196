import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { withDefaults } from '@emberseal/domain/forms/filling/carry';
import { rowsOf } from '@emberseal/domain/forms/values';
import { LIMITS } from '@emberseal/domain/limits';

import { space } from '../../theme/scale';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirmRemoval } from '../dialogs';
import { notifyError } from '../notices';
import { Text } from '../Text';
import { useSurroundings } from './controls';
import type { SlotProps } from './FieldSlot';
import { GroupRowView } from './GroupRowView';
import { useScrollToField } from './useScrollToField';

type Props = SlotProps & Readonly<{ errors: ReadonlyMap<string, string> }>;

export function GroupAnswer({
  field,
  value,
  copied,
  earlier,
  errors,
  destination,
  onAnswer,
}: Props) {
  const { key, label, required, help, fields } = field;
  const { newId, today } = useSurroundings().library;
  const { viewRef } = useScrollToField(destination?.path === key ? destination : undefined);
  const blank = useMemo(() => withDefaults(fields ?? [], {}, today()), [fields, today]);
  const [firstId] = useState(newId);
  // A required group offers its first row unasked. It joins the answers once something is typed.
  const stored = rowsOf(value);
  const rows = required && stored.length === 0 ? [{ id: firstId, values: blank }] : stored;
  const error = errors.get(key);

  function add() {
    if (rows.length >= LIMITS.groupRows)
      notifyError(`A repeating group holds up to ${LIMITS.groupRows} rows.`);
    else onAnswer(key, [...rows, { id: newId(), values: blank }]);
  }

  async function remove(rowId: string, title: string) {
    if (!(await confirmRemoval(title, 'Its answers go with it.'))) return;
    onAnswer(
      key,
      rows.filter(({ id }) => id !== rowId),
    );
  }

  return (
    <View ref={viewRef} style={styles.group}>
      {help ? (
        <Text variant="small" tone="muted">
          {help}
        </Text>
      ) : null}
      {error ? <Banner tone="bad" message={`${label}: ${error}`} /> : null}
      {rows.map((row, index) => {
        const title = `${label} ${index + 1}`;
        const same = ({ id }: { id: string }) => id === row.id;
        const before = copied ? rowsOf(earlier).find(same) : rowsOf(earlier)[index];
        return (
          <GroupRowView
            key={row.id}
            {...{ title, row, blank, errors, destination, onAnswer }}
            group={field}
            copied={rowsOf(copied).find(same)?.values}
            earlier={before?.values}
            onRemove={required && rows.length === 1 ? undefined : () => remove(row.id, title)}
          />
        );
      })}
      <Button variant="outlined" icon="plus" label={`Add ${label.toLowerCase()}`} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexBasis: '100%', flexShrink: 1, gap: space.medium },
});
