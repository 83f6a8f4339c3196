import { contentHash, HASH_PART_BYTES } from '@emberseal/domain/media/contentHash';
import { fileKey, type FileType } from '@emberseal/domain/media/model';
import type { LocalFile } from '@emberseal/mobile/src/media/LocalFile';
import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';

import { sha256 } from '../sha256';

interface Subject {
  /** As someone who may do anything on the sites `north` and `south` of the organisation `org`. */
  store(): MediaStore;
  /** The platform's own kind of file. */
  fileOf(bytes: Uint8Array<ArrayBuffer>): LocalFile;
}

/** What the app relies on. Any store, a deployment's too, must pass it. */
export function testMediaStore({ store, fileOf }: Subject) {
  let made = 0;
  async function sample(size = 300, type: FileType = 'image/jpeg') {
    made += 1;
    const file = fileOf(new Uint8Array(size).map((_, index) => index + made));
    const hash = await contentHash(file, type, sha256);
    const key = fileKey('org', 'north', { hash });
    const stored = async (at = key) => {
      const got = await store().get(at);
      return got && contentHash(got, type, sha256).finally(() => got.release());
    };
    return { file, hash, key, type, stored };
  }

  test('what is put comes back the same, however often it is fetched', async () => {
    const { file, hash, key, type, stored } = await sample();
    await store().put(key, file, { type });
    expect([await stored(), await stored()]).toEqual([hash, hash]);
  });

  test('a put can be repeated, and leaves its file with the caller', async () => {
    const { file, hash, key, type, stored } = await sample();
    await Promise.all([store().put(key, file, { type }), store().put(key, file, { type })]);
    await store().put(key, file, { type });
    expect(await contentHash(file, type, sha256)).toBe(hash);
    file.release();
    expect(await stored()).toBe(hash);
  });

  test('a file of one site is not found under another', async () => {
    const { file, hash, key, type, stored } = await sample();
    await store().put(key, file, { type });
    expect(await stored(fileKey('org', 'south', { hash }))).toBeNull();
  });

  test('a video of several parts arrives whole, reporting its progress', async () => {
    const { file, hash, key, type, stored } = await sample(HASH_PART_BYTES + 5, 'video/mp4');
    const onProgress = jest.fn();
    await store().put(key, file, { type, onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(file.size);
    expect(await stored()).toBe(hash);
  });

  test('an aborted put rejects and stores nothing', async () => {
    const { file, key, type, stored } = await sample();
    const control = new AbortController();
    control.abort();
    await expect(store().put(key, file, { type, signal: control.signal })).rejects.toBeDefined();
    expect(await stored()).toBeNull();
  });

  test('a removed file is gone, and removing it again succeeds', async () => {
    const { file, key, type, stored } = await sample();
    await store().put(key, file, { type });
    await store().remove(key);
    await store().remove(key);
    expect(await stored()).toBeNull();
  });
}
