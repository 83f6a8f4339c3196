import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { COLLECTION_NAMES, COLLECTIONS } from '@emberseal/domain/commands/collections';

import { fieldOverrides } from '../../firestore.indexes.json';
import { inRoot } from '../../scripts/root';

// The emulator runs any query, but a live project refuses one that has no index.

const downloaded = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].readers.length);
const ASCENDING = { order: 'ASCENDING', queryScope: 'COLLECTION' };
const CONTAINS = { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' };

/** Each query uses one field. One that uses two needs a composite index, and a test for that. */
const QUERIES = [
  { file: 'FirebaseServer.ts', field: 'seq', collections: downloaded, index: ASCENDING },
  { file: 'watchHeads.ts', field: 'teamIds', collections: ['scopes'], index: CONTAINS },
  { file: 'checkIn.ts', field: 'teamIds', collections: ['scopes'], index: CONTAINS },
  { file: 'receipts.ts', field: 'commandIds', collections: ['receipts'], index: CONTAINS },
];

function queriedFieldsIn(folder: string): string[] {
  const files = readdirSync(inRoot(folder), { recursive: true, encoding: 'utf8' });
  return files
    .filter((file) => file.endsWith('.ts') && !file.includes('__tests__'))
    .flatMap((file) => {
      const source = readFileSync(inRoot(folder, file), 'utf8');
      const uses = source.matchAll(/\b(?:where|orderBy)\(\s*'(\w+)'|field: '(\w+)',\s+anyOf/g);
      return [...uses].map(
        ([, direct, filtered]) => `${path.basename(file)} ${direct ?? filtered}`,
      );
    });
}

test('every filter and ordering in the app and the functions is listed here', () => {
  const found = ['apps/mobile/src/sync', 'apps/functions/src'].flatMap(queriedFieldsIn);
  expect(found.sort()).toEqual(QUERIES.map(({ file, field }) => `${file} ${field}`).sort());
});

test.each(QUERIES)(
  'the query on $field in $file has its index',
  ({ field, collections, index }) => {
    for (const collectionGroup of collections) {
      expect(fieldOverrides).toContainEqual({
        collectionGroup,
        fieldPath: field,
        indexes: [index],
      });
    }
  },
);

test('no other field of a row is indexed, so a write pays for one index entry', () => {
  for (const collectionGroup of COLLECTION_NAMES) {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: '*', indexes: [] });
  }
});
