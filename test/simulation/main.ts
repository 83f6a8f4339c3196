import { parseArgs } from 'node:util';

import { counted } from '@emberseal/domain/text/counting';

import '../support/stillClock';
import { simulate } from './simulate';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '200' } },
  });
  const [seed, runs] = [Number(values.seed), Number(values.runs)];
  if (!Number.isInteger(seed) || !Number.isInteger(runs) || runs < 1) {
    throw new Error('--seed takes a whole number, and --runs a whole number from 1.');
  }
  const applied = [...(await simulate(seed, runs)).values()].reduce((sum, count) => sum + count, 0);
  console.log(
    `Seed ${seed}: ${counted(runs, 'run')}, ${counted(applied, 'change')} applied, no promise broken.`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
