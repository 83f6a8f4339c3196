import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { Attachment } from '@emberseal/domain/media/model';

export const byline = ({ by, at }: Attachment) => `${by.name} · ${dateTimeText(at)}`;
