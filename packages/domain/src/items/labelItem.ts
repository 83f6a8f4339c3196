import { siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { Id, Name, Nullable, Shape } from '../schema/primitives';
import { claimLabel, releaseLabel } from './claims';
import { aboutItem, itemIn } from './itemIn';
import { codeRow, labelInUse } from './labels';
import { saveItem } from './saveItem';

/** Binds a sticker's code to an item, in place of any that it had. Null only unbinds. */
export const labelItem = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, labelCode: Nullable(Name) }),
  allow: siteWriters,
  ...aboutItem('Label changed'),
  reads: ({ labelCode }) => (labelCode ? [codeRow(labelCode)] : []),
  apply(docs, { itemId, ...typed }) {
    const item = itemIn(docs, itemId);
    const labelCode = typed.labelCode?.trim() ?? null;
    if (labelCode === item.labelCode) return;
    releaseLabel(docs, item);
    const holder = labelCode && claimLabel(docs, labelCode, itemId);
    if (holder) refuse(labelInUse(holder));
    const title = labelCode ? 'Label bound' : 'Label unbound';
    saveItem(docs, { ...item, labelCode }, { action: 'item.label', title });
  },
});
