import { dequal } from 'dequal';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { headOf, inFilterGroups, LAYOUT, type HeadDocument } from '@emberseal/domain/sync/layout';

import type { Unsubscribe } from '../../db/Observable';
import { headTracker } from '../headTracker';
import type { Watcher } from '../Server';
import type { Faults } from './Faults';

interface Watch {
  firestore: Firestore;
  access: Access;
  watcher: Watcher;
  faults: Faults;
}

/** Without this, no event says that the server has confirmed what the cache showed. */
const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed. Falling back to the cache is a lost connection. */
function confirmed<S extends DocumentSnapshot | QuerySnapshot>(
  { watcher, faults }: Watch,
  listener: string,
  take: (snapshot: S) => void,
) {
  let connected = false;
  return {
    next(snapshot: S) {
      const wasConnected = connected;
      connected = !snapshot.metadata.fromCache;
      if (connected) {
        faults.answered(listener);
        take(snapshot);
      } else if (wasConnected) watcher.onDoubt();
    },
    error(error: Error) {
      faults.failed(listener, error);
      watcher.onDoubt();
    },
  };
}

function watchReachable(watch: Watch): Unsubscribe[] {
  const { firestore, access, watcher } = watch;
  const heads = collection(firestore, LAYOUT.heads(access.orgId));
  const ofTeams = (ids: string[]) => query(heads, where('teamIds', 'array-contains-any', ids));
  const queries = access.role === 'admin' ? [heads] : inFilterGroups(access.teamIds).map(ofTeams);
  const track = headTracker(watcher, queries.length + 1);
  const headIn = (document: DocumentSnapshot) => headOf(document.data() as HeadDocument);
  const shared = confirmed(watch, SHARED, (head: DocumentSnapshot) =>
    track(queries.length, [headIn(head)]),
  );
  return [
    onSnapshot(doc(heads, SHARED), WITH_METADATA, shared),
    ...queries.map((sites, index) => {
      const observer = confirmed(watch, `sites ${index}`, ({ docs }: QuerySnapshot) =>
        track(index, docs.map(headIn)),
      );
      return onSnapshot(sites, WITH_METADATA, observer);
    }),
  ];
}

/** Listens to the heads that a user reaches, and to the access that decides which those are. */
export function watchHeads(watch: Watch): Unsubscribe {
  const { firestore, access, watcher } = watch;
  const observer = confirmed(watch, LAYOUT.access, (current: DocumentSnapshot) => {
    if (!dequal(current.data(), access)) watcher.onDoubt();
  });
  void enableNetwork(firestore);
  const stops = [
    onSnapshot(doc(firestore, LAYOUT.access, access.id), WITH_METADATA, observer),
    ...watchReachable(watch),
  ];
  return () => {
    // With no listeners the SDK would still keep its stream, and go on testing a dead network.
    void disableNetwork(firestore);
    for (const stop of stops) stop();
  };
}
