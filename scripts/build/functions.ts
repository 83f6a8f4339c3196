import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from '../../apps/functions/package.json';
import { inRoot } from '../root';

/** The rest go into the bundle, as the workspace packages must, since no registry has those. */
const INSTALLED = ['firebase-admin', 'firebase-functions', 'nodemailer'];

/** Writes a folder that Cloud Functions can install, and returns the source files in its bundle. */
export async function buildFunctions(directory: string): Promise<string[]> {
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([name]) => INSTALLED.includes(name)),
  );
  const { name, version } = manifest;
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, 'package.json'),
    JSON.stringify({ name, version, private: true, main: 'index.js', dependencies }, null, 2),
  );
  const { metafile } = await build({
    absWorkingDir: inRoot(),
    entryPoints: ['apps/functions/src/index.ts'],
    outdir: directory,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
    logLevel: 'silent',
  });
  return Object.keys(metafile.inputs);
}
