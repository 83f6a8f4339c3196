import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { inRoot } from '../root';

const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;
const NOT_FOR_BROWSERS = [
  '**/*.map',
  'metadata.json',
  '_expo/static/js/{ios,android}/**',
  'www.bundle/**',
  // Phones' assets lie directly in this folder, and browsers' in folders below it.
  'assets/*',
];

/**
 * Their names hold their hashes. Chromium compiles a script that is stored under its own address
 * there and then, off the page's thread, so that no first tap waits for that.
 */
const PAGE_SCRIPTS = /\/(index|__common|later\w+|fileFormats)-[\da-f]{32}\.js$/;

/** Makes an exported app keep all its files in the browser: lazy chunks, fonts and wasm too. */
export async function addServiceWorker(directory: string) {
  const page = path.join(directory, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</body>', `${REGISTRATION}\n</body>`));

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: directory,
    globPatterns: ['**/*'],
    globIgnores: NOT_FOR_BROWSERS,
    dontCacheBustURLsMatching: PAGE_SCRIPTS,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  // Workbox only warns of a file that it leaves out, which would then be missing on site.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    entryPoints: [inRoot('apps/mobile/web/serviceWorker.js')],
    outfile: path.join(directory, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
