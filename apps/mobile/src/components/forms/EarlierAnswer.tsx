import { answerText } from '@emberseal/domain/forms/answers';
import type { Field, Value } from '@emberseal/domain/forms/model';
import { attachmentsOf } from '@emberseal/domain/forms/values';

import { AttachmentsField } from '../media/AttachmentsField';
import { Text } from '../Text';
import { useSurroundings } from './controls';

type Props = Readonly<{ field: Field; value: Value }>;

/** For comparison only: an old photo never stands as proof of new work. */
export function EarlierAnswer({ field, value }: Props) {
  const { scope } = useSurroundings();
  return (
    <>
      <Text variant="small" tone="muted">
        Last time: {answerText(field, value)}
      </Text>
      {field.type === 'photo' && (
        <AttachmentsField
          scope={scope}
          kind="photo"
          label={`Last time’s ${field.label}`}
          value={attachmentsOf(value)}
        />
      )}
    </>
  );
}
