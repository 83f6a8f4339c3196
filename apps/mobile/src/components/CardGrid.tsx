import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { inBatches } from '@emberseal/domain/lists/inBatches';

import { List } from './List';
import { Row } from './Row';
import { Stack } from './Stack';
import { useGradually } from './useGradually';
import type { ListProps } from './useListLayout';

type Props<Item> = Pick<ListProps<Item>, 'data' | 'header' | 'empty'> &
  Readonly<{ keyOf: (item: Item) => string; children: (item: Item) => ReactNode }>;

function useColumns(): number[] {
  const { width } = useWindowDimensions();
  if (width >= 1380) return [0, 1, 2];
  return width >= 720 ? [0, 1] : [0];
}

/** More than fill the tallest screen. */
const LINES_FED = 8;

/** A list draws all the lines that come into view at once, so it is fed wide ones singly at first. */
function useFed<Line>(lines: Line[], wide: boolean): Line[] {
  const [singly] = useState(wide);
  const fed = useGradually(singly ? LINES_FED : 1, 1);
  return singly && fed < LINES_FED ? lines.slice(0, fed) : lines;
}

/** A virtualised list of cards, in as many columns as there is room for. */
export function CardGrid<Item>({ data, keyOf, children, ...list }: Props<Item>) {
  const columns = useColumns();
  const wide = columns.length > 1;
  const lines = useFed(inBatches(data, columns.length), wide);
  return (
    <List
      {...list}
      data={lines}
      keyExtractor={(line) => line.slice(0, 1).map(keyOf).join()}
      separator="medium"
      screenful={wide ? 1 : 4}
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
