import { eventHash } from '../history/hashing';
import { eventId, type ChainHead, type Happening, type HistoryEvent } from '../history/model';
import { CodedMap } from '../lists/CodedMap';
import { organisationIn } from '../organisation/organisationIn';
import {
  addressKey,
  addressOf,
  SHARED,
  type Address,
  type Collection,
  type Named,
  type Row,
  type Rows,
} from './collections';
import { refuse, type Context, type Documents } from './define';

/** Null for a row that does not exist; undefined for one that has not been fetched. */
export type Lookup = (address: Address) => Row | null | undefined;

export interface Write extends Address {
  /** Null leaves a tombstone. */
  row: Row | null;
}

export class NotFetched extends Error {
  constructor(readonly address: Address) {
    super(addressKey(address));
  }
}

/** Within one command, a row's scope follows from its collection. */
export const keyOf = ({ collection, id }: Address) => `${collection}/${id}`;

const NO_EVENTS: ChainHead = { length: 0, hash: '' };

/** Collects what one command writes, touching nothing until the caller takes the result. */
export class Transaction implements Documents {
  private readonly writes = new CodedMap<Write>();
  private readonly happenings: [Named, Happening][] = [];

  constructor(
    private readonly lookup: Lookup,
    private readonly context: Context,
  ) {}

  get<C extends Collection>(collection: C, id: string): Rows[C] | null {
    const address = addressOf(this.context.scope, [collection, id]);
    const written = this.writes.get(keyOf(address));
    return (written ? written.row : this.stored(address)) as Rows[C] | null;
  }

  put<C extends Collection>(collection: C, row: Rows[C]): void {
    this.write([collection, row.id], row);
  }

  remove(collection: Collection, id: string): void {
    this.write([collection, id], null);
  }

  log(subject: Named, happening: Happening): void {
    this.happenings.push([subject, happening]);
  }

  /** Chains the events on to their subjects, and gives every row to store. */
  finish(): Write[] {
    const chains = new CodedMap<ChainHead>();
    for (const [subject, happening] of this.happenings) {
      const address = addressOf(this.context.scope, subject);
      const row = address.scope === SHARED ? organisationIn(this) : this.get(...subject);
      if (!row) throw new Error(`An event was logged on a missing row of ${address.collection}.`);

      const before = this.stored(address);
      const stored = before && 'chain' in before ? before.chain : undefined;
      const last = chains.get(keyOf(address)) ?? stored ?? NO_EVENTS;
      const event = this.eventAfter(last, row.id, happening);
      const collection = address.scope === SHARED ? 'activity' : 'events';
      // Subjects of different kinds could be given one id. A device keeps its history unread.
      if (event.position === 1 && event.arrivedAt !== null && this.get(collection, event.id)) {
        refuse('Something else with this id already has a history on this site.');
      }
      const chain = { length: event.position, hash: event.hash };
      chains.set(keyOf(address), chain);
      this.put(collection, event);
      this.write(subject, { ...row, chain });
    }
    return this.writes.values();
  }

  private eventAfter(last: ChainHead, subjectId: string, happening: Happening): HistoryEvent {
    const { stamp, arrivedAt } = this.context;
    const position = last.length + 1;
    const event = {
      ...happening,
      id: eventId(subjectId, position),
      subjectId,
      position,
      commandId: stamp.id,
      by: stamp.by,
      device: stamp.device,
      editedAt: stamp.at,
      arrivedAt,
      previous: last.hash,
      hash: '',
    };
    // The hash covers the arrival time, which only the server knows.
    return arrivedAt === null ? event : { ...event, hash: eventHash(event) };
  }

  private stored(address: Address): Row | null {
    const row = this.lookup(address);
    if (row === undefined) throw new NotFetched(address);
    return row;
  }

  private write(named: Named, row: Row | null): void {
    const address = addressOf(this.context.scope, named);
    this.writes.set(keyOf(address), { ...address, row });
  }
}
