import {expect, test} from 'vitest';
import {startOffice} from './support/office.js';

test("a host's quick reply reaches the kiosk in the visitor's language", async () => {
  const office = await startOffice();
  const host = await office.addUser();
  const kiosk = await office.addKiosk();
  const socket = await kiosk.connect();

  const visit = await kiosk.visit(host, {language: 'sv'});
  await socket.event('visit.updated', ({state}) => state === 'delivered');
  expect(office.sent).toMatchObject([
    {channel: 'sms', staff: {id: host.id}, visit: {id: visit.id}},
  ]);
  expect((await host.get('/inbox')).items).toMatchObject([
    {id: visit.id, hostName: 'Anna Berg'},
  ]);

  const {items} = await host.get('/me/quick-replies');
  const {id: quickReplyId} = items.find(
    ({text}) => text.en === 'Coming in 5 min',
  );
  await host.post(`/visits/${visit.id}/reply`, {quickReplyId});

  const answered = await socket.event(
    'visit.updated',
    ({state}) => state === 'answered',
  );
  expect(answered).toMatchObject({
    replyText: 'Kommer om 5 min',
    repliedAs: 'host',
  });
  expect(answered).not.toHaveProperty('repliedBy');
  expect((await host.get('/inbox')).items).toEqual([]);
  expect((await host.get('/visits')).items).toMatchObject([
    {repliedBy: host.id},
  ]);
  expect(office.logs.filter(({level}) => level === 'error')).toEqual([]);
});

test('the OpenAPI document lists the routes with their schemas', async () => {
  const {anyone} = await startOffice({setUp: false});
  const {paths} = await anyone.get('/openapi.json');
  expect(
    paths['/visits'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(
    expect.arrayContaining([
      'id',
      'hostId',
      'visitorName',
      'partySize',
      'language',
    ]),
  );
  expect(paths['/staff/import'].post.requestBody.content).toEqual({
    'application/octet-stream': {schema: {type: 'string', format: 'binary'}},
  });
});
