import { dotted } from '@emberseal/domain/text/dotted';
import type { Preview } from '@emberseal/reports/register/mapping/preview';

import { Card } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';
import { SomeOf } from '../../components/SomeOf';
import { Text } from '../../components/Text';

export function AlreadyHere({ preview: { present, rows } }: Readonly<{ preview: Preview }>) {
  if (present.length === 0) return null;
  return (
    <Card title="Already on this site">
      <Text variant="small" tone="muted">
        These items stay as they are. If the rows are other seals with the same numbers, give them
        their own building or level. To replace an earlier import, undo it first.
      </Text>
      <SomeOf list={present}>
        {({ index, number, present: item }) => (
          <KeyValue
            key={index}
            label={dotted(rows.table.lines[index]?.sheet, `Row ${rows.table.lines[index]?.row}`)}
            value={dotted(number, item?.deleted ? 'Deleted' : item?.current?.location)}
          />
        )}
      </SomeOf>
    </Card>
  );
}
