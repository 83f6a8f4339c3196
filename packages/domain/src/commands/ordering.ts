import { fits } from '../schema/validator';
import type { Command } from '../sync/wire';
import { addressKey, addressOf, SHARED, type Address, type Named } from './collections';
import type { CommandDefinition } from './define';
import { definitionOf } from './registry';

/** Every row that a command names outright, its site among them. */
export function namedBy(definition: CommandDefinition, { scope, payload }: Command): Named[] {
  const site: Named[] = scope === SHARED ? [] : [['sites', scope]];
  return [
    ...site,
    definition.subject(payload, scope),
    ...(definition.reads?.(payload, scope) ?? []),
    ...(definition.creates?.(payload, scope) ?? []),
  ];
}

interface Footprint {
  subject: string;
  names: Address[];
  creates: string[];
}

const footprints = new WeakMap<Command, Footprint>();

function trace(command: Command): Footprint {
  const { id, scope, payload } = command;
  const definition = definitionOf(command.type);
  if (!definition || !fits(definition.schema, payload)) {
    return { subject: id, names: [], creates: [] };
  }
  const key = (named: Named) => addressKey(addressOf(scope, named));
  return {
    subject: key(definition.subject(payload, scope)),
    names: namedBy(definition, command).map((named) => addressOf(scope, named)),
    creates: (definition.creates?.(payload, scope) ?? []).map(key),
  };
}

function footprint(command: Command): Footprint {
  const known = footprints.get(command) ?? trace(command);
  footprints.set(command, known);
  return known;
}

/** The address key of the thing that a command changes. */
export const subjectKey = (command: Command) => footprint(command).subject;

/** Whether a command names something that an earlier one brings into being. */
export function buildsOn(command: Command, earlier: Command): boolean {
  const { creates } = footprint(earlier);
  return footprint(command).names.some((address) => creates.includes(addressKey(address)));
}

/** What to fetch before running a batch of commands, so that they share one round trip. */
export const addressesIn = (commands: readonly Command[]) =>
  commands.flatMap((command) => footprint(command).names);

/** Tracks refused commands, and tells which later ones must wait with them. All others go on. */
export class Holdups {
  private readonly subjects = new Map<string, string>();
  private readonly uncreated = new Map<string, string>();

  /** Notes a command that did not take effect, because of itself or of the refused one named. */
  add(command: Command, refusedId = command.id): void {
    const { subject, creates } = footprint(command);
    this.subjects.set(subject, refusedId);
    for (const key of creates) this.uncreated.set(key, refusedId);
  }

  /** The id of the refused command that this one has to wait for, if there is one. */
  blocking(command: Command): string | undefined {
    if (this.subjects.size === 0) return undefined;
    const { subject, names } = footprint(command);
    const creators = names.map((address) => this.uncreated.get(addressKey(address)));
    return this.subjects.get(subject) ?? creators.find(Boolean);
  }
}
