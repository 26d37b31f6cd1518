import {expect} from './test.js';

export const rowsOf = (kiosk) => kiosk.getByTestId('staff-row');

export const type = (kiosk, query) =>
  kiosk.getByTestId('staff-search').fill(query);

/** Waits until exactly these rows are listed, in this order. */
export async function expectRows(kiosk, texts) {
  await expect(rowsOf(kiosk)).toHaveCount(texts.length);
  await expect(rowsOf(kiosk)).toContainText(texts);
}

/** Opens the list of all visible staff. */
export async function listEveryone(kiosk) {
  await type(kiosk, '');
  await kiosk.getByTestId('staff-search').click();
}

export const storedText = (kiosk) =>
  kiosk.evaluate(async () => {
    const settled = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await settled(indexedDB.open('reception-directory'));
    const [name] = database.objectStoreNames;
    const values = await settled(
      database.transaction(name).objectStore(name).getAll(),
    );
    database.close();
    return values.join();
  });

/** Waits until the kiosk has all that it needs to start offline and find this person. */
export async function untilKept(kiosk, {id}) {
  await kiosk.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => storedText(kiosk)).toContain(id);
}
