import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { chunksOf, type Content } from '@emberseal/domain/media/chunks';

export interface ZipEntry {
  path: string;
  content: Content;
}

/** A ZIP, a chunk at a time. Photos and PDFs gain nothing from `compress`. */
export async function* zipStream(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
  { compress = false } = {},
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  for await (const { path, content } of entries) {
    const file = compress ? new ZipDeflate(path, { level: 2 }) : new ZipPassThrough(path);
    zip.add(file);
    for await (const chunk of chunksOf(content)) {
      file.push(chunk);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready.splice(0);
}
