import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

export async function sourcesOfMaps(files: readonly string[]): Promise<string[]> {
  const sources = files.map(async (file) => {
    const map: { sources: string[] } = JSON.parse(await readFile(file, 'utf8'));
    return map.sources;
  });
  return (await Promise.all(sources)).flat();
}

/** The source files of every bundle in an export, from its source maps. */
export async function sourcesOfExport(directory: string): Promise<string[]> {
  const files = await readdir(directory, { recursive: true });
  const maps = files.filter((file) => /\.(js|hbc)\.map$/.test(file));
  return sourcesOfMaps(maps.map((file) => path.join(directory, file)));
}

/** Takes paths from the repository's root, as Metro and esbuild list them. */
export function assertOnlyProductCode(sources: readonly string[]) {
  const strays = new Set(sources.filter((file) => /^[./]*(dev|test|bench)\/|__tests__/.test(file)));
  if (strays.size > 0) {
    throw new Error(`A release must hold no development code, but has ${[...strays].join(', ')}.`);
  }
}
