import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Access } from '@emberseal/domain/access/model';
import { levelOn, type Rights } from '@emberseal/domain/access/permissions';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { HeadDocument } from '@emberseal/domain/sync/layout';
import { accessPath, headPath } from '@emberseal/functions/database/paths';

/** Null where the token's owner cannot reach the scope at all. */
export type RightsOf = (token: string, orgId: string, scope: string) => Promise<Rights | null>;

const APP_NAME = 'media';

/** Reads the same two documents as the rules do, each time, so a withdrawn right ends at once. */
export const firebaseRights: RightsOf = async (token, orgId, scope) => {
  const app = getApps().find(({ name }) => name === APP_NAME) ?? initializeApp({}, APP_NAME);
  const user = await getAuth(app)
    .verifyIdToken(token)
    .catch(() => null);
  if (!user) return null;

  const database = getFirestore(app);
  const [person, head] = await database.getAll(
    database.doc(accessPath(user.uid)),
    database.doc(headPath(orgId, scope)),
  );
  const access = person?.data() as Access | undefined;
  const site = head?.data() as HeadDocument | undefined;
  if (!access?.active || access.orgId !== orgId) return null;
  if (scope === SHARED) return { role: access.role, level: null };
  const level = site && levelOn(site.teams, access);
  return level ? { role: access.role, level } : null;
};
