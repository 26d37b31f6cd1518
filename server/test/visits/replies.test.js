import {expect, test} from 'vitest';
import {
  buttonsOn,
  RECEPTIONIST,
  refusal,
  replyAs,
  startScene,
  TURN_MS,
} from './scene.js';

test('of 50 replies racing by link and by app, exactly one wins', async () => {
  const {office, kiosk, host, notify, submit, read} = await startScene({
    host: {channels: ['sms', 'email']},
  });
  const receptionist = await office.addUser(RECEPTIONIST);
  const socket = await kiosk.connect();
  const visit = await notify();
  const ways = [
    ...office.sent.map(
      ({replyLink}) =>
        (text) =>
          submit(replyLink, {text}),
    ),
    ...[host, receptionist].map(
      (person) => (text) => replyAs(person, visit, {text}),
    ),
  ];

  const responses = await Promise.all(
    Array.from({length: 50}, (_, index) => ways[index % 4](`Reply ${index}`)),
  );
  const winner = responses.findIndex(({status}) => status === 200);
  const losers = responses.filter((_, index) => index !== winner);
  expect(losers).toHaveLength(49);
  for (const {status, body} of losers) {
    expect([status, JSON.stringify(body)]).toEqual([
      409,
      expect.stringContaining('Already answered'),
    ]);
  }
  expect(await read(visit)).toMatchObject({
    replyText: `Reply ${winner}`,
    repliedBy: winner % 4 === 3 ? receptionist.id : host.id,
  });
  await socket.event('visit.updated', ({state}) => state === 'answered');
  const shown = socket.events.map(({data}) => data?.replyText).filter(Boolean);
  expect(new Set(shown)).toEqual(new Set([`Reply ${winner}`]));
});

test('a reply and a cancel that race agree on which came first', async () => {
  const {office, host, notify, cancel, read} = await startScene();
  for (let round = 0; round < 10; round++) {
    const visit = await notify();
    const [reply, {state}] = await Promise.all([
      replyAs(host, visit),
      cancel(visit),
    ]);
    expect(reply.status).toBe(state === 'answered' ? 200 : 409);
    expect((await read(visit)).state).toBe(state);
    await office.advance(TURN_MS);
  }
});

test('a receptionist answers for a host, whose own reply is then refused', async () => {
  const {office, host, notify} = await startScene();
  const receptionist = await office.addUser(RECEPTIONIST);
  const visit = await notify();
  expect(
    (await replyAs(receptionist, visit, {text: ' <i>Sit</i>  down '})).body,
  ).toMatchObject({
    state: 'answered',
    replyText: '<i>Sit</i> down',
    repliedBy: receptionist.id,
    repliedByName: 'Rita Desk',
  });
  expect(await replyAs(host, visit)).toMatchObject(
    refusal(409, 'already_answered'),
  );
});

test('the replier reads their language; the visitor gets theirs, else the default, else any', async () => {
  const scene = await startScene({
    organisation: {defaultLanguage: 'sv'},
    host: {language: 'de'},
  });
  const {office, host, notify, open, submit, linkOf, read} = scene;
  await host.put('/me/quick-replies', {
    items: [
      {text: {de: 'Eins', sv: 'Ett', fi: 'Yksi'}},
      {text: {de: 'Zwei', sv: 'Två'}},
      {text: {de: 'Drei'}},
    ],
  });
  for (const [tapped, shown] of [
    ['Eins', 'Yksi'],
    ['Zwei', 'Två'],
    ['Drei', 'Drei'],
  ]) {
    const visit = await notify(host, {language: 'fi'});
    const quickReplyId = buttonsOn((await open(linkOf(host))).body)[tapped];
    expect((await submit(linkOf(host), {quickReplyId})).body).toContain(tapped);
    expect((await read(visit)).replyText).toBe(shown);
    await office.advance(TURN_MS);
  }
});

test("a person's own quick replies replace the organisation's while they have any", async () => {
  const {host, notify, open, linkOf} = await startScene();
  const visit = await notify();
  const offered = async () => buttonsOn((await open(linkOf(host))).body);
  const defaults = await offered();
  expect(defaults).toHaveProperty(['Coming in 5 min']);

  await host.put('/me/quick-replies', {items: [{text: {en: 'Mine'}}]});
  expect(Object.keys(await offered())).toEqual(['Mine']);
  expect(
    await replyAs(host, visit, {quickReplyId: defaults['Coming in 5 min']}),
  ).toMatchObject(refusal(404, 'unknown_quick_reply'));

  await host.put('/me/quick-replies', {items: []});
  expect(await offered()).toEqual(defaults);
});

test('a reply is one choice, and a text has 120 characters at most', async () => {
  const {host, notify} = await startScene();
  const visit = await notify();
  for (const reply of [
    {},
    {text: ' '},
    {text: 'a'.repeat(121)},
    {text: 'a', quickReplyId: 'b'},
  ]) {
    expect(await replyAs(host, visit, reply)).toMatchObject(
      refusal(400, 'invalid'),
    );
  }
  expect((await replyAs(host, visit, {text: 'a'.repeat(120)})).status).toBe(
    200,
  );
});
