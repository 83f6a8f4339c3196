import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import type { Direction } from '@emberseal/domain/workflows/stages';

import { useTransitions } from '../../application/items/stages';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useTakeStep } from './useTakeStep';

/** The step that is taken most often comes last, under the thumb. */
const LOOKS = [
  { direction: 'void', variant: 'danger', icon: 'cancel' },
  { direction: 'back', variant: 'outlined', icon: 'undo' },
  { direction: 'forward', variant: 'filled', icon: 'arrow-right' },
  { direction: 'approve', variant: 'filled', icon: 'check' },
] as const;

type Props = Readonly<{ siteId: string; item: Item; record: ItemRecord }>;

/** Making a record void is rare and final, so it is in the item's menu unless it is all there is. */
const isEveryday = ({ direction }: { direction: Direction }) => direction !== 'void';

export function TransitionButtons({ siteId, item, record }: Props) {
  const all = useTransitions(siteId, record);
  const take = useTakeStep(siteId, item, record);
  const steps = all.some(isEveryday) ? all.filter(isEveryday) : all;
  if (steps.length === 0) return null;
  return (
    <ButtonRow>
      {LOOKS.flatMap(({ direction, ...look }) =>
        steps
          .filter((step) => step.direction === direction)
          .map((step) => (
            <Button key={step.to} {...look} label={step.label} onPress={() => take(step)} />
          )),
      )}
    </ButtonRow>
  );
}
