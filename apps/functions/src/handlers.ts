import type { AccountCalls } from '@emberseal/domain/access/calls';
import type { SyncCalls } from '@emberseal/domain/sync/wire';

import type { Handler } from './calls';
import { checkIn } from './sync/checkIn';
import { standing } from './sync/standing';
import { sync } from './sync/sync';

type Calls = SyncCalls & AccountCalls;

export const HANDLERS: { [Name in keyof Calls]: Handler<Calls[Name]['reply']> } = {
  checkIn,
  sync,
  standing,
};
