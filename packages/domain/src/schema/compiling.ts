import { Ajv, type SchemaObject, type ValidateFunction } from 'ajv';

import { isCalendarDate } from '../calendar/dates';
import { oncePer } from '../lists/oncePer';
import type { Steps } from '../lists/steps';

let made: Ajv | undefined;

const ajv = () =>
  (made ??= new Ajv({
    allErrors: true,
    ownProperties: true,
    meta: false,
    validateSchema: false,
    strictTypes: false,
    inlineRefs: false,
    // These two make compiling quicker. The messages that users read are our own.
    messages: false,
    code: { optimize: false },
    formats: { date: isCalendarDate },
  }));

const partsByText = new Map<string, string>();

/** Gives Ajv a part, unless it has one that says the same, and gives its name. */
function added(part: SchemaObject): string {
  const text = JSON.stringify(part);
  let name = partsByText.get(text);
  if (!name) {
    name = `part${partsByText.size}`;
    ajv().addSchema(JSON.parse(text), name);
    partsByText.set(text, name);
  }
  return name;
}

/** The same schema, with each object inside it made a part. `names` gains them, innermost first. */
function divided(schema: SchemaObject, names: string[]): SchemaObject {
  function inner(nested: SchemaObject): SchemaObject {
    if (typeof nested !== 'object' || Array.isArray(nested)) return nested;
    const part = divided(nested, names);
    if (!part.properties) return part;
    names.push(added(part));
    return { $ref: names.at(-1) };
  }
  const { properties, items, anyOf } = schema;
  const fields = Object.entries<SchemaObject>(properties ?? {});
  return {
    ...schema,
    properties: properties && Object.fromEntries(fields.map(([key, one]) => [key, inner(one)])),
    items: items && inner(items),
    anyOf: anyOf?.map(inner),
  };
}

/** An object that many schemas hold, such as a photo, is one part, and so is compiled once. */
const partsOf = oncePer((schema: SchemaObject) => {
  const names: string[] = [];
  const whole = added(divided(schema, names));
  return { names, whole };
});

export const checkFor = oncePer(
  (schema: SchemaObject) => ajv().getSchema(partsOf(schema).whole) as ValidateFunction,
);

/** Compiles a schema ahead of its first use, a part at a time. */
export function* compiling(schema: SchemaObject): Steps<void> {
  const { names } = partsOf(schema);
  yield;
  for (const name of names) yield void ajv().getSchema(name);
  yield void checkFor(schema);
}
