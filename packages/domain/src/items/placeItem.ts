import { dequal } from 'dequal';

import { siteWriters } from '../access/permissions';
import { defineCommand } from '../commands/define';
import { Pin } from '../plans/model';
import { Id, Nullable, Shape } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { aboutItem, itemIn } from './itemIn';
import { placeAt } from './place';
import { saveItem } from './saveItem';

function titleOf(from: Pin | null, to: Pin | null, planName = 'the plan'): string {
  if (!to) return 'Pin taken off the plan';
  if (!from) return `Pinned on ${planName}`;
  return from.planId === to.planId ? 'Pin moved' : `Pin moved to ${planName}`;
}

export const placeItem = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, pin: Nullable(Pin) }),
  allow: siteWriters,
  ...aboutItem('Pin placed'),
  reads: ({ pin }) => (pin ? [CENSUS, ['plans', pin.planId]] : [CENSUS]),
  apply(docs, { itemId, pin }, { stamp }) {
    const item = itemIn(docs, itemId);
    const place = pin ? placeAt(docs, pin) : { pin };
    if (dequal(item.pin, pin)) return;
    const action = 'item.place';
    if (stamp.at < (item.placedAt ?? 0)) {
      const title = 'Pin move overtaken by a later one';
      return saveItem(docs, item, { action, title, detail: { pin } });
    }
    const title = titleOf(item.pin, pin, pin ? docs.get('plans', pin.planId)?.name : undefined);
    saveItem(docs, { ...item, ...place, placedAt: stamp.at }, { action, title });
  },
});
