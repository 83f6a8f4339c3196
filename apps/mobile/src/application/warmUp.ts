import { dayIn } from '@emberseal/domain/calendar/dates';
import { COMMANDS } from '@emberseal/domain/commands/registry';
import { FormDesign } from '@emberseal/domain/forms/model';
import { hashOf } from '@emberseal/domain/history/hashing';
import { IssueValues } from '@emberseal/domain/issues/model';
import type { Steps } from '@emberseal/domain/lists/steps';
import { Attachment } from '@emberseal/domain/media/model';
import { compiling } from '@emberseal/domain/schema/compiling';
import { Id } from '@emberseal/domain/schema/primitives';

import { nextSlice } from '../db/slices';

const EVERYDAY_COMMANDS = [
  'result.give',
  'inspection.start',
  'record.stage',
  'record.edit',
  'record.create',
] as const;

type Library = () => unknown;

/** In a browser, a module is evaluated when it is first named. The first of these brings TypeBox. */
const SCHEMAS = [
  () => Id,
  () => Attachment,
  () => IssueValues,
  () => FormDesign,
  ...EVERYDAY_COMMANDS.map((type) => () => COMMANDS[type].schema),
];

function* firstUses(libraries: readonly Library[]): Steps<void> {
  for (const evaluate of libraries) yield void evaluate();
  for (const evaluate of SCHEMAS) {
    const schema = evaluate();
    yield;
    yield* compiling(schema);
  }
  yield void hashOf('');
  dayIn('UTC', 0);
}

/**
 * The first use of a library or a schema is slow. Each has its turn while the first screen is being
 * read, and not in a tap.
 */
export async function warmUp(libraries: readonly Library[], signal: AbortSignal): Promise<void> {
  const steps = firstUses(libraries);
  do await nextSlice();
  while (!signal.aborted && !steps.next().done);
}
