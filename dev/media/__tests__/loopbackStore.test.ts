import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BlobFile } from '@emberseal/mobile/src/media/files/BlobFile';

import { nodeStore } from '../nodeStore';
import { createMediaServer } from '../server';
import { testMediaStore } from './contract';

const directory = mkdtempSync(path.join(tmpdir(), 'emberseal-media-'));
const server = createMediaServer({
  directory,
  rightsOf: async () => ({ role: 'admin', level: 'write' }),
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

function store() {
  const { port } = server.address() as AddressInfo;
  return nodeStore({ url: `http://127.0.0.1:${port}`, token: async () => 'admin' });
}

testMediaStore({ store, fileOf: (bytes) => new BlobFile(new Blob([bytes])) });

test('bytes that do not match the hash in their key are refused, as is a malformed key', async () => {
  const key = `org/north/${'a'.repeat(64)}`;
  const file = new BlobFile(new Blob(['cut short']));
  await expect(store().put(key, file, { type: 'image/jpeg' })).rejects.toThrow('422');
  expect(await store().get(key)).toBeNull();
  await expect(store().put('org/photo.jpg', file, { type: 'image/jpeg' })).rejects.toThrow('404');
});
