import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { List } from '../List';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { PinMark } from './PinMark';
import type { PlanPin } from './planPins';

type Props = Readonly<{
  pins: readonly PlanPin[];
  onChoose: (id: string) => void;
  onClose: () => void;
}>;

const MOST_IN_A_SHORT_SHEET = 8;

export function PinChooser({ pins, onChoose, onClose }: Props) {
  const short = pins.length <= MOST_IN_A_SHORT_SHEET;
  const row = ({ id, number, state, detail, look }: PlanPin) => (
    <ListRow
      key={id}
      title={number}
      subtitle={dotted(state, detail)}
      leading={<PinMark look={look} />}
      onPress={() => {
        onClose();
        onChoose(id);
      }}
    />
  );
  return (
    <Sheet
      title={`${counted(pins.length, 'pin')} here`}
      onClose={onClose}
      scroll={short}
      gap="none"
    >
      {short ? (
        pins.map(row)
      ) : (
        <List data={pins} keyExtractor={({ id }) => id} renderItem={({ item }) => row(item)} />
      )}
    </Sheet>
  );
}
