import { createContext, use, useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { space, type Space } from '../theme/scale';
import { useGutter } from '../theme/useIsWide';
import { Divider } from './Divider';

export type ListHandle = Readonly<{ scrollToIndex: (index: number) => void }>;

export type ListProps<Item> = Readonly<{
  data: readonly Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  keyExtractor: (item: Item, index: number) => string;
  /** Rows of one type are recycled for each other on phones. */
  getItemType?: (item: Item) => string;
  extraData?: unknown;
  /** The search, filters and order that `data` answers. A change takes the list to its top. */
  criteria?: unknown;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  /** What lies between rows: a line, or space between cards. */
  separator?: 'line' | Space;
  /** How many rows fill a screen, where they are tall. */
  screenful?: number;
  onEndReached?: () => void;
  ref?: Ref<ListHandle>;
}>;

/** The room that a screen asks its list to leave at the foot. */
export const FootClearance = createContext(0);

/** The props that the phone's list and the browser's list share. */
export function useListLayout<Item>({ separator, ...props }: ListProps<Item>) {
  const gutter = useGutter();
  const clearance = use(FootClearance);
  const Separator = useMemo(() => {
    if (separator === undefined) return undefined;
    if (separator === 'line') return Divider;
    return function Gap() {
      return <View style={{ height: space[separator] }} />;
    };
  }, [separator]);
  return {
    data: props.data,
    renderItem: props.renderItem,
    keyExtractor: props.keyExtractor,
    extraData: props.extraData,
    onEndReached: props.onEndReached,
    ListHeaderComponent: props.header,
    ListFooterComponent: props.footer,
    ListEmptyComponent: props.empty,
    ItemSeparatorComponent: Separator,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      // An empty state sits in the middle, as it does outside a list.
      flexGrow: props.data.length === 0 ? 1 : 0,
      paddingHorizontal: gutter,
      paddingBottom: gutter + clearance,
    },
  } as const;
}
