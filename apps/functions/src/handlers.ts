import type { AccountCalls } from '@emberseal/domain/access/calls';
import type { SyncCalls } from '@emberseal/domain/sync/wire';

import type { Handler } from './calls';
import { cancelInvitation, invite, resendInvitation } from './people/invitations';
import { readLink, requestReset, setPassword } from './people/passwords';
import { setActive, setRole } from './people/rights';
import { checkIn } from './sync/checkIn';
import { standing } from './sync/standing';
import { sync } from './sync/sync';

type Calls = SyncCalls & AccountCalls;

export const HANDLERS: { [Name in keyof Calls]: Handler<Calls[Name]['reply']> } = {
  checkIn,
  sync,
  standing,
  invite,
  resendInvitation,
  cancelInvitation,
  setRole,
  setActive,
  requestReset,
  readLink,
  setPassword,
};
