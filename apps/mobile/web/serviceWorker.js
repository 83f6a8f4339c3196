import { clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const TAKE_OVER = 'take-over';

clientsClaim();
precache(self.__WB_MANIFEST);
const openApp = createHandlerBoundToURL('/index.html');

async function reloadsOnlyTab({ request }) {
  const isReload = request.cache === 'no-cache';
  return isReload && (await self.clients.matchAll()).length <= 1;
}

// A new version deletes the files of the old one, so it waits while any tab may need them. It takes
// over when the last tab closes, or when the user reloads the only one.
registerRoute(
  new NavigationRoute(async (navigation) => {
    const { waiting } = self.registration;
    if (!waiting || !(await reloadsOnlyTab(navigation))) return openApp(navigation);
    waiting.postMessage(TAKE_OVER);
    return new Response('', { headers: { Refresh: '0', 'Content-Type': 'text/html' } });
  }),
);
addRoute();

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) self.skipWaiting();
});
