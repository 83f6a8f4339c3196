import type { Line } from '@emberseal/domain/forms/design/outline';
import { FIELD_TYPE_NAMES } from '@emberseal/domain/forms/design/settings';
import type { Field, Section } from '@emberseal/domain/forms/model';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import type { IconName } from '../../../components/Icon';
import { FIELD_LOOKS } from '../fieldLooks';

export type LineWords = Readonly<{ title: string; detail?: string; icon?: IconName }>;

export const UNTITLED_FIELD = 'Untitled field';

export const partName = (part: Field | Section) =>
  'title' in part ? part.title.trim() || 'Untitled section' : part.label.trim() || UNTITLED_FIELD;

export function lineWords({ field, group, section }: Line): LineWords {
  if (!field)
    return { title: partName(group ?? section), detail: counted(section.fields.length, 'field') };
  const { type, required, showIf } = field;

  return {
    title: partName(field),
    detail: dotted(FIELD_TYPE_NAMES[type], required && 'Required', showIf && 'Conditional'),
    icon: FIELD_LOOKS[type].icon,
  };
}
