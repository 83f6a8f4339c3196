import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { inRoot } from '../scripts/root';
import { exitWith, runTool } from '../scripts/tools';
import { devStack, urlOf } from './stack/address';
import { stopOnInterrupt } from './stack/interrupt';
import { assertCanStart } from './stack/prerequisites';
import { startStack } from './stack/stack';

async function load(large: boolean, signal: AbortSignal) {
  console.log(
    large
      ? 'Loading 200 sites and 50,000 items. This takes a few minutes…'
      : 'Loading the demo organisation…',
  );
  const args = ['dev/demo/main.ts', ...(large ? ['--large'] : [])];
  await runTool('tsx', args, { stdout: 'inherit', signal }).catch((error) => {
    if (!signal.aborted) throw error;
  });
}

async function main() {
  const { large = false } = parseArgs({ options: { large: { type: 'boolean' } } }).values;
  // Before the data is touched: another run may be using it.
  await assertCanStart(devStack);

  const keepDataIn = inRoot('dev/.data', large ? 'large' : 'demo');
  const loadedMark = path.join(keepDataIn, 'loaded');
  const hasData = [loadedMark, path.join(keepDataIn, 'emulators')].every(existsSync);
  if (!hasData) {
    await rm(keepDataIn, { recursive: true, force: true });
    await mkdir(keepDataIn, { recursive: true });
  }

  console.log('Starting the emulators and bundling the app. The first time takes a minute or two…');
  const listenOn = process.env.EXPO_PUBLIC_DEV_HOST ? '0.0.0.0' : devStack.host;
  const stop = await startStack(devStack, { listenOn, keepDataIn });

  const interrupted = new AbortController();
  void stopOnInterrupt(() => {
    interrupted.abort();
    return stop();
  });

  if (!hasData) {
    await load(large, interrupted.signal);
    if (interrupted.signal.aborted) return console.log('The next start loads the data afresh.');
    await writeFile(loadedMark, '');
  }

  console.log(`\nEmberseal is ready at ${urlOf(devStack, 'app')}`);
  console.log('The logins are in dev/accounts.json.');
  console.log(`Mail arrives at ${urlOf(devStack, 'inbox')}`);
  if (listenOn !== devStack.host) {
    console.log('The emulators and media store are open to everyone on your network.');
  }
  console.log('Ctrl-C stops everything and keeps your data.');
}

main().catch(exitWith);
