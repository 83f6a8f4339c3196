import type { Static, TSchema } from '@sinclair/typebox';
import type { ErrorObject, SchemaObject } from 'ajv';

import { figure } from '../text/counting';
import { keyWords } from '../text/keyWords';
import { checkFor } from './compiling';

/** Hold on to a schema to reuse it: a new one is read afresh, though not compiled again. */
export function schemaErrors(schema: SchemaObject, value: unknown): ErrorObject[] {
  const validate = checkFor(schema);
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
