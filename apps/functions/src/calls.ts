import type { Refused } from '@emberseal/domain/access/calls';
import type { Access } from '@emberseal/domain/access/model';
import { Refusal } from '@emberseal/domain/commands/define';
import { schemaProblem } from '@emberseal/domain/schema/validator';
import type { Denial } from '@emberseal/domain/sync/wire';

import type { Backend } from './Backend';
import type { Stored } from './database/Database';
import { accessPath } from './database/paths';

/** A call as it arrives. Of its token, only the user's id is believed. */
export interface Call {
  userId: string | null;
  data: unknown;
}

export type Handler<Reply> = (backend: Backend, call: Call) => Promise<Reply>;

/** Ends a call with a bare error code, which no device takes for a refusal of its work. */
export class BadCall extends Error {
  constructor(
    readonly code: 'invalid-argument' | 'resource-exhausted' | 'unauthenticated' | 'unimplemented',
    message: string,
  ) {
    super(message);
  }
}

export const DONE = { done: true } as const;

/** Turns a refusal into a reply, because a device takes any error for a lost connection. */
export function refusable<Reply>(handler: Handler<Reply>): Handler<Reply | Refused> {
  return (backend, call) =>
    handler(backend, call).catch((error) => {
      if (error instanceof Refusal) return { refused: error.message };
      throw error;
    });
}

export type SchemaOf<Request> = { static: Request };

export function requestIn<Request>({ data }: Call, schema: SchemaOf<Request>): Request {
  const problem = schemaProblem(schema, data);
  if (problem) throw new BadCall('invalid-argument', problem);
  return data as Request;
}

export function activeAccess(access: Stored<Access> | null): Access | Denial {
  if (!access) return { denied: 'noAccess' };
  return access.data.active ? access.data : { denied: 'deactivated' };
}

/** A token outlives its account by up to an hour, so every call reads the access document. */
export async function callerOf(backend: Backend, { userId }: Call): Promise<Access | Denial> {
  if (!userId) throw new BadCall('unauthenticated', 'Sign in first.');
  const [access] = await backend.database.read([accessPath(userId)]);
  return activeAccess(access);
}
