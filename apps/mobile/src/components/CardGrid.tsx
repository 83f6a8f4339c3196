import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { inBatches } from '@emberseal/domain/lists/inBatches';

import { List } from './List';
import { Row } from './Row';
import { Stack } from './Stack';
import type { ListProps } from './useListLayout';

type Props<Item> = Pick<ListProps<Item>, 'data' | 'header' | 'empty'> &
  Readonly<{ keyOf: (item: Item) => string; children: (item: Item) => ReactNode }>;

function useColumns(): number[] {
  const { width } = useWindowDimensions();
  if (width >= 1380) return [0, 1, 2];
  return width >= 720 ? [0, 1] : [0];
}

/** A virtualised list of cards, in as many columns as there is room for. */
export function CardGrid<Item>({ data, keyOf, children, ...list }: Props<Item>) {
  const columns = useColumns();
  return (
    <List
      {...list}
      data={inBatches(data, columns.length)}
      keyExtractor={(line) => line.slice(0, 1).map(keyOf).join()}
      separator="medium"
      screenful={5 - columns.length}
      renderItem={({ item: line }) => (
        <Row gap="medium" align="stretch">
          {columns.map((column) => {
            const item = line[column];
            return (
              <Stack key={column} grow>
                {item && children(item)}
              </Stack>
            );
          })}
        </Row>
      )}
    />
  );
}
