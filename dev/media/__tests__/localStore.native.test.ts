import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { cachedFile } from '@emberseal/mobile/src/media/files/diskFile';

import { http } from '../http';
import { localStore } from '../localStore';
import { testMediaStore } from './contract';

test('a phone moves a file to and from the dev store on disk, and reports its progress', async () => {
  const call = { url: 'http://127.0.0.1/key', headers: {}, onProgress: jest.fn() };
  const file = await http.download(call);
  expect(file.uri).toContain(Paths.cache.uri);

  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 3, totalBytes: 3 });
    return { status: 204, body: '', headers: {} };
  });
  expect(await http.upload(call, file)).toBe(204);
  expect(upload).toHaveBeenCalledWith(call.url, expect.objectContaining({ httpMethod: 'PUT' }));
  expect(call.onProgress).toHaveBeenLastCalledWith(3);
  file.release();
  expect(new File(file.uri).exists).toBe(false);
});

testMediaStore({
  store: () => localStore,
  fileOf(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.write(bytes);
    return cachedFile(file.uri);
  },
});
