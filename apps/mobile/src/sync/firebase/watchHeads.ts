import { dequal } from 'dequal';
import {
  collection,
  doc,
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { headOf, inFilterGroups, LAYOUT, type HeadDocument } from '@emberseal/domain/sync/layout';

import type { Unsubscribe } from '../../db/Observable';
import type { Watcher } from '../Server';

/** Without this, no event says that the server has confirmed what the cache showed. */
const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed. Falling back to the cache is a lost connection. */
function confirmed<S extends DocumentSnapshot | QuerySnapshot>(
  watcher: Watcher,
  take: (snapshot: S) => void,
) {
  let connected = false;
  return {
    next(snapshot: S) {
      if (!snapshot.metadata.fromCache) take(snapshot);
      else if (connected) watcher.onDoubt();
      connected = !snapshot.metadata.fromCache;
    },
    error: () => watcher.onDoubt(),
  };
}

/** Compares each list of heads with the one before it. */
function headTracker(watcher: Watcher) {
  let known = new Map<string, unknown>();
  return (documents: DocumentSnapshot[]) => {
    const before = known;
    known = new Map(documents.map((document) => [document.id, document.get('seq')]));
    const moved = documents.filter(({ id }) => known.get(id) !== before.get(id));
    if (moved.length) watcher.onHeads(moved.map((head) => headOf(head.data() as HeadDocument)));
    if ([...before.keys()].some((id) => !known.has(id))) watcher.onDoubt();
  };
}

function watchQuery(heads: Query, watcher: Watcher): Unsubscribe {
  const track = headTracker(watcher);
  const observer = confirmed(watcher, ({ docs }: QuerySnapshot) => track(docs));
  return onSnapshot(heads, WITH_METADATA, observer);
}

function watchReachable(firestore: Firestore, access: Access, watcher: Watcher): Unsubscribe[] {
  const heads = collection(firestore, LAYOUT.heads(access.orgId));
  if (access.role === 'admin') return [watchQuery(heads, watcher)];

  const track = headTracker(watcher);
  const observer = confirmed(watcher, (head: DocumentSnapshot) => track([head]));
  return [
    onSnapshot(doc(heads, SHARED), WITH_METADATA, observer),
    ...inFilterGroups(access.teamIds).map((teamIds) =>
      watchQuery(query(heads, where('teamIds', 'array-contains-any', teamIds)), watcher),
    ),
  ];
}

/** Listens to the heads that a user reaches, and to the access that decides which those are. */
export function watchHeads(firestore: Firestore, access: Access, watcher: Watcher): Unsubscribe {
  const observer = confirmed(watcher, (current: DocumentSnapshot) => {
    if (!dequal(current.data(), access)) watcher.onDoubt();
  });
  const stops = [
    onSnapshot(doc(firestore, LAYOUT.access, access.id), WITH_METADATA, observer),
    ...watchReachable(firestore, access, watcher),
  ];
  return () => stops.forEach((stop) => stop());
}
