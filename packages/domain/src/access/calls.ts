import { Type, type Static } from '@sinclair/typebox';

import { Id, LongText, Name, OneOf, Shape } from '../schema/primitives';
import type { Denial } from '../sync/wire';
import { EMAIL } from './invitees';
import { ROLES } from './model';

const Email = Type.String({ pattern: EMAIL.source });

export const InviteRequest = Shape({
  email: Email,
  name: Name,
  role: OneOf(ROLES),
  teamIds: Type.Array(Id, { uniqueItems: true }),
});
export type InviteRequest = Static<typeof InviteRequest>;

export const PersonRequest = Shape({ userId: Id });
export const RoleRequest = Shape({ userId: Id, role: OneOf(ROLES) });
export const ActiveRequest = Shape({ userId: Id, active: Type.Boolean() });
export const ResetRequest = Shape({ email: Email });
export const LinkRequest = Shape({ code: LongText });
export const PasswordRequest = Shape({
  code: LongText,
  password: LongText,
  /** What someone who is accepting an invitation wants to be called. */
  name: Type.Optional(Name),
});

/** Whose link it is, told only to someone who holds its code. */
export interface LinkDetails {
  userId: string;
  email: string;
  name: string;
  organisation: string;
  invited: boolean;
}

/** The sentence is shown to the user as it stands. */
export interface Refused {
  refused: string;
}

type Done = { done: true };
type Mailed = { mailed: boolean };
type OpenCall<Request, Reply> = { request: Request; reply: Reply | Refused };
type AdminCall<Request, Reply> = OpenCall<Request, Reply | Denial>;

/** Jobs that need Auth or mail, and so are functions of their own rather than commands. */
export interface AccountCalls {
  invite: AdminCall<InviteRequest, Mailed>;
  resendInvitation: AdminCall<Static<typeof PersonRequest>, Mailed>;
  cancelInvitation: AdminCall<Static<typeof PersonRequest>, Done>;
  setRole: AdminCall<Static<typeof RoleRequest>, Done>;
  setActive: AdminCall<Static<typeof ActiveRequest>, Done>;
  requestReset: OpenCall<Static<typeof ResetRequest>, Done>;
  readLink: OpenCall<Static<typeof LinkRequest>, LinkDetails>;
  setPassword: OpenCall<Static<typeof PasswordRequest>, Done>;
}

export const needsNoUser = (call: string) =>
  ['standing', 'requestReset', 'readLink', 'setPassword'].includes(call);
