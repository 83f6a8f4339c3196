import type { Access } from '@emberseal/domain/access/model';
import type { Rows } from '@emberseal/domain/commands/collections';
import type { HeadDocument, RowDocument } from '@emberseal/domain/sync/layout';
import type { OwnedDocuments } from '@emberseal/domain/sync/owned';
import type { SyncCalls } from '@emberseal/domain/sync/wire';
import type { Typing } from '@emberseal/mobile/src/application/record/typing';
import type { DeviceState } from '@emberseal/mobile/src/db/Device';
import type { Queued } from '@emberseal/mobile/src/db/Outbox';
import type { Cover } from '@emberseal/mobile/src/db/ScopeCopy';
import type { Upload } from '@emberseal/mobile/src/sync/files/uploads';

// The formats that the code declares as types. Each of these becomes one schema.

export interface RepliesContract {
  checkIn?: SyncCalls['checkIn']['reply'];
  sync?: SyncCalls['sync']['reply'];
  standing?: SyncCalls['standing']['reply'];
}

export type RowsContract = Partial<Rows>;

export interface ServerContract {
  access?: Access;
  head?: HeadDocument;
  row?: RowDocument;
  deviceStatus?: OwnedDocuments['deviceStatus'];
  drafts?: OwnedDocuments['drafts'];
}

export interface DeviceContract {
  device?: DeviceState;
  cover?: Cover;
  outbox?: Queued;
  drafts?: Typing;
  uploads?: Upload;
}
