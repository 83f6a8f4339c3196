import type { FieldType } from '@emberseal/domain/forms/model';

import type { IconName } from '../../components/Icon';

export const FIELD_LOOKS: Record<FieldType, Readonly<{ icon: IconName; description: string }>> = {
  text: { icon: 'format-text', description: 'Typed words, such as a room or a note' },
  number: { icon: 'numeric', description: 'A size or a count, with its unit' },
  select: { icon: 'radiobox-marked', description: 'One answer from a list' },
  multiSelect: { icon: 'checkbox-marked-outline', description: 'Several answers from a list' },
  yesNo: { icon: 'toggle-switch-outline', description: 'A question with two answers' },
  date: { icon: 'calendar-outline', description: 'A day from the calendar' },
  signature: { icon: 'draw', description: 'Kept with the signer’s name and the time' },
  photo: { icon: 'camera-outline', description: 'Pictures that can be marked up' },
  video: { icon: 'video-outline', description: 'Up to 5 minutes, with sound' },
  document: { icon: 'file-document-outline', description: 'A PDF or an image' },
  system: { icon: 'book-check-outline', description: 'From your library, with scope warnings' },
  group: { icon: 'repeat', description: 'Fields asked once for each service, leaf or finding' },
};
