import type { Access } from '../access/model';
import { levelOn, type Rights } from '../access/permissions';
import { awaitedRowId, setAwaited } from '../media/awaited';
import { schemaProblem } from '../schema/validator';
import type { Site } from '../sites/model';
import type { Command } from '../sync/wire';
import { addressOf, SHARED, type Address, type Named } from './collections';
import { Refusal, refuse, type CommandDefinition, type Description } from './define';
import { namedBy } from './ordering';
import { definitionOf } from './registry';
import { NotFetched, Transaction, type Lookup, type Write } from './transaction';

export type Execution =
  | { status: 'applied'; writes: Write[]; description: Description | null }
  /** `fault` is set when the command threw something other than a refusal: a bug to report. */
  | { status: 'refused'; reason: string; fault?: unknown }
  /** Fetch these rows and run it again. */
  | { status: 'needs'; addresses: Address[] };

export interface Sender {
  access: Access;
  device: string;
  /** Null on a device. */
  arrivedAt: number | null;
}

function rightsFor(definition: CommandDefinition, access: Access, site: Site | null): Rights {
  const { role } = access;
  if (definition.scope === 'shared') return { role, level: null };
  if (definition.scope === 'newSite') {
    return site ? refuse('This site already exists.') : { role, level: 'write' };
  }
  const level = site && levelOn(site.teams, access);
  return level ? { role, level } : refuse('You do not have access to this site.');
}

function run(command: Command, sender: Sender, lookup: Lookup): Execution {
  const { id, scope, payload, files } = command;
  const { access, device, arrivedAt } = sender;
  const definition = definitionOf(command.type);
  if (!definition || (definition.scope === 'shared') !== (scope === SHARED)) {
    refuse('Emberseal does not know this kind of change.');
  }
  const problem = schemaProblem(definition.schema, payload);
  if (problem) refuse(problem);

  const awaited = scope === SHARED ? [] : files;
  const addresses = [
    ...namedBy(definition, command),
    ...awaited.map((hash): Named => ['awaited', awaitedRowId(hash)]),
  ]
    .map((named) => addressOf(scope, named))
    .filter((address) => lookup(address) === undefined);
  if (addresses.length) return { status: 'needs', addresses };

  const site =
    scope === SHARED ? null : (lookup(addressOf(scope, ['sites', scope])) as Site | null);
  const rights = rightsFor(definition, access, site);
  if (!definition.allow(rights)) {
    refuse(
      rights.level === 'read' && rights.role !== 'viewer'
        ? 'You can read this site but not change it.'
        : 'Your role does not allow this change.',
    );
  }

  const at = Math.min(command.at, arrivedAt ?? Infinity);
  const stamp = { id, at, by: { id: access.id, name: access.name }, device };
  const context = { scope, actor: { ...access, ...rights }, stamp, arrivedAt };
  const docs = new Transaction(lookup, context);
  setAwaited(docs, awaited, true);
  definition.apply(docs, payload, context);
  const description = arrivedAt === null ? definition.describe(payload, docs, scope) : null;
  return { status: 'applied', writes: docs.finish(), description };
}

/** The one way anything changes: the same schema, permission and `apply` on device and server. */
export function execute(command: Command, sender: Sender, lookup: Lookup): Execution {
  try {
    return run(command, sender, lookup);
  } catch (error) {
    if (error instanceof NotFetched) return { status: 'needs', addresses: [error.address] };
    if (error instanceof Refusal) return { status: 'refused', reason: error.message };
    return { status: 'refused', reason: 'Emberseal could not apply this change.', fault: error };
  }
}
