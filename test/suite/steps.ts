import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { runTool } from '../../scripts/tools';

export type Tally = Readonly<{ name: string; passed: number; failed: number; skipped: number }>;
type Counts = Omit<Tally, 'name'>;

/** Runs an npm script. Steps overlap, so its output is held back, and shown only if it fails. */
async function succeeds(name: string, args: string[] = [], env: Record<string, string> = {}) {
  const startedAt = Date.now();
  const took = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.log(`… ${name}`);
  return runTool('npm', ['run', '--silent', name, '--', ...args], { env }).then(
    () => {
      console.log(`✓ ${name} (${took()})`);
      return true;
    },
    (error: Error) => {
      console.log(`${error.message}\n✗ ${name} (${took()})`);
      return false;
    },
  );
}

/** A script that passes or fails as a whole counts as one test. */
export async function check(name: string): Promise<Tally> {
  const passed = Number(await succeeds(name));
  return { name, passed, failed: 1 - passed, skipped: 0 };
}

type TestRun<Report> = Readonly<{
  name: string;
  args: string[];
  env?: Record<string, string>;
  reportFile: string;
  count: (report: Report) => Counts;
}>;

export async function tests<Report>(run: TestRun<Report>): Promise<Tally> {
  const { name, args, env, reportFile, count } = run;
  const succeeded = await succeeds(name, args, env);
  if (!existsSync(reportFile)) return { name, passed: 0, failed: 1, skipped: 0 };
  const counts = count(JSON.parse(await readFile(reportFile, 'utf8')));
  // A run can fail with every test passing, on a coverage floor for one.
  return { name, ...counts, failed: Math.max(counts.failed, succeeded ? 0 : 1) };
}
