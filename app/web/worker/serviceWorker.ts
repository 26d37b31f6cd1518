import {matchPrecache, precacheAndRoute} from 'workbox-precaching';

declare const self: ServiceWorkerGlobalScope;

const APP_PAGE = /^\/(app(\/|$)|$)/;
const WAIT_FOR_SERVER_MS = 2000;

/** The server's own page when it answers, so that a reload always brings the newest version. */
async function appPage(request: Request): Promise<Response> {
  const stored = await matchPrecache('/index.html');
  if (!stored) {
    return fetch(request);
  }
  return Promise.race([
    fetch(request).then(
      (response) => (response.status < 500 ? response : stored),
      () => stored,
    ),
    new Promise<Response>((resolve) =>
      setTimeout(resolve, WAIT_FOR_SERVER_MS, stored),
    ),
  ]);
}

async function showApp(data: unknown): Promise<void> {
  const windows = await self.clients.matchAll({type: 'window'});
  const open = windows.find(
    ({url, frameType}) =>
      frameType === 'top-level' && APP_PAGE.test(new URL(url).pathname),
  );
  open?.postMessage({type: 'notification.click', data});
  await (open?.focus() ?? self.clients.openWindow('/app/'));
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) =>
  event.waitUntil(self.clients.claim()),
);

// Reply links, tickets, the demo page and the API are left to the network.
self.addEventListener('fetch', (event) => {
  const {mode, url} = event.request;
  if (mode === 'navigate' && APP_PAGE.test(new URL(url).pathname)) {
    event.respondWith(appPage(event.request));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showApp(event.notification.data));
});

precacheAndRoute(self.__WB_MANIFEST);
