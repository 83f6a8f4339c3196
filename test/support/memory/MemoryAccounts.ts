import type { Account, Accounts, NewAccount } from '@emberseal/functions/accounts/Accounts';

type Claims = Parameters<Accounts['setClaims']>[1];

export interface MemoryAccount extends Account, NewAccount {
  claims?: Claims;
}

export class MemoryAccounts implements Accounts {
  readonly all = new Map<string, MemoryAccount>();

  constructor(private readonly now: () => number) {}

  /** The account itself: set `disabled` or `sessionsValidFrom` on it to end its sessions. */
  get(userId: string): MemoryAccount {
    const account = this.all.get(userId);
    if (!account) throw new Error(`There is no account ${userId}.`);
    return account;
  }

  withEmail(email: string): MemoryAccount | undefined {
    return [...this.all.values()].find((account) => account.email === email);
  }

  async find(userId: string): Promise<Account | null> {
    if (!this.all.has(userId)) return null;
    const { disabled, sessionsValidFrom } = this.get(userId);
    return { disabled, sessionsValidFrom };
  }

  async create(account: NewAccount): Promise<void> {
    if (this.all.has(account.id) || this.withEmail(account.email)) {
      throw new Error('That account already exists.');
    }
    this.all.set(account.id, { ...account, disabled: false, sessionsValidFrom: 0 });
  }

  async idOf(email: string): Promise<string | null> {
    return this.withEmail(email)?.id ?? null;
  }

  async remove(userId: string): Promise<void> {
    this.all.delete(this.get(userId).id);
  }

  async setPassword(userId: string, password: string): Promise<void> {
    Object.assign(this.get(userId), { password, sessionsValidFrom: this.now() });
  }

  async setDisabled(userId: string, disabled: boolean): Promise<void> {
    Object.assign(this.get(userId), { disabled }, disabled && { sessionsValidFrom: this.now() });
  }

  async setClaims(userId: string, { orgId, role }: Claims): Promise<void> {
    this.get(userId).claims = { orgId, role };
  }
}
