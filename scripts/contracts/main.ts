import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';
import { buildGenerator, programFromConfig } from 'typescript-json-schema';

import { inRoot } from '../root';
import { DECLARED } from './declared';

const FORMATS = inRoot('scripts/contracts/formats.ts');

function fromTypes() {
  const program = programFromConfig(inRoot('tsconfig.source.json'), [FORMATS]);
  const settings = { required: true, ignoreErrors: true };
  const generator = buildGenerator(program, settings, [FORMATS]);
  if (!generator) throw new Error('The formats could not be read.');
  return {
    replies: generator.getSchemaForSymbol('RepliesContract'),
    rows: generator.getSchemaForSymbol('RowsContract'),
    server: generator.getSchemaForSymbol('ServerContract'),
    device: generator.getSchemaForSymbol('DeviceContract'),
  };
}

async function main(): Promise<void> {
  for (const [name, schema] of Object.entries({ ...DECLARED, ...fromTypes() })) {
    const filepath = inRoot('data/contracts', `${name}.schema.json`);
    const style = { ...(await resolveConfig(filepath)), filepath };
    await writeFile(filepath, await format(JSON.stringify(schema), style));
  }
}

void main();
