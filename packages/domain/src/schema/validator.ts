import type { Static, TSchema } from '@sinclair/typebox';
import { Ajv, type ErrorObject, type SchemaObject } from 'ajv';

import { isCalendarDate } from '../calendar/dates';
import { figure } from '../text/counting';
import { keyWords } from '../text/keyWords';

let ajv: Ajv | undefined;

/** Ajv keeps what it compiles by the schema's identity, so hold on to a schema to reuse it. */
export function schemaErrors(schema: SchemaObject, value: unknown): ErrorObject[] {
  ajv ??= new Ajv({
    allErrors: true,
    ownProperties: true,
    meta: false,
    validateSchema: false,
    strictTypes: false,
    // These two make compiling quicker. The messages that users read are our own.
    messages: false,
    code: { optimize: false },
    formats: { date: isCalendarDate },
  });
  const validate = ajv.compile(schema);
  return validate(value) ? [] : (validate.errors ?? []);
}

export function fits<T extends TSchema>(schema: T, value: unknown): value is Static<T> {
  return schemaErrors(schema, value).length === 0;
}

/** The first thing wrong with a value, as a sentence, or null. */
export function schemaProblem(schema: SchemaObject, value: unknown): string | null {
  const [error] = schemaErrors(schema, value);
  if (!error) return null;
  const key = error.instancePath.split('/').findLast((part) => /^[a-z]/i.test(part)) ?? 'content';
  const what = keyWords(key);
  const { limit, pattern, missingProperty } = error.params;
  if (missingProperty) return `Nothing was given for the ${keyWords(missingProperty)}.`;
  if (pattern === '\\S') return `The ${what} cannot be empty.`;
  if (error.keyword === 'maxLength') return `The ${what} is over ${figure(limit)} characters long.`;
  if (error.keyword === 'maxItems') return `There are more than ${figure(limit)} ${what}.`;
  return `The ${what} is not in a form that Emberseal can read.`;
}
