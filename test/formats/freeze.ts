import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { inRoot } from '../../scripts/root';
import { Studio } from '../support/reports/Studio';
import { makeSpecimen } from './specimen';

/** Writes what today's code stores into a new folder of fixtures. It never replaces one. */
async function freeze(version = ''): Promise<void> {
  const folder = inRoot('data/contracts/fixtures', version);
  await mkdir(folder);
  const { specimen, form } = await makeSpecimen();
  await writeFile(path.join(folder, 'stores.json'), JSON.stringify(specimen, null, 2));
  await writeFile(path.join(folder, 'form.json'), form);

  const studio = new Studio();
  const site = await studio.site();
  site.seal('K7-0001');
  await writeFile(
    path.join(folder, 'pack.zip'),
    await studio.make(site, { kind: 'pack', filters: {} }),
  );
}

void freeze(process.argv[2]);
