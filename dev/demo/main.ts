import { parseArgs } from 'node:util';

import { exitWith } from '../../scripts/tools';
import logins from '../accounts.json';
import { LARGE, seedDataSet } from '../seed/dataSet';
import { emulatedBackend } from '../seed/emulatedBackend';
import { mediaOn } from '../seed/upload';
import { devStack } from '../stack/address';
import { seedDemo } from './seedDemo';

const founding = { logins, storeFor: mediaOn(devStack) };

async function seedLarge() {
  const { sites, shared, upload } = await seedDataSet(emulatedBackend(), 1, founding);
  let stored = 0;
  for (const { ledger } of sites(LARGE)) {
    await ledger.store();
    await upload(ledger);
    if (++stored % 20 === 0) console.log(`${stored} of ${LARGE.length} sites`);
  }
  await Promise.all([shared.store(), upload(shared)]);
}

async function main() {
  const { large } = parseArgs({ options: { large: { type: 'boolean' } } }).values;
  await (large ? seedLarge() : seedDemo(emulatedBackend(), founding));
}

main().catch(exitWith);
