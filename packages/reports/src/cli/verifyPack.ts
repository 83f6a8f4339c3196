import { existsSync } from 'node:fs';
import path from 'node:path';

import { Refusal } from '@emberseal/domain/commands/define';
import { counted } from '@emberseal/domain/text/counting';

import { verifyZip } from './verifyZip';

/** A pack's text comes from anywhere, and must not drive the terminal. */
const say = (line: string) => console.log(line.replace(/\p{Cc}/gu, ' '));

function fail(line: string): void {
  say(line);
  process.exitCode = 1;
}

async function report(file: string): Promise<void> {
  const { manifest, manifestHash, problems, chains, unsynced } = await verifyZip(file);
  const { site, volume, volumes, madeBy, madeAt, files } = manifest;
  say(`${site.name}, volume ${volume} of ${volumes}, made by ${madeBy} at ${madeAt}`);
  say(`Manifest SHA-256: ${manifestHash}`);
  if (unsynced > 0) say(`${counted(unsynced, 'event')} had not synced, and cannot be checked.`);
  problems.forEach(say);
  if (problems.length > 0) return fail(`Not verified: ${counted(problems.length, 'problem')}.`);
  say(`Verified: ${counted(files.length, 'file')} and ${counted(chains, 'history chain')}.`);
}

async function main(names: readonly string[]): Promise<void> {
  if (names.length === 0) fail('Name the pack to check: npm run verify-pack -- FILE');
  for (const name of names) {
    const file = path.resolve(process.env.INIT_CWD ?? '', name);
    await report(file).catch((error: Error) => {
      if (!existsSync(file)) fail(`There is no file at ${file}.`);
      else if (error instanceof Refusal) fail(`${name}: ${error.message}`);
      else fail(`${name} is damaged or is not a ZIP file (${error.message}).`);
    });
  }
}

void main(process.argv.slice(2));
