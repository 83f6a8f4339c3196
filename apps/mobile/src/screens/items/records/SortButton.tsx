import { useState } from 'react';

import type { Order } from '@emberseal/domain/items/listing';

import { afterTap } from '../../../application/afterTap';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { IconButton } from '../../../components/IconButton';
import type { Option } from '../../../components/options';

const ORDERS: Option<Order>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'number', label: 'By number' },
  { value: 'location', label: 'By level and room' },
  { value: 'status', label: 'Defective first' },
];

export function SortButton({
  order,
  onChange,
}: Readonly<{ order: Order; onChange: (order: Order) => void }>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort" label="Sort" onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          title="Sort"
          options={ORDERS}
          selected={[order]}
          onPick={afterTap(onChange)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
