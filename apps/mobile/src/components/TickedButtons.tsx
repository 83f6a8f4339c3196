import { Button, type Action } from './Button';
import { ButtonRow } from './ButtonRow';
import type { Ticks } from './useTicks';

type Props = Readonly<{
  ticks: Ticks;
  /** Every row that can be ticked now. */
  ids: readonly string[];
  /** Offered once any of them is. */
  action: Action;
}>;

export function TickedButtons({ ticks: { ticked, tick, stop }, ids, action }: Props) {
  const isTicked = (id: string) => ticked?.has(id);
  return (
    <ButtonRow>
      {ids.every(isTicked) ? (
        <Button variant="outlined" label="Cancel" onPress={stop} />
      ) : (
        <Button variant="outlined" label="Select all" onPress={() => tick(ids)} />
      )}
      {ids.some(isTicked) && <Button {...action} />}
    </ButtonRow>
  );
}
