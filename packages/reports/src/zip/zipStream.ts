import { Zip, ZipPassThrough } from 'fflate';

import { chunksOf, type Content } from '@emberseal/domain/media/chunks';

export interface ZipEntry {
  path: string;
  content: Content;
}

/** A ZIP, a chunk at a time. Entries are stored as they are: most are compressed already. */
export async function* zipStream(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  for await (const { path, content } of entries) {
    const file = new ZipPassThrough(path);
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
