import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { cachedFile } from '@emberseal/mobile/src/media/files/diskFile';
import type { LocalFile } from '@emberseal/mobile/src/media/LocalFile';
import type { TransferOptions } from '@emberseal/mobile/src/media/MediaStore';

export type Call = TransferOptions & { url: string; headers: Record<string, string> };

/** How a platform moves a file over HTTP without holding it in memory. */
export interface Http {
  /** Gives the reply's status. */
  upload(call: Call, file: LocalFile): Promise<number>;
  /** Rejects unless the status is 2xx. */
  download(call: Call): Promise<LocalFile>;
}

export const http: Http = {
  async upload({ url, headers, signal, onProgress }, file) {
    const { status } = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    });
    return status;
  },

  async download({ url, headers, signal, onProgress }) {
    const { uri } = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    return cachedFile(uri);
  },
};
