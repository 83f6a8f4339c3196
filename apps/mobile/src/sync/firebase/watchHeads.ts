import { dequal } from 'dequal';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  endBefore,
  onSnapshot,
  orderBy,
  query,
  startAt,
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

/** The SDK takes in a listener's first answer in one piece, and no tap is heard meanwhile. */
const SITES_A_LISTENER = 20;
/** Firestore advises at most 100 listeners on a device. */
const MOST_RANGES = 40;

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

/** Cuts a query into ranges of ids that leave no gap, so that a new site falls in one too. */
function inRanges(sites: Query, scopes: readonly string[], most: number): Query[] {
  const size = Math.max(SITES_A_LISTENER, Math.ceil(scopes.length / most));
  const cuts = [...scopes].sort().filter((_, place) => place > 0 && place % size === 0);
  if (cuts.length === 0) return [sites];
  return [undefined, ...cuts].map((from, place) => {
    const to = cuts[place];
    const bounds = [...(from ? [startAt(from)] : []), ...(to ? [endBefore(to)] : [])];
    return query(sites, orderBy(documentId()), ...bounds);
  });
}

function watchReachable(watch: Watch): Unsubscribe {
  const { firestore, access, watcher } = watch;
  const heads = collection(firestore, LAYOUT.heads(access.orgId));
  const ofTeams = (ids: string[]) => query(heads, where('teamIds', 'array-contains-any', ids));
  const reach = access.role === 'admin' ? [heads] : inFilterGroups(access.teamIds).map(ofTeams);
  const queries = reach.flatMap((sites) =>
    inRanges(sites, watcher.scopes, MOST_RANGES / reach.length),
  );
  const track = headTracker(watcher, queries.length + 1);
  const headIn = (document: DocumentSnapshot) => headOf(document.data() as HeadDocument);
  const shared = confirmed(watch, SHARED, (head: DocumentSnapshot) =>
    track(queries.length, [headIn(head)]),
  );
  const stopShared = onSnapshot(doc(heads, SHARED), WITH_METADATA, shared);
  const stops: Unsubscribe[] = [];
  /** One after another, since the SDK joins answers that arrive together. */
  function listenTo(index: number) {
    const sites = queries[index];
    if (!sites || stops[index]) return;
    const observer = confirmed(watch, `sites ${index}`, ({ docs }: QuerySnapshot) => {
      listenTo(index + 1);
      track(index, docs.map(headIn));
    });
    stops[index] = onSnapshot(sites, WITH_METADATA, observer);
  }
  listenTo(0);
  return () => [stopShared, ...stops].forEach((stop) => stop());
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
    watchReachable(watch),
  ];
  return () => {
    // With no listeners the SDK would still keep its stream, and go on testing a dead network.
    void disableNetwork(firestore);
    for (const stop of stops) stop();
  };
}
