import { siteWriters } from '../access/permissions';
import { defineCommand } from '../commands/define';
import { Id, Nullable, Shape, ShortText } from '../schema/primitives';
import { CENSUS } from '../sites/model';
import { dotted } from '../text/dotted';
import { aboutItem, itemIn } from './itemIn';
import { saveItem } from './saveItem';

/** Says where an item with no pin is. If someone has pinned it meanwhile, its plan decides. */
export const locateItem = defineCommand({
  scope: 'site',
  schema: Shape({ itemId: Id, buildingId: Nullable(Id), level: ShortText }),
  allow: siteWriters,
  ...aboutItem('Building and level set'),
  reads: ({ buildingId }) => (buildingId ? [CENSUS, ['buildings', buildingId]] : [CENSUS]),
  apply(docs, { itemId, buildingId, ...typed }) {
    const item = itemIn(docs, itemId);
    const level = typed.level.trim();
    if (item.buildingId === buildingId && item.level === level) return;
    const building = buildingId ? docs.get('buildings', buildingId) : null;
    saveItem(docs, item.pin ? item : { ...item, buildingId, level }, {
      action: 'item.place',
      title: item.pin ? 'Building and level overtaken by a pin' : 'Building and level set',
      note: dotted(building?.name, level) || 'None',
    });
  },
});
