import { accessCommands } from '../access/commands';
import { formCommands } from '../forms/commands';
import { inspectionCommands } from '../inspections/commands';
import { issueCommands } from '../issues/commands';
import { itemCommands } from '../items/commands';
import { confirmFiles } from '../media/confirmFiles';
import { dismissConflict } from '../merge/conflicts';
import { organisationCommands } from '../organisation/commands';
import { planCommands } from '../plans/commands';
import { recordCommands } from '../records/commands';
import { siteCommands } from '../sites/commands';
import { systemCommands } from '../systems/commands';
import { workflowCommands } from '../workflows/commands';
import type { CommandDefinition } from './define';

export const COMMANDS = {
  ...accessCommands,
  ...organisationCommands,
  ...siteCommands,
  ...planCommands,
  ...formCommands,
  ...systemCommands,
  ...workflowCommands,
  ...recordCommands,
  ...itemCommands,
  ...inspectionCommands,
  ...issueCommands,
  'files.confirm': confirmFiles,
  'conflict.dismiss': dismissConflict,
};

export type CommandType = keyof typeof COMMANDS;

export type Payload<T extends CommandType> =
  (typeof COMMANDS)[T] extends CommandDefinition<infer P> ? P : never;

/** A change that someone asks for, before it is given an id and a time. */
export type Request = {
  [T in CommandType]: { type: T; scope: string; payload: Payload<T> };
}[CommandType];

const byType = new Map<string, CommandDefinition>(Object.entries(COMMANDS));

export function definitionOf(type: string): CommandDefinition | undefined {
  return byType.get(type);
}
