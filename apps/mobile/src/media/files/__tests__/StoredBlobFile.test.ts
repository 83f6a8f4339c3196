import { randomBytes } from 'node:crypto';

import { MB } from '@emberseal/domain/limits';

import { blobOf } from '../BlobFile';
import { StoredBlobFile } from '../StoredBlobFile';

const text = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

function stored() {
  const blob = new Blob(['fire seal']);
  const [slice, stream] = [jest.spyOn(blob, 'slice'), jest.spyOn(blob, 'stream')];
  return { file: new StoredBlobFile(blob), blob, slice, stream };
}

test('a whole read neither slices nor copies what is stored', async () => {
  const { file, slice, stream } = stored();

  expect(text(await file.read())).toBe('fire seal');
  expect(text(await file.read(0, 4096))).toBe('fire seal');
  expect(slice).not.toHaveBeenCalled();
  expect(stream).not.toHaveBeenCalled();
});

test('parts, and other Blobs, are made from one copy', async () => {
  const { file, blob, slice, stream } = stored();

  expect(text(await file.read(0, 4))).toBe('fire');
  expect(text(await file.read(5))).toBe('seal');
  expect(await (await blobOf(file, 'text/plain')).text()).toBe('fire seal');
  expect(await file.asPart()).not.toBe(blob);
  expect(slice).not.toHaveBeenCalled();
  expect(stream).toHaveBeenCalledTimes(1);
});

test('a large file is read whole, though never in one piece', async () => {
  const content = randomBytes(20 * MB);
  const blob = new Blob([content.subarray(0, MB), content.subarray(MB)]);
  const atOnce = jest.spyOn(blob, 'arrayBuffer');

  expect(content.equals(await new StoredBlobFile(blob).read())).toBe(true);
  expect(atOnce).not.toHaveBeenCalled();
});
