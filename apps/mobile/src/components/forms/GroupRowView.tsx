import { use, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { pathOf, shownFor } from '@emberseal/domain/forms/fields';
import type { Field, GroupRow, Values } from '@emberseal/domain/forms/model';

import { radius, space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useSurroundings, ValuesContext, type OnAnswer } from './controls';
import { FieldGrid } from './FieldGrid';
import { FieldSlot } from './FieldSlot';
import type { Destination } from './useAnswers';

type Props = Readonly<{
  group: Field;
  title: string;
  row: GroupRow;
  blank: Values;
  errors: ReadonlyMap<string, string>;
  copied?: Values;
  earlier?: Values;
  destination?: Destination;
  onAnswer: OnAnswer;
  onRemove?: () => unknown;
}>;

export function GroupRowView(props: Props) {
  const { group, title, row, blank, errors, copied, earlier, destination, onAnswer, onRemove } =
    props;
  const { colours } = useTheme();
  const shown = shownFor(useSurroundings().form, use(ValuesContext), row.values);
  const answer = useCallback<OnAnswer>(
    (path, value) => onAnswer(path, value, blank),
    [onAnswer, blank],
  );
  const pathTo = (field: Field) => pathOf(group.key, row.id, field.key);
  return (
    <Stack
      role="group"
      aria-label={title}
      gap="small"
      style={[styles.row, { backgroundColor: colours.page }]}
    >
      <Row>
        <Text grow variant="strong">
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${title}`}
            tone="muted"
            onPress={onRemove}
          />
        )}
      </Row>
      <FieldGrid
        fields={group.fields?.filter(shown) ?? []}
        values={row.values}
        folding={copied}
        isWanted={(field) => pathTo(field) === destination?.path || errors.has(pathTo(field))}
      >
        {(field) => {
          const path = pathTo(field);
          return (
            <FieldSlot
              key={field.key}
              {...{ field, path }}
              value={row.values[field.key]}
              error={errors.get(path)}
              copied={copied?.[field.key]}
              earlier={earlier?.[field.key]}
              destination={destination?.path === path ? destination : undefined}
              onAnswer={answer}
            />
          );
        }}
      </FieldGrid>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { padding: space.medium, borderRadius: radius.field } });
