import type { Accounts } from './accounts/Accounts';
import type { Database } from './database/Database';
import type { Mailer } from './mail/Mailer';
import type { SharedRows } from './rows/SharedRows';

/** Fields hold ids and counts: never record content, addresses or secrets. */
type WriteLog = (message: string, fields: Record<string, unknown>) => void;

/** Everything outside the handlers' own code. An entry point builds it once and hands it down. */
export interface Backend {
  database: Database;
  sharedRows: SharedRows;
  accounts: Accounts;
  mailer: Mailer;
  log: Record<'info' | 'warn' | 'error', WriteLog>;
  now(): number;
  newId(): string;
  /** Unguessable, and safe in a URL. */
  newSecret(): string;
  pause(milliseconds: number): Promise<void>;
  /** Waits after a lost race, for a random time that grows with each attempt. */
  backOff(attempt: number): Promise<void>;
}
