import { detailOf } from '@emberseal/domain/history/facts';
import type { HistoryEvent } from '@emberseal/domain/history/model';

import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/palette';

type Look = Readonly<{ icon: IconName; tone: Tone }>;

/** By an event's action or, for a change of stage, its direction. */
const LOOKS: Record<string, Look> = {
  approve: { icon: 'lock-outline', tone: 'good' },
  forward: { icon: 'arrow-right', tone: 'accent' },
  back: { icon: 'undo', tone: 'waiting' },
  void: { icon: 'cancel', tone: 'neutral' },
  'record.create': { icon: 'map-marker-plus-outline', tone: 'accent' },
  'record.import': { icon: 'tray-arrow-down', tone: 'neutral' },
  'record.submit': { icon: 'send-outline', tone: 'accent' },
  'record.followUp': { icon: 'wrench-outline', tone: 'accent' },
  'record.changeForm': { icon: 'form-select', tone: 'neutral' },
  'record.agree': { icon: 'check-all', tone: 'neutral' },
  'record.delete': { icon: 'delete-outline', tone: 'neutral' },
  'record.restore': { icon: 'restore', tone: 'accent' },
  'item.found': { icon: 'map-marker-alert-outline', tone: 'bad' },
  'item.place': { icon: 'map-marker-outline', tone: 'accent' },
  'item.label': { icon: 'qrcode', tone: 'accent' },
  'item.remove': { icon: 'minus-circle-outline', tone: 'neutral' },
  'item.reinstate': { icon: 'restore', tone: 'accent' },
  'result.pass': { icon: 'check-bold', tone: 'good' },
  'result.fail': { icon: 'close-thick', tone: 'bad' },
  'result.not_accessible': { icon: 'eye-off-outline', tone: 'neutral' },
  'result.undo': { icon: 'undo', tone: 'neutral' },
  'issue.raise': { icon: 'alert-circle-outline', tone: 'bad' },
  'issue.stillPresent': { icon: 'alert-circle-outline', tone: 'bad' },
  'issue.reopen': { icon: 'alert-circle-outline', tone: 'bad' },
  'issue.start': { icon: 'progress-wrench', tone: 'waiting' },
  'issue.evidence': { icon: 'camera-outline', tone: 'accent' },
  'issue.ready': { icon: 'clock-check-outline', tone: 'waiting' },
  'issue.close': { icon: 'check-circle-outline', tone: 'good' },
};

const EDITED: Look = { icon: 'pencil-outline', tone: 'neutral' };

export const eventLook = (event: HistoryEvent) =>
  LOOKS[detailOf(event).direction ?? event.action] ?? EDITED;
