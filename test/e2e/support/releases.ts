import { createServer } from 'node:http';

import { listenOnFreePort } from '../../../dev/stack/listening';
import { APP_URL } from '../../stack/appUrl';

/** Serves the app as numbered releases, each with its number in `<html data-release>`. */
export async function hostReleases() {
  let release = 1;
  const stamp = (text: string) =>
    text
      .replace('<html', `<html data-release="${release}"`)
      .replace('url:"index.html",revision:"', (entry) => entry + release);

  const server = createServer(async ({ url = '/' }, response) => {
    const file = await fetch(APP_URL + url);
    const changes = ['/', '/index.html', '/sw.js'].includes(url);
    response.setHeader('Content-Type', file.headers.get('Content-Type') ?? '');
    response.end(changes ? stamp(await file.text()) : Buffer.from(await file.arrayBuffer()));
  });
  return { ...(await listenOnFreePort(server)), publishNext: () => release++ };
}
