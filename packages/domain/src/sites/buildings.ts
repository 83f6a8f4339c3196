import { Type } from '@sinclair/typebox';

import { siteManagers } from '../access/permissions';
import { aboutRow } from '../commands/aboutRow';
import { defineCommand, refuse, type RowReader } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { ascending } from '../lists/sortedBy';
import { Id, Name, Nullable, Shape } from '../schema/primitives';
import { censusOf, holdsNothing } from './census';
import { CENSUS, type Building } from './model';
import { aboutSite } from './siteIn';

export const MOST_FLOORS = 200;

export const BuildingDetails = Shape({
  name: Name,
  floors: Nullable(Type.Integer({ minimum: 1, maximum: MOST_FLOORS })),
});

/** Buildings or plans as people see them. Two devices can give the same place; the id settles it. */
export function inOrder<Row extends Pick<Building, 'id' | 'order' | 'removed'>>(
  rows: readonly Row[],
): Row[] {
  return rows
    .filter((row) => !row.removed)
    .sort((a, b) => a.order - b.order || ascending(a.id, b.id));
}

function buildingIn(docs: RowReader, buildingId: string): Building {
  return docs.get('buildings', buildingId) ?? refuse('That building is not on this site.');
}

const aboutBuilding = aboutRow('buildings', 'buildingId', (docs, id) => buildingIn(docs, id).name);

export const addBuilding = defineCommand({
  scope: 'site',
  schema: Shape({
    buildingId: Id,
    ...BuildingDetails.properties,
    order: Type.Integer({ minimum: 0 }),
  }),
  allow: siteManagers,
  ...aboutBuilding('New building'),
  creates: ({ buildingId }) => [['buildings', buildingId]],
  apply(docs, { buildingId, floors, order, ...typed }, { scope }) {
    if (docs.get('buildings', buildingId)) refuse('This building already exists.');
    const name = typed.name.trim();
    docs.put('buildings', { id: buildingId, name, floors, order, removed: false });
    docs.log(['sites', scope], { action: 'building.add', title: `${name} added` });
  },
});

export const editBuilding = defineCommand({
  scope: 'site',
  schema: Shape({ buildingId: Id, ...BuildingDetails.properties }),
  allow: siteManagers,
  ...aboutBuilding('Building edited'),
  apply(docs, { buildingId, name, floors }, { scope }) {
    const building = buildingIn(docs, buildingId);
    const details = { name: name.trim(), floors };
    const changes = changesBetween(building, details);
    if (changes.length === 0) return;
    docs.put('buildings', { ...building, ...details });
    docs.log(['sites', scope], {
      action: 'building.edit',
      title: `${building.name} edited`,
      changes,
    });
  },
});

export const orderBuildings = defineCommand({
  scope: 'site',
  schema: Shape({ buildingIds: Type.Array(Id, { maxItems: 400, uniqueItems: true }) }),
  allow: siteManagers,
  ...aboutSite('Buildings put in order'),
  reads: ({ buildingIds }) => buildingIds.map((id) => ['buildings', id]),
  apply(docs, { buildingIds }) {
    buildingIds.forEach((id, order) => {
      const building = buildingIn(docs, id);
      if (building.order !== order) docs.put('buildings', { ...building, order });
    });
  },
});

export const removeBuilding = defineCommand({
  scope: 'site',
  schema: Shape({ buildingId: Id }),
  allow: siteManagers,
  ...aboutBuilding('Building removed'),
  reads: () => [CENSUS],
  apply(docs, { buildingId }, { scope }) {
    const building = buildingIn(docs, buildingId);
    if (building.removed) return;
    if (!holdsNothing(censusOf(docs), buildingId)) {
      refuse(`${building.name} still has plans or items, so it cannot be removed.`);
    }
    docs.put('buildings', { ...building, removed: true });
    docs.log(['sites', scope], { action: 'building.remove', title: `${building.name} removed` });
  },
});
