import { parseArgs } from 'node:util';

import { exitWith } from '../../scripts/tools';
import logins from '../accounts.json';
import { LARGE, seedDataSet } from '../seed/dataSet';
import { times } from '../seed/dice';
import { emulatedBackend } from '../seed/emulatedBackend';
import { mediaOn } from '../seed/upload';
import { devStack } from '../stack/address';
import { seedDemo } from './seedDemo';

const founding = { logins, storeFor: mediaOn(devStack) };

/** The emulator stores some while the next is being made up. */
const SITES_AT_ONCE = 4;

async function seedLarge() {
  const { sites, shared, upload } = await seedDataSet(emulatedBackend(), 1, founding);
  console.log('Making up the largest site, of 10,000 items…');
  const left = sites(LARGE);
  let stored = 0;
  async function storeEach() {
    for (const { ledger } of left) {
      await ledger.store();
      await upload(ledger);
      if (++stored % 10 === 0) console.log(`${stored} of ${LARGE.length} sites stored`);
    }
  }
  await Promise.all(times(SITES_AT_ONCE, storeEach));
  await Promise.all([shared.store(), upload(shared)]);
}

async function main() {
  const { large } = parseArgs({ options: { large: { type: 'boolean' } } }).values;
  await (large ? seedLarge() : seedDemo(emulatedBackend(), founding));
}

main().catch(exitWith);
