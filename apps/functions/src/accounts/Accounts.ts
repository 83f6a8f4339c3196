import type { Access } from '@emberseal/domain/access/model';

export interface Account {
  disabled: boolean;
  /** Sessions begun before this were ended, by a change of password for one. */
  sessionsValidFrom: number;
}

export interface NewAccount {
  id: string;
  email: string;
  password?: string;
}

/** What the functions ask of Firebase Authentication. */
export interface Accounts {
  find(userId: string): Promise<Account | null>;
  idOf(email: string): Promise<string | null>;
  create(account: NewAccount): Promise<void>;
  remove(userId: string): Promise<void>;
  /** Ends the account's sessions. */
  setPassword(userId: string, password: string): Promise<void>;
  /** Disabling ends its sessions for good, so that a lost phone stays out after reactivation. */
  setDisabled(userId: string, disabled: boolean): Promise<void>;
  setClaims(userId: string, claims: Pick<Access, 'orgId' | 'role'>): Promise<void>;
}
