import { isFileType } from '@emberseal/domain/forms/fields';
import { attachmentsOf, textOf } from '@emberseal/domain/forms/values';

import { DateField } from '../DateField';
import { Field } from '../Field';
import { AttachmentsField } from '../media/AttachmentsField';
import { TextField } from '../TextField';
import { useSurroundings, type ControlProps } from './controls';

export function TextAnswer({ field, value, onChange, frame, inputRef }: ControlProps) {
  return (
    <TextField
      {...frame}
      ref={inputRef}
      multiline={field.multiline}
      value={textOf(value) ?? ''}
      onChangeText={onChange}
    />
  );
}

export function DateAnswer({ value, onChange, frame }: ControlProps) {
  return <DateField {...frame} value={textOf(value)} onChange={onChange} />;
}

export function FilesAnswer({
  field: { type, label },
  path,
  value,
  onChange,
  frame,
  nextPhoto,
}: ControlProps) {
  const { scope, slot, shutters } = useSurroundings();
  if (!isFileType(type)) return null;
  return (
    <Field {...frame}>
      <AttachmentsField
        {...{ scope, label, onChange }}
        kind={type}
        slot={slot && `${slot}/${path}`}
        value={attachmentsOf(value)}
        shutterRef={(shutter) => void shutters.set(path, shutter)}
        next={
          nextPhoto && {
            label: nextPhoto.label,
            shutter: (onBack) => shutters.get(nextPhoto.key)?.(onBack),
          }
        }
      />
    </Field>
  );
}
