import { COMMANDS } from '@emberseal/domain/commands/registry';
import { FormDesign } from '@emberseal/domain/forms/model';
import { hashOf } from '@emberseal/domain/history/hashing';
import { IssueValues } from '@emberseal/domain/issues/model';
import { Attachment } from '@emberseal/domain/media/model';
import { Id } from '@emberseal/domain/schema/primitives';
import { fits } from '@emberseal/domain/schema/validator';

import { nextSlice } from '../db/slices';

const EVERYDAY_COMMANDS = [
  'result.give',
  'inspection.start',
  'record.stage',
  'record.edit',
  'record.create',
] as const;

/**
 * The first use of a library or a schema is slow. Each has its turn while the first screen is being
 * read, and not in a tap.
 */
export async function warmUp(
  libraries: readonly (() => unknown)[],
  signal: AbortSignal,
): Promise<void> {
  const payloads = EVERYDAY_COMMANDS.map((type) => COMMANDS[type].schema);
  const schemas = [Id, ...payloads, Attachment, IssueValues, FormDesign];
  const checks = schemas.map((schema) => () => fits(schema, {}));
  for (const firstUse of [...libraries, ...checks, () => hashOf('')]) {
    await nextSlice();
    if (signal.aborted) return;
    firstUse();
  }
}
