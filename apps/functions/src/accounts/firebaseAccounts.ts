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
    setClaims: (uid, { orgId, role }) => auth.setCustomUserClaims(uid, { orgId, role }),
  };
}
