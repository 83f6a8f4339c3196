import { MOST_PHOTOS } from '@emberseal/domain/issues/model';
import type { Attachment } from '@emberseal/domain/media/model';

import { Field } from '../Field';
import { AttachmentsField } from '../media/AttachmentsField';

type Props = Readonly<{
  siteId: string;
  label: string;
  slot: string;
  value: Attachment[];
  onChange: (photos: Attachment[]) => void;
}>;

export function PhotosField({ siteId, label, slot, value, onChange }: Props) {
  return (
    <Field label={label}>
      <AttachmentsField
        scope={siteId}
        kind="photo"
        label={label}
        slot={slot}
        max={MOST_PHOTOS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
