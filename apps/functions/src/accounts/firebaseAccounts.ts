import type { Auth } from 'firebase-admin/auth';

import type { Accounts } from './Accounts';

export function firebaseAccounts(auth: Auth): Accounts {
  return {
    async find(uid) {
      const [user] = (await auth.getUsers([{ uid }])).users;
      if (!user) return null;
      const sessionsValidFrom = new Date(user.tokensValidAfterTime ?? 0).getTime();
      return { disabled: user.disabled, sessionsValidFrom };
    },
    async create({ id, email, password }) {
      await auth.createUser({ uid: id, email, password });
    },
    async idOf(email) {
      const [user] = (await auth.getUsers([{ email }])).users;
      return user?.uid ?? null;
    },
    remove: (uid) => auth.deleteUser(uid),
    async setPassword(uid, password) {
      await auth.updateUser(uid, { password, emailVerified: true });
    },
    async setDisabled(uid, disabled) {
      await auth.updateUser(uid, { disabled });
      if (disabled) await auth.revokeRefreshTokens(uid);
    },
    setClaims: (uid, { orgId, role }) => auth.setCustomUserClaims(uid, { orgId, role }),
  };
}
