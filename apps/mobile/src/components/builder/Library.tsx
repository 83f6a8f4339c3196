import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/scale';
import { CardGrid } from '../CardGrid';
import { Loading } from '../Loading';
import { Screen } from '../Screen';

type Props<Entry> = Omit<ComponentProps<typeof Screen>, 'children'> &
  Readonly<{
    entries: readonly Entry[] | undefined;
    card: (entry: Entry) => ReactNode;
    empty: ReactElement;
    children?: ReactNode;
  }>;

/** A screen of `LibraryCard`s. */
export function Library<Entry extends { id: string }>(props: Props<Entry>) {
  const { entries, card, empty, children, ...screen } = props;
  return (
    <Screen {...screen} width="wide" scroll={false}>
      {entries ? (
        <CardGrid
          data={entries}
          keyOf={({ id }) => id}
          header={<View style={styles.top} />}
          empty={empty}
        >
          {card}
        </CardGrid>
      ) : (
        <Loading />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { height: space.medium } });
