import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { useListLayout, type ListProps } from './useListLayout';

export function List<Item>({ ref, ...props }: ListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
  }));
  const criteria = JSON.stringify(props.criteria);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);
  return (
    <FlashList
      ref={list}
      {...useListLayout(props)}
      getItemType={props.getItemType}
      keyboardDismissMode="on-drag"
      // Left on, a change of filter or order would scroll away to follow the old first row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
