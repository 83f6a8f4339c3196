import { oncePer } from '../lists/oncePer';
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

/** None for a command that is unknown or malformed. */
const soundDefinitionOf = oncePer(({ type, payload }: Command) => {
  const definition = definitionOf(type);
  return definition && fits(definition.schema, payload) ? definition : undefined;
});

const keyIn = (scope: string) => (named: Named) => addressKey(addressOf(scope, named));

/** The address key of the thing that a command changes. */
export const subjectKey = oncePer((command: Command) => {
  const subject = soundDefinitionOf(command)?.subject(command.payload, command.scope);
  return subject ? keyIn(command.scope)(subject) : command.id;
});

const footprint = oncePer((command: Command): { names: Address[]; creates: string[] } => {
  const { scope, payload } = command;
  const definition = soundDefinitionOf(command);
  if (!definition) return { names: [], creates: [] };
  return {
    names: namedBy(definition, command).map((named) => addressOf(scope, named)),
    creates: (definition.creates?.(payload, scope) ?? []).map(keyIn(scope)),
  };
});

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
    this.subjects.set(subjectKey(command), refusedId);
    for (const key of footprint(command).creates) this.uncreated.set(key, refusedId);
  }

  /** The id of the refused command that this one has to wait for, if there is one. */
  blocking(command: Command): string | undefined {
    if (this.subjects.size === 0) return undefined;
    const { names } = footprint(command);
    const creators = names.map((address) => this.uncreated.get(addressKey(address)));
    return this.subjects.get(subjectKey(command)) ?? creators.find(Boolean);
  }
}
