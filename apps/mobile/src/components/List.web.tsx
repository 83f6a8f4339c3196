import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

import { useListLayout, type ListProps } from './useListLayout';

/** In a browser flash-list mounts every row once its screen is covered, so this is a FlatList. */
export function List<Item>({ ref, ...props }: ListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) =>
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
  }));
  return (
    <FlatList
      ref={list}
      {...useListLayout(props)}
      tabIndex={0}
      initialNumToRender={12}
      windowSize={5}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
    />
  );
}
