import {expect, test} from 'vitest';
import {outcomes, RECEPTIONIST, replyAs, startScene, TURN_MS} from './scene.js';

const notified = ({deliveries}, round = 0) =>
  deliveries
    .filter((delivery) => delivery.round === round)
    .map(({recipientName}) => recipientName.split(' ')[0])
    .sort();

/** Own and Extra cover the host's sub-company; Elsewhere does not; Away is on holiday. */
async function withReception(options) {
  const scene = await startScene(options);
  const {admin, addUser, subCompany} = scene.office;
  const other = await admin.post('/sub-companies', {name: 'Other'});
  const add = (firstName, fields) =>
    addUser({...RECEPTIONIST, firstName, ...fields});
  const desk = {
    own: await add('Own'),
    extra: await add('Extra', {
      subCompanyId: other.id,
      receptionFor: [subCompany.id],
    }),
    elsewhere: await add('Elsewhere', {subCompanyId: other.id}),
    away: await add('Away'),
  };
  await addUser({role: 'admin', firstName: 'Admin'});
  const sendOnHoliday = ({id}, statusUntil) =>
    admin.patch(`/staff/${id}/status`, {status: 'holiday', statusUntil});
  await sendOnHoliday(desk.away);
  return {...scene, desk, sendOnHoliday};
}

test('every channel that is set and has an address is used; a call only when the host is in', async () => {
  const {office, host, notify} = await startScene({
    host: {channels: ['sms', 'email', 'call']},
  });
  expect(outcomes(await notify())).toEqual(['email sent', 'sms sent']);

  await host.patch(`/staff/${host.id}/status`, {isIn: true});
  await office.advance(TURN_MS);
  const visit = await notify();
  expect(outcomes(visit)).toEqual(['call sent', 'email sent', 'sms sent']);
  expect(visit.viaReception).toBe(false);

  await office.admin.patch(`/staff/${host.id}`, {phone: null});
  await office.advance(TURN_MS);
  expect(outcomes(await notify())).toEqual(['email sent']);
});

test('for a host on holiday the covering receptionists are told whom the visitor wants', async () => {
  const {office, host, notify, sendOnHoliday} = await withReception();
  await sendOnHoliday(
    host,
    new Date(office.clock.now() + TURN_MS).toISOString(),
  );
  const visit = await notify();
  expect(visit.viaReception).toBe(true);
  expect(notified(visit)).toEqual(['Extra', 'Own']);
  expect(office.sent[0].visit.hostName).toBe('Anna Berg');

  await office.advance(TURN_MS);
  await expect.poll(() => host.get('/me')).toMatchObject({status: 'available'});
  expect(notified(await notify())).toEqual(['Anna']);
  expect(office.sent.at(-1).visit.hostName).toBeNull();
});

test('a host with no usable channel, and no host at all, go to reception', async () => {
  const {office, notify} = await withReception();
  for (const host of [
    await office.addStaff({channels: []}),
    await office.addStaff({channels: ['call']}),
    null,
  ]) {
    const visit = await notify(host);
    expect([visit.viaReception, notified(visit)]).toEqual([
      true,
      ['Extra', 'Own'],
    ]);
    await office.advance(TURN_MS);
  }
});

test('when nobody covers it all receptionists are told, and may answer', async () => {
  const {kiosk, desk, notify, read, sendOnHoliday} = await withReception();
  await sendOnHoliday(desk.own);
  await sendOnHoliday(desk.extra);
  const visit = await notify(null);
  expect(notified(visit)).toEqual(['Elsewhere']);
  expect((await desk.elsewhere.get('/inbox')).items).toHaveLength(1);

  await replyAs(desk.elsewhere, visit);
  expect((await read(visit)).repliedBy).toBe(desk.elsewhere.id);
  const shown = await kiosk.get(`/visits/${visit.id}`);
  expect(shown.repliedAs).toBe('reception');
  expect(JSON.stringify(shown)).not.toMatch(
    new RegExp(`${desk.elsewhere.id}|Elsewhere`),
  );
});

test('"Try reception" goes to all who are not on holiday, and gives them the right to answer', async () => {
  const {desk, notify, expire, escalate, settled} = await withReception();
  const visit = await expire(await notify());
  expect((await replyAs(desk.elsewhere, visit)).status).toBe(403);

  await escalate(visit);
  expect(notified(await settled(visit), 1)).toEqual([
    'Elsewhere',
    'Extra',
    'Own',
  ]);
  expect((await replyAs(desk.elsewhere, visit)).status).toBe(200);
});

test('with nobody to notify the visit is unreachable from the start', async () => {
  const {kiosk} = await startScene();
  expect(await kiosk.visit(null)).toMatchObject({
    state: 'sent',
    viaReception: true,
    unreachable: true,
  });
});

test('events reach those who may read the visit, and nobody else', async () => {
  const {office, host, desk, notify} = await withReception();
  const readers = [host, desk.own, desk.extra, office.admin];
  const others = [
    desk.elsewhere,
    await office.addUser(),
    await office.addKiosk(),
  ];
  const connect = (clients) =>
    Promise.all(clients.map((client) => client.connect()));
  const [told, untold] = [await connect(readers), await connect(others)];

  const {id} = await notify();
  for (const socket of told) {
    expect(await socket.event('visit.updated')).toMatchObject({id});
  }
  for (const socket of untold) {
    socket.send({type: 'ping'});
    await socket.event('pong');
    expect(JSON.stringify(socket.events)).not.toContain(id);
  }
});
