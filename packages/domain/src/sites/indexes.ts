import { defineIndex, defineTally } from '../indexes/define';
import { recordText } from '../search/recordText';

export const BUILDINGS = 'buildings';

export const siteIndexes = {
  planLevels: defineIndex('plans', ({ level }) => ({ level })),
  recordText: defineIndex('records', ({ deleted, itemId, values }) =>
    deleted ? null : { itemId, text: recordText(values) },
  ),
};

export const siteTallies = [
  defineTally('buildings', ({ removed }) => (removed ? [] : [BUILDINGS])),
];
