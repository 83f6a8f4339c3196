import { readFileSync } from 'node:fs';

import { schemaErrors } from '@emberseal/domain/schema/validator';
import { sync } from '@emberseal/functions/sync/sync';
import type { Slot } from '@emberseal/mobile/src/db/pages';

import { DECLARED } from '../../scripts/contracts/declared';
import { inRoot } from '../../scripts/root';
import { memorySite } from '../support/memory/memorySite';
import { makeSpecimen, type Specimen } from './specimen';

const read = (name: string) => JSON.parse(readFileSync(inRoot('data/contracts', name), 'utf8'));

/** A contract, the name of one of its formats, and a value that claims to be in that format. */
type Sample = [contract: string, format: string, value: unknown];

function* serverSamples({ server }: Specimen): Generator<Sample> {
  for (const [path, document] of Object.entries(server)) {
    const collection = path.split('/').at(-2) ?? '';
    if (collection === 'access' || collection === 'deviceStatus')
      yield ['server', collection, document];
    if (collection === 'scopes') yield ['server', 'head', document];
    else if (path.includes('/scopes/') && 'json' in document) {
      yield ['server', 'row', document];
      yield ['rows', collection, JSON.parse(String(document.json))];
    }
  }
}

function* deviceSamples({ storage }: Specimen): Generator<Sample> {
  for (const [key, text] of Object.values(storage).flatMap(Object.entries)) {
    const [first = '', , collection = '', part] = key.split('/');
    const value = JSON.parse(text);
    if (['device', 'outbox', 'drafts', 'uploads'].includes(first)) yield ['device', first, value];
    if (first === 'outbox') yield ['payloads', value.command.type, value.command.payload];
    if (collection === 'cover') yield ['device', 'cover', value];
    if (part === 'rows') yield* value.map(([, , row]: Slot) => ['rows', collection, row]);
  }
}

describe('data/contracts, which `npm run contracts` writes', () => {
  it.each(Object.entries(DECLARED))('holds the %s that the code checks', (name, schema) => {
    expect(read(`${name}.schema.json`)).toEqual(JSON.parse(JSON.stringify(schema)));
  });

  it('describes what the server and a phone really store and send', async () => {
    const replies: Sample[] = [];
    const { specimen } = await makeSpecimen((name, reply) => {
      if (name === 'checkIn' || name === 'sync') replies.push(['replies', name, reply]);
    });
    const samples = [...replies, ...serverSamples(specimen), ...deviceSamples(specimen)];
    const names = new Set(samples.map(([contract]) => contract));
    expect([...names].sort()).toEqual(['device', 'payloads', 'replies', 'rows', 'server']);

    const schemas = new Map([...names].map((name) => [name, read(`${name}.schema.json`)]));
    const errors = samples.flatMap(([name, format, value]) =>
      schemaErrors(schemas.get(name), { [format]: value }),
    );
    expect(errors).toEqual([]);
  }, 30_000);
});

describe('a request to sync', () => {
  async function send(fixture: string) {
    const { backend, admin } = await memorySite();
    const data = {
      ...read(`fixtures/wire/${fixture}.json`),
      userId: admin.id,
      device: await admin.device(),
    };
    return sync(backend, { userId: admin.id, data });
  }

  it('is applied when it is valid', async () => {
    expect(await send('valid')).toMatchObject({ outcomes: [{ status: 'applied' }] });
  });

  it('has only its malformed command refused', async () => {
    expect(await send('malformed')).toMatchObject({
      outcomes: [{ status: 'refused', reason: 'The name cannot be empty.' }, { status: 'applied' }],
    });
  });

  it('is told to update when its format is too old', async () => {
    expect(await send('wrong-version')).toEqual({ denied: 'updateRequired' });
  });
});
