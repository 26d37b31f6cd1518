import {describe, expect, test} from 'vitest';
import {visitTo} from '../support/furnish.js';
import {
  HALF_HOUR_MS,
  RECEPTIONIST,
  refusal,
  replyAs,
  startScene,
  TIMEOUT_MS,
  TURN_MS,
} from './scene.js';

describe('sending', () => {
  test('a visit is sent, then delivered, and the kiosk hears of it', async () => {
    const {kiosk, host} = await startScene();
    const socket = await kiosk.connect();
    const visit = await kiosk.visit(host);
    expect(visit).toMatchObject({
      state: 'sent',
      delivered: false,
      unreachable: false,
    });
    expect(Date.parse(visit.expiresAt) - Date.parse(visit.createdAt)).toBe(
      TIMEOUT_MS,
    );

    const later = await socket.event(
      'visit.updated',
      ({delivered}) => delivered,
    );
    expect(later.state).toBe('delivered');
    expect(later.version).toBeGreaterThan(visit.version);
    expect(later).not.toHaveProperty('deliveries');
  });

  test('the same id again gives the same visit and notifies nobody twice', async () => {
    const {office, kiosk, host, settled} = await startScene();
    const request = visitTo(host);
    const visits = await Promise.all(
      Array.from({length: 5}, () => kiosk.post('/visits', request)),
    );
    expect(new Set(visits.map(({id}) => id))).toEqual(new Set([request.id]));
    expect((await settled(request)).deliveries).toHaveLength(1);
    expect(office.sent).toHaveLength(1);

    const other = await office.addKiosk();
    expect(await other.call('POST', '/visits', request)).toMatchObject(
      refusal(409, 'id_taken'),
    );
    await office.admin.delete(`/staff/${host.id}`);
    expect(await kiosk.post('/visits', request)).toMatchObject({
      id: request.id,
    });
  });

  test('a kiosk sends one notice in 10 s, and is told how long is left', async () => {
    const {office, kiosk, host} = await startScene();
    const send = () => kiosk.call('POST', '/visits', visitTo(host));
    const together = await Promise.all([send(), send(), send()]);
    expect(together.map(({status}) => status).sort()).toEqual([200, 429, 429]);

    await office.advance(7000);
    const early = await send();
    expect(early).toMatchObject(refusal(429, 'too_soon'));
    expect(early.headers.get('retry-after')).toBe('3');
    await office.advance(3000);
    expect((await send()).status).toBe(200);
    expect((await office.admin.get('/visits')).items).toHaveLength(2);
  });

  test('a repeat, a refusal and "Try reception" do not use the turn', async () => {
    const {kiosk, host, notify, expire, escalate} = await startScene();
    const visit = await expire(await notify());
    await kiosk.post('/visits', visitTo(host, {id: visit.id}));
    expect(
      await kiosk.call('POST', '/visits', visitTo({id: 'nobody'})),
    ).toMatchObject(refusal(404, 'unknown_host'));
    expect((await escalate(visit)).status).toBe(200);
    expect((await kiosk.call('POST', '/visits', visitTo(host))).status).toBe(
      200,
    );
  });

  test('a wrong request names its field and stores nothing', async () => {
    const {office, kiosk, host} = await startScene();
    for (const [field, fields] of [
      ['partySize', {partySize: 0}],
      ['partySize', {partySize: 51}],
      ['partySize', {partySize: 1, isGroup: true}],
      ['visitorName', {visitorName: ' A '}],
      ['visitorName', {visitorName: 'A'.repeat(61)}],
      ['language', {language: 'xx'}],
    ]) {
      expect(
        await kiosk.call('POST', '/visits', visitTo(host, fields)),
      ).toMatchObject({status: 400, body: {error: {field}}});
    }
    expect((await office.admin.get('/visits')).items).toEqual([]);
    const group = {visitorName: 'Class 5B', partySize: 50, isGroup: true};
    expect(await kiosk.visit(host, group)).toMatchObject(group);
  });

  test("a host outside the kiosk's sub-companies is unknown", async () => {
    const {office, kiosk} = await startScene();
    const {id} = await office.admin.post('/sub-companies', {name: 'Other'});
    const stranger = await office.addStaff({subCompanyId: id});
    expect(
      await kiosk.call('POST', '/visits', visitTo(stranger)),
    ).toMatchObject(refusal(404, 'unknown_host'));
  });

  test('a locked door may send one person 5 unanswered notices an hour', async () => {
    const {office, kiosk, host} = await startScene({kiosk: {outside: true}});
    const ring = async (person) => {
      await office.advance(TURN_MS);
      return kiosk.call('POST', '/visits', visitTo(person));
    };
    await replyAs(host, (await ring(host)).body);
    for (let count = 0; count < 5; count++) {
      expect((await ring(host)).status).toBe(200);
    }
    const sixth = await ring(host);
    expect(sixth).toMatchObject(refusal(429, 'host_limit'));
    expect((await ring(await office.addStaff())).status).toBe(200);

    await office.advance(sixth.headers.get('retry-after') * 1000 - 2 * TURN_MS);
    expect((await ring(host)).status).toBe(200);
  });
});

describe('time', () => {
  test('a visit expires at its deadline with no kiosk watching', async () => {
    const {office, notify, read, until} = await startScene();
    const visit = await notify();
    await office.advance(TIMEOUT_MS - 1000);
    expect((await read(visit)).state).toBe('delivered');
    await office.advance(1000);
    await until(visit, {state: 'expired'});
  });

  test('an expired visit stays in the inbox and takes a late reply for 30 minutes', async () => {
    const {office, host, notify, expire} = await startScene();
    const second = await office.addKiosk();
    const missed = await second.visit(host);
    const late = await expire(await notify());

    await office.advance(HALF_HOUR_MS - 1);
    expect((await host.get('/inbox')).items).toMatchObject([
      {state: 'expired'},
      {state: 'expired'},
    ]);
    expect((await replyAs(host, late)).body.state).toBe('answered');

    await office.advance(1);
    expect((await host.get('/inbox')).items).toEqual([]);
    expect(await replyAs(host, missed)).toMatchObject(
      refusal(410, 'visit_too_old'),
    );
    expect((await host.get('/visits')).items).toHaveLength(2);
  });
});

describe('"Try reception"', () => {
  test('starts a new round with a new deadline, once', async () => {
    const {office, notify, expire, escalate, settled} = await startScene();
    const receptionist = await office.addUser(RECEPTIONIST);
    const visit = await notify();
    expect(await escalate(visit)).toMatchObject(
      refusal(409, 'cannot_escalate'),
    );

    await expire(visit);
    await Promise.all([escalate(visit), escalate(visit), escalate(visit)]);
    expect(await settled(visit)).toMatchObject({
      state: 'escalated',
      viaReception: true,
      delivered: true,
      expiresAt: new Date(office.clock.now() + TIMEOUT_MS).toISOString(),
      deliveries: [{round: 0}, {round: 1, staffId: receptionist.id}],
    });
    expect((await receptionist.get('/inbox')).items).toMatchObject([
      {id: visit.id},
    ]);

    const {version} = await expire(visit);
    expect((await escalate(visit)).body).toMatchObject({
      state: 'expired',
      version,
    });
    expect(office.sent).toHaveLength(2);
  });

  test('works at once when the host is unreachable', async () => {
    const {office, host, notify, escalate, until} = await startScene();
    await office.addStaff(RECEPTIONIST);
    office.sender.fails = ({staff}) => staff.id === host.id;
    const visit = await notify();
    expect(visit).toMatchObject({state: 'sent', unreachable: true});

    await escalate(visit);
    await until(visit, {
      state: 'escalated',
      unreachable: false,
      delivered: true,
    });
  });

  test("is unreachable when reception's channels fail, though the host's SMS was sent", async () => {
    const {office, kiosk, notify, expire, escalate} = await startScene();
    await office.addStaff({...RECEPTIONIST, channels: ['sms', 'email']});
    const visit = await expire(await notify());
    const socket = await kiosk.connect();
    office.sender.fails = () => true;

    await escalate(visit);
    expect(
      await socket.event('visit.updated', ({unreachable}) => unreachable),
    ).toMatchObject({state: 'escalated', delivered: false});
  });
});

describe('final states', () => {
  test('a cancelled visit takes no reply, expiry or escalation', async () => {
    const {office, host, notify, cancel, escalate, read} = await startScene();
    const visit = await notify();
    const {state, version} = await cancel(visit);
    expect(state).toBe('cancelled');
    expect(await replyAs(host, visit)).toMatchObject(
      refusal(409, 'visit_cancelled'),
    );
    expect((await host.get('/inbox')).items).toEqual([]);

    await office.advance(TIMEOUT_MS);
    expect((await escalate(visit)).status).toBe(409);
    expect(await read(visit)).toMatchObject({state, version});
  });

  test('a cancel that comes late leaves an answered or expired visit as it is', async () => {
    const {host, notify, cancel, expire} = await startScene();
    const visit = await expire(await notify());
    expect((await cancel(visit)).state).toBe('expired');
    await replyAs(host, visit);
    expect(await cancel(visit)).toMatchObject({
      state: 'answered',
      replyText: 'Coming',
    });
  });
});
