import { Type, type Static } from '@sinclair/typebox';

import type { Access } from '../access/model';
import type { Collection } from '../commands/collections';
import { LIMITS } from '../limits';
import { Id, Instant, Nullable, Sha256, Shape, ShortText } from '../schema/primitives';

/** The version of commands, replies and rows. An app that is too old is told to update. */
export const WIRE_FORMAT = 1;

export const Command = Shape({
  id: Id,
  format: Type.Integer(),
  type: ShortText,
  scope: Id,
  /** Edit time, by the server's clock as best the device can tell. */
  at: Instant,
  payload: Type.Unknown(),
  /** Hashes of the files in the payload that its device has still to upload. */
  files: Type.Array(Sha256, { maxItems: 5000 }),
});
export type Command = Static<typeof Command>;

/** The code starts the device's item numbers. The secret proves the device without a token. */
export const DeviceKey = Shape({ code: Id, secret: ShortText });
export type DeviceKey = Static<typeof DeviceKey>;

const sender = { format: Type.Integer(), userId: Id };

export const CheckInRequest = Shape({ ...sender, device: Nullable(DeviceKey) });
export type CheckInRequest = Static<typeof CheckInRequest>;

export const SyncRequest = Shape({
  ...sender,
  device: DeviceKey,
  commands: Type.Array(Command, { maxItems: LIMITS.batchCommands }),
});
export type SyncRequest = Static<typeof SyncRequest>;

export const StandingRequest = Shape({
  orgId: Id,
  device: DeviceKey,
  userId: Id,
  signedInAt: Instant,
});
export type StandingRequest = Static<typeof StandingRequest>;

/** How far a scope has got: its last commit, and the last one to touch each collection. */
export interface Head {
  scope: string;
  seq: number;
  collections: Partial<Record<Collection, number>>;
}

/** A row as it is stored and sent. Null JSON is a tombstone. */
export interface StoredRow {
  id: string;
  seq: number;
  json: string | null;
  /** It is the last, in id order, of the rows that its commit wrote to this collection. */
  endsCommit?: true;
}

/** A place in a collection's `(seq, id)` order. With no id, it is past all rows of that `seq`. */
export interface Cursor {
  seq: number;
  id: string | null;
}

export interface CheckInReply {
  now: number;
  access: Access;
  /** The key that was sent or, where the organisation does not know it, a new one. */
  device: DeviceKey;
  /** The organisation's head and that of every site that the user reaches: the whole list. */
  heads: Head[];
}

export type Outcome =
  | { id: string; status: 'applied' }
  | { id: string; status: 'refused'; reason: string }
  /** It depends on the refused command named. */
  | { id: string; status: 'waiting'; behind: string };

export interface Delivery {
  scope: string;
  collection: Collection;
  rows: StoredRow[];
  /** Set when `rows` is all that changed after `from` up to `to`, so that none need be fetched. */
  span: { from: number; to: number } | null;
}

export interface SyncReply {
  now: number;
  /** A command with no outcome was not judged, and is to be sent again. */
  outcomes: Outcome[];
  /** Every readable row that the applied commands wrote, now or when they were first sent. */
  deliveries: Delivery[];
}

export interface StandingReply {
  /** `ended`: the password changed, or sessions were revoked, after `signedInAt`. */
  standing: 'good' | 'ended' | 'deactivated';
}

/** The server's own refusal of a whole call. A bare error code is never one. */
export interface Denial {
  denied: 'deactivated' | 'noAccess' | 'wrongUser' | 'unknownDevice' | 'updateRequired';
}

export interface SyncCalls {
  checkIn: { request: CheckInRequest; reply: CheckInReply | Denial };
  sync: { request: SyncRequest; reply: SyncReply | Denial };
  /** Needs no token, and answers only about people who have signed in on that device. */
  standing: { request: StandingRequest; reply: StandingReply };
}
