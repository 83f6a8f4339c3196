import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { Attachment } from '@emberseal/domain/media/model';

/** Where it wraps, the date and time stay together. */
export const byline = ({ by, at }: Attachment) =>
  `${by.name} · ${dateTimeText(at).replaceAll(' ', '\u00a0')}`;
