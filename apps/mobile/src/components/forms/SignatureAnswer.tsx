import { useState } from 'react';

import { answerText } from '@emberseal/domain/forms/answers';
import { signatureOf } from '@emberseal/domain/forms/values';

import { Field } from '../Field';
import { FieldButton } from '../FieldButton';
import { IconButton } from '../IconButton';
import { notify } from '../notices';
import { Row } from '../Row';
import { Text } from '../Text';
import type { ControlProps } from './controls';
import { SignatureImage } from './SignatureImage';
import { SignatureSheet } from './SignatureSheet';

export function SignatureAnswer({ field, value, onChange, frame }: ControlProps) {
  const [signing, setSigning] = useState(false);
  const signature = signatureOf(value);

  function remove() {
    onChange(undefined);
    notify('Signature removed', { undo: () => onChange(signature) });
  }

  return (
    <Field {...frame}>
      {signature ? (
        <>
          <SignatureImage signature={signature} />
          <Row>
            <Text grow variant="small" tone="muted">
              {answerText(field, signature)}
            </Text>
            <IconButton
              icon="trash-can-outline"
              label="Remove signature"
              tone="muted"
              onPress={remove}
            />
          </Row>
        </>
      ) : (
        <FieldButton
          label={field.label}
          text=""
          placeholder="Tap to sign"
          icon="draw"
          error={frame.error}
          onPress={() => setSigning(true)}
        />
      )}
      {signing && (
        <SignatureSheet title={field.label} onSigned={onChange} onClose={() => setSigning(false)} />
      )}
    </Field>
  );
}
