import type { Hasher } from '@emberseal/domain/media/contentHash';

import type { ClaimStore } from '../db/claimStore';
import type { OpenStorage } from '../db/KeyValues';
import type { Unsubscribe, Watchable } from '../db/Observable';
import type { OpenFiles } from '../media/files/DeviceFiles';
import type { MediaStore } from '../media/MediaStore';
import type { Server } from './Server';

/** What the system claims. A connection may still lead nowhere. */
export type Connection = 'none' | 'metered' | 'unmetered';

/** Everything outside the app's own code. An entry point builds these once and hands them down. */
export interface Services {
  server: Server;
  /** With none, files stay on the device that captured them. */
  mediaStore: MediaStore | null;
  /** Where the browser build is served, for the links in QR labels. */
  appUrl: string;
  reportError(error: unknown): void;
  openStorage: OpenStorage;
  openFiles: OpenFiles;
  sha256: Hasher;
  claimStore: ClaimStore;
  connection: Watchable<Connection>;
  onForeground(listener: () => void): Unsubscribe;
  platform: string;
  deviceTime(): number;
  newId(): string;
}
