import {
  createContext,
  memo,
  use,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList } from 'react-native';

import { useListLayout, type ListProps } from './useListLayout';

type Wanted = Readonly<{ index: number }>;

const Ends = createContext<Pick<ListProps<unknown>, 'header' | 'footer'>>({});
const Header = () => use(Ends).header;
const Footer = () => use(Ends).footer;

/**
 * In a browser flash-list mounts every row once its screen is covered, so this is a FlatList. Its
 * rows follow a moment behind the rest of the screen, drawn in slices. Its ends, which may hold
 * fields, do not.
 */
export function List<Item>(props: ListProps<Item>) {
  const { ref } = props;
  const [wanted, setWanted] = useState<Wanted>();
  useImperativeHandle(ref, () => ({ scrollToIndex: (index) => setWanted({ index }) }));
  return (
    <Ends value={props}>
      <SteadyRows list={useDeferredValue(props)} wanted={useDeferredValue(wanted)} />
    </Ends>
  );
}

/** Scrolling back would first redraw all the rows far down, so a scrolled list is made anew. */
function useFreshStart(criteria: string | undefined) {
  const [{ round, scrolledOn }, set] = useState<{ round: number; scrolledOn?: string }>({
    round: 0,
  });
  if (scrolledOn !== undefined && scrolledOn !== criteria) set({ round: round + 1 });
  const onScroll = () => scrolledOn !== criteria && set({ round, scrolledOn: criteria });
  return { round, onScroll };
}

function Rows<Item>({ list, wanted }: Readonly<{ list: ListProps<Item>; wanted?: Wanted }>) {
  const { screenful = 10 } = list;
  const rows = useRef<FlatList<Item>>(null);
  const { round, onScroll } = useFreshStart(JSON.stringify(list.criteria));
  useEffect(() => {
    if (!wanted || wanted.index >= (rows.current?.props.data?.length ?? 0)) return;
    rows.current?.scrollToIndex({ ...wanted, viewPosition: 0.5, animated: false });
  }, [wanted]);
  return (
    <FlatList
      key={round}
      ref={rows}
      onScroll={onScroll}
      {...useListLayout(list)}
      ListHeaderComponent={list.header && Header}
      ListFooterComponent={list.footer && Footer}
      renderItem={({ item, index }) => <SteadyCell {...{ list, item, index }} />}
      tabIndex={0}
      initialNumToRender={screenful}
      maxToRenderPerBatch={Math.ceil(screenful / 4)}
      updateCellsBatchingPeriod={16}
      windowSize={2}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        rows.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
    />
  );
}

type CellProps<Item> = Readonly<{ list: ListProps<Item>; item: Item; index: number }>;

/** FlatList asks for every row again whenever scrolling adds one. */
function Cell<Item>({ list, item, index }: CellProps<Item>) {
  return list.renderItem({ item, index });
}

// `memo` forgets type parameters.
const SteadyRows = memo(Rows) as typeof Rows;
const SteadyCell = memo(Cell) as typeof Cell;
