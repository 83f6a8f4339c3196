import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { AggregatedResult } from '@jest/test-result';
import type { JSONReport } from '@playwright/test/reporter';

import { inRoot } from '../../scripts/root';
import { exitWith } from '../../scripts/tools';
import { APP_URL } from '../stack/appUrl';
import { findChromium } from '../stack/chromium';
import { startTestStack } from '../stack/testStack';
import { check, tests, type Tally } from './steps';

const REPORTS = inRoot('.cache/reports');
const JEST_REPORT = path.join(REPORTS, 'jest.json');
const BROWSER_REPORT = path.join(REPORTS, 'playwright.json');

const jestTests = () =>
  tests<AggregatedResult>({
    name: 'test:jest',
    args: ['--coverage', '--maxWorkers=2', '--json', `--outputFile=${JEST_REPORT}`],
    reportFile: JEST_REPORT,
    count: (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
      skipped: report.numPendingTests,
    }),
  });

const browserTests = () =>
  tests<JSONReport>({
    name: 'test:e2e',
    args: ['--forbid-only', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT },
    reportFile: BROWSER_REPORT,
    count: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected,
      skipped: stats.skipped,
    }),
  });

/** One stack serves jest and the browser tests, which would otherwise each start their own. */
async function startSharedStack() {
  const stop = await startTestStack();
  process.env.RUNNING_TEST_APP = APP_URL;
  return stop;
}

async function checkInTurn(...names: string[]) {
  const tallies: Tally[] = [];
  for (const name of names) tallies.push(await check(name));
  return tallies;
}

function summarise(tallies: readonly Tally[]) {
  const total = (kind: 'passed' | 'failed' | 'skipped') =>
    tallies.reduce((sum, tally) => sum + tally[kind], 0);
  const failing = tallies.filter(({ failed }) => failed > 0).map(({ name }) => name);
  if (failing.length > 0) console.log(`Failures in ${failing.join(', ')}`);
  if (total('skipped') > 0) console.log(`${total('skipped')} skipped`);
  console.log(`${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = failing.length > 0 ? 1 : 0;
}

async function main() {
  findChromium();
  await rm(REPORTS, { recursive: true, force: true });
  await mkdir(REPORTS, { recursive: true });

  // These keep every core busy between them. The browser tests have the machine to themselves.
  const stack = startSharedStack();
  const [stopStack, jest, build, checks] = await Promise.all([
    stack,
    stack.then(jestTests),
    check('build'),
    checkInTurn('format:check', 'lint', 'typecheck', 'knip'),
  ]);
  const browser = await browserTests();
  await stopStack();
  summarise([...checks, build, jest, browser]);
}

main().catch(exitWith);
