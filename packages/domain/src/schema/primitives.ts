import { Type, type TProperties, type TSchema } from '@sinclair/typebox';

import { LIMITS } from '../limits';

/** Safe as a Firestore document id, a storage key and an object key. */
export const Id = Type.String({ pattern: '^[A-Za-z0-9][A-Za-z0-9_-]{0,119}$' });

/** Milliseconds since 1970, UTC. */
export const Instant = Type.Integer({ minimum: 0, maximum: 8.64e15 });

/** `YYYY-MM-DD`: a day that reads the same in every time zone. */
export const CalendarDate = Type.String({ format: 'date' });

export const Sha256 = Type.String({ pattern: '^[0-9a-f]{64}$' });

export const Name = Type.String({ pattern: '\\S', maxLength: LIMITS.nameCharacters });
export const ShortText = Type.String({ maxLength: LIMITS.nameCharacters });
export const LongText = Type.String({ maxLength: LIMITS.textCharacters });

export const Nullable = <T extends TSchema>(schema: T) => Type.Union([schema, Type.Null()]);

export const Shape = <T extends TProperties>(properties: T) =>
  Type.Object(properties, { additionalProperties: false });

export const OneOf = <const T extends readonly string[]>(values: T) =>
  Type.Unsafe<T[number]>({ type: 'string', enum: values });
