import {expect, test} from 'vitest';
import {PAGE_SIZE} from '../../src/database/paging';
import {RECEPTIONIST, replyAs, startScene, TURN_MS} from './scene.js';

test("a receptionist's pages hold each visit once, newest first", async () => {
  const {office, kiosk, host} = await startScene();
  const receptionist = await office.addUser({
    ...RECEPTIONIST,
    channels: ['sms', 'email'],
  });
  const newestFirst = [];
  for (let count = 0; count < PAGE_SIZE + 5; count++) {
    newestFirst.unshift(
      (await kiosk.visit([host, receptionist, null][count % 3])).id,
    );
    await office.advance(TURN_MS);
  }

  for (const path of ['/inbox', '/visits']) {
    const first = await receptionist.get(path);
    const second = await receptionist.get(`${path}?after=${first.next}`);
    expect([...first.items, ...second.items].map(({id}) => id)).toEqual(
      newestFirst,
    );
    expect(second.next).toBeNull();
  }
  const {items} = await host.get('/visits');
  expect(new Set(items.map(({hostId}) => hostId))).toEqual(new Set([host.id]));
});

test("a deleted host's visit stays, without their name", async () => {
  const {office, host, notify, read} = await startScene();
  const visit = await notify();
  await replyAs(host, visit);
  await office.admin.delete(`/staff/${host.id}`);
  expect(await read(visit)).toMatchObject({
    hostId: host.id,
    hostName: null,
    repliedByName: null,
    replyText: 'Coming',
    deliveries: [{recipientName: null}],
  });
});
