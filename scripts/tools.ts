import spawn, { SubprocessError, type Options } from 'nano-spawn';

import { inRoot } from './root';

/** Runs one of the project's tools. If it fails, the error holds all that it printed. */
export async function runTool(name: string, args: readonly string[], options: Options = {}) {
  try {
    await spawn(name, args, { cwd: inRoot(), preferLocal: true, stdin: 'ignore', ...options });
  } catch (error) {
    if (!(error instanceof SubprocessError)) throw error;
    throw new Error(`${error.output}\n${error.message}`.trim(), { cause: error });
  }
}

/** Ends a command-line script with the cause of its failure, without a stack trace. */
export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
