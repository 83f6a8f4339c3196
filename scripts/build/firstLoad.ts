import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { sumOf } from '@emberseal/domain/lists/sumOf';

import { sourcesOfMaps } from './sources';

const MOST_BYTES = 2_300_000;
/** Inter in three weights, and the icons. */
const MOST_FONTS = 4;
const LOADED_LATER = [
  '@firebase/firestore',
  'barcode-detector',
  'heic-to',
  'papaparse',
  'pdfjs-dist',
  'pdfkit',
  'react-native-reanimated',
  'read-excel-file',
  'write-excel-file',
];

type FirstLoad = Readonly<{ bytes: number; sources: readonly string[]; fonts: readonly string[] }>;

/** The scripts that a browser runs before it shows anything, and the fonts that ship with them. */
export async function firstLoadOf(directory: string): Promise<FirstLoad> {
  const page = await readFile(path.join(directory, 'index.html'), 'utf8');
  const scripts = (page.match(/(?<=<script src=")[^"]+/g) ?? []).map((script) =>
    path.join(directory, script),
  );
  if (scripts.length === 0) throw new Error('The exported page names no script.');
  const files = await readdir(directory, { recursive: true });
  return {
    bytes: sumOf(await Promise.all(scripts.map((script) => stat(script))), ({ size }) => size),
    sources: await sourcesOfMaps(scripts.map((script) => `${script}.map`)),
    fonts: files.filter((file) => /^assets.*\.(ttf|otf|woff2?)$/.test(file)),
  };
}

export function assertSmall({ bytes, sources, fonts }: FirstLoad): void {
  const early = LOADED_LATER.filter((name) =>
    sources.some((file) => file.includes(`node_modules/${name}/`)),
  );
  if (early.length > 0) {
    throw new Error(`The first load holds ${early.join(', ')}. Load each through one import().`);
  }
  if (bytes > MOST_BYTES) {
    throw new Error(`The first load is ${bytes} bytes of script, over the limit of ${MOST_BYTES}.`);
  }
  if (fonts.length > MOST_FONTS) {
    throw new Error(`The app uses ${MOST_FONTS} fonts, but ships ${fonts.join(', ')}.`);
  }
}
