import { contentHash, readableBytes } from '@emberseal/domain/media/contentHash';
import { fileKey, type FileRef, type FileType } from '@emberseal/domain/media/model';

import { BlobFile, blobOf } from '@emberseal/mobile/src/media/files/BlobFile';
import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';
import type { Http } from './http';
import { http } from './http.web';
import { httpStore, type StoreAddress } from './httpStore';
import { sha256 } from './sha256';

const nodeHttp: Http = {
  download: http.download,
  async upload({ url, headers, signal, onProgress }, file) {
    const { status } = await fetch(url, {
      method: 'PUT',
      headers,
      signal,
      body: await blobOf(file),
    });
    onProgress?.(file.size);
    return status;
  },
};

/** The loopback store, for seeds and tests. */
export const nodeStore = (address: StoreAddress) => httpStore(nodeHttp, address);

/** Uploads bytes as the app would, and gives the reference that a command names them by. */
export async function putBytes(
  store: MediaStore,
  { orgId, scope }: Readonly<{ orgId: string; scope: string }>,
  bytes: Uint8Array,
  type: FileType,
): Promise<FileRef> {
  const hash = await contentHash(readableBytes(bytes), type, sha256);
  await store.put(fileKey(orgId, scope, { hash }), new BlobFile(await blobOf(bytes)), { type });
  return { hash, type, bytes: bytes.length };
}
