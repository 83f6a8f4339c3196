import { Type } from '@sinclair/typebox';
import type { SchemaObject } from 'ajv';

import { checkFor, compiling } from '../compiling';
import { Name, Nullable, Shape } from '../primitives';
import { schemaErrors } from '../validator';

const person = () => Shape({ name: Name });
const visit = () => Shape({ by: person(), with: Type.Array(Nullable(person())) });

test('schemas that say the same share one compiled check', () => {
  expect(checkFor(visit())).toBe(checkFor(visit()));
  expect(checkFor(visit())).not.toBe(checkFor(person()));
});

test('each object in a schema is compiled in a step of its own', () => {
  const stepsFor = (schema: SchemaObject) => [...compiling(schema)].length;

  expect(stepsFor(Shape({ last: visit() })) - stepsFor(person())).toBe(3);
});

test('a fault deep inside is named by its whole path', () => {
  const value = { last: { by: { name: ' ' }, with: [null, { name: 'Fitter', role: 'admin' }] } };
  const errors = schemaErrors(Shape({ last: visit() }), value);

  expect(errors.map(({ instancePath, keyword }) => `${instancePath} ${keyword}`)).toEqual([
    '/last/by/name pattern',
    '/last/with/1 additionalProperties',
    '/last/with/1 type',
    '/last/with/1 anyOf',
  ]);
});
