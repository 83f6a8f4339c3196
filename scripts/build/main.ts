import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inRoot } from '../root';
import { exitWith } from '../tools';
import { exportApp } from './app';
import { assertSmall, firstLoadOf } from './firstLoad';
import { buildFunctions } from './functions';
import { assertOnlyProductCode, sourcesOfExport } from './sources';

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

async function main() {
  const functionSources = await buildFunctions(inRoot('apps/functions/dist'));

  console.log('Bundling the app for web, iOS and Android…');
  const directory = inRoot('apps/mobile/dist');
  // Metro's cache keeps the settings of earlier builds, so a release starts with an empty one.
  const cache = await mkdtemp(path.join(tmpdir(), 'emberseal-'));
  await exportApp({
    project: 'apps/mobile',
    directory,
    flags: ['--source-maps', 'external', ...(canCompileBytecode ? [] : ['--no-bytecode'])],
    env: { TMPDIR: cache, TEMP: cache },
  }).finally(() => rm(cache, { recursive: true }));

  assertOnlyProductCode([...functionSources, ...(await sourcesOfExport(directory))]);
  assertSmall(await firstLoadOf(directory));
  console.log('The app is in apps/mobile/dist, and the functions are in apps/functions/dist.');
}

main().catch(exitWith);
