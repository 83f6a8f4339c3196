import { ActiveRequest, RoleRequest } from '@emberseal/domain/access/calls';
import { changeActive, changeRole } from '@emberseal/domain/access/people';

import { DONE } from '../calls';
import { adminCall, changeAsAdmin } from './adminCalls';
import { endLink } from './links';
import { alignAccount } from './members';

// The commit is what takes effect: rules and functions read the access document, not the account.

export const setRole = adminCall(RoleRequest, async (backend, admin, { userId, role }) => {
  await changeAsAdmin(backend, admin, (docs) => changeRole(docs, admin.id, userId, role));
  await alignAccount(backend, userId);
  return DONE;
});

export const setActive = adminCall(ActiveRequest, async (backend, admin, { userId, active }) => {
  await changeAsAdmin(backend, admin, (docs) => changeActive(docs, admin.id, userId, active));
  await Promise.all([alignAccount(backend, userId), active || endLink(backend, userId)]);
  return DONE;
});
