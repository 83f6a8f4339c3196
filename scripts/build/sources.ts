import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** The source files of every bundle in an export, from its source maps. */
export async function sourcesOfExport(directory: string): Promise<string[]> {
  const files = await readdir(directory, { recursive: true });
  const sources = files
    .filter((file) => /\.(js|hbc)\.map$/.test(file))
    .map(async (file) => {
      const map: { sources: string[] } = JSON.parse(
        await readFile(path.join(directory, file), 'utf8'),
      );
      return map.sources;
    });
  return (await Promise.all(sources)).flat();
}

/** Takes paths from the repository's root, as Metro and esbuild list them. */
export function assertOnlyProductCode(sources: readonly string[]) {
  const strays = new Set(sources.filter((file) => /^[./]*(dev|test|bench)\/|__tests__/.test(file)));
  if (strays.size > 0) {
    throw new Error(`A release must hold no development code, but has ${[...strays].join(', ')}.`);
  }
}
