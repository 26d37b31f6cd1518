import {DAY_MS, HOUR_MS} from '@reception/core/time/durations';
import {expect, test} from 'vitest';
import {startOffice} from '../support/office.js';

test("visitors' names and plates are kept until an admin sets a number of days", async () => {
  const office = await startOffice();
  const host = await office.addUser();
  const kiosk = await office.addKiosk();
  const old = await kiosk.visit(host, {
    visitorName: 'Olga Old',
    company: 'Old Ltd',
  });
  await host.post(`/visits/${old.id}/reply`, {text: 'Coming, Olga'});
  const ticket = await kiosk.post('/parking', {
    plate: 'OLD-1',
    hostId: host.id,
  });
  const ticketPage = () => office.anyone.get(ticket.checkUrl);

  await office.advance(31 * DAY_MS);
  // A stop waits for the housekeeping that the start began.
  await office.restart();
  await office.restart();
  expect((await host.get(`/visits/${old.id}`)).visitorName).toBe('Olga Old');
  expect(await ticketPage()).toContain('OLD-1');

  const recent = await kiosk.visit(host, {visitorName: 'Rita Recent'});
  await office.admin.patch('/organisation', {eraseAfterDays: 30});
  await office.advance(HOUR_MS);
  await expect
    .poll(async () => (await office.anyone.call('GET', ticket.checkUrl)).body)
    .not.toContain('OLD-1');
  expect((await host.get('/visits')).items).toMatchObject([
    {id: recent.id, visitorName: 'Rita Recent'},
    {
      id: old.id,
      visitorName: '',
      company: null,
      replyText: null,
      state: 'answered',
    },
  ]);
});
