import { chunksOf } from '@emberseal/domain/media/chunks';
import { safeFileName } from '@emberseal/domain/media/safeFileName';

import { BlobFile, blobOf } from './BlobFile';
import type { SharedFile } from './shareFile';

/** A browser says nothing when it has started a download, and needs the URL until then. */
const KEPT_MS = 10_000;

/** Downloads the file. Each chunk becomes a Blob at once, which the browser may keep on disk. */
export async function shareFile({ name, type, content }: SharedFile): Promise<void> {
  const parts: Blob[] = [];
  for await (const chunk of chunksOf(content)) {
    parts.push(await blobOf(chunk));
  }
  const file = new BlobFile(new Blob(parts, { type }));
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => file.release(), KEPT_MS);
}
