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
  create(account: NewAccount): Promise<void>;
  setClaims(userId: string, claims: Pick<Access, 'orgId' | 'role'>): Promise<void>;
}
