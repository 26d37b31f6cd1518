// Absent over plain HTTP.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

let worker = workers?.controller;
let isReady = false;
const listeners = new Set<() => void>();

workers?.addEventListener('controllerchange', () => {
  // The first worker to take over a page has the very version that the page runs.
  isReady = Boolean(worker);
  worker = workers.controller;
  if (isReady) {
    listeners.forEach((listener) => listener());
  }
});

export function lookForUpdate(): void {
  workers
    ?.getRegistration()
    .then((registration) => registration?.update())
    // The server went away again: the next connection looks anew.
    .catch(() => {});
}

/** Tells when a newer version has been fetched whole, and so can start offline too. */
export function onUpdateReady(listener: () => void): () => void {
  listeners.add(listener);
  if (isReady) {
    listener();
  }
  return () => listeners.delete(listener);
}

export function switchToUpdate(): void {
  window.location.reload();
}
