import { clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const TAKE_OVER = 'take-over';

/** It reloads only once the new version is in charge: a request during the change can go unanswered. */
const HANDING_OVER = `<link rel="icon" href="data:,"><script>
  navigator.serviceWorker.oncontrollerchange = () => location.reload();
  navigator.serviceWorker.ready.then(({ waiting }) =>
    waiting ? waiting.postMessage('${TAKE_OVER}') : location.reload(),
  );
</script>`;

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
    return new Response(HANDING_OVER, { headers: { 'Content-Type': 'text/html' } });
  }),
);
addRoute();

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) self.skipWaiting();
});
