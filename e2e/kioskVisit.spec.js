import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {expectAccessible} from './support/accessibility.js';
import {expect, PHONE, test} from './support/test.js';
import {sendNotice} from './support/visitor.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});

async function firstNotice(office) {
  await expect.poll(() => office.sent.length).toBeGreaterThan(0);
  return office.sent[0];
}

async function latestVisit(office) {
  return (await office.admin.get('/visits')).items[0];
}

test('check 3: a quick reply from the SMS link reaches the kiosk', async ({
  office,
  openKiosk,
  openDevice,
}) => {
  await office.addStaff({channels: ['sms']});
  const kiosk = await openKiosk(office);
  await expectAccessible(kiosk);
  // Without the poll, the reply can only have been pushed.
  await kiosk.route('**/visits/*', (route) => route.abort());
  await sendNotice(kiosk, 'an');
  await expect(kiosk.getByText('Notifying Anna Berg…')).toBeVisible();
  await expect(kiosk.getByRole('timer')).toHaveText(/^(3:00|2:\d\d)$/);
  await expectAccessible(kiosk);

  const {channel, replyLink} = await firstNotice(office);
  expect(channel).toBe('sms');
  const phone = await openDevice({viewport: PHONE});
  await phone.goto(replyLink);
  await button(phone, 'Coming in 5 min').click();
  await expect(kiosk.getByRole('alert').getByTestId('reply-text')).toHaveText(
    'Coming in 5 min',
  );
  await expectAccessible(kiosk);

  await button(kiosk, 'Get a parking ticket').click();
  await expect(kiosk.getByText('Anna Berg', {exact: true})).toBeVisible();
});

test('check 5: a host on holiday brings a warning, and reception is notified', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff({status: 'holiday'});
  const robin = await office.addStaff({
    firstName: 'Robin',
    lastName: 'Ek',
    role: 'receptionist',
  });
  const kiosk = await openKiosk(office);
  await kiosk.getByTestId('staff-search').fill('an');
  await kiosk.getByTestId('staff-row').click();
  await expect(kiosk.getByRole('alert')).toContainText(
    'Anna Berg is on holiday. Your notice will go to reception instead.',
  );
  await expectAccessible(kiosk);

  await kiosk.getByTestId('visitor-name').fill('Vera Visitor');
  await kiosk.getByTestId('send').click();
  await expect(kiosk.getByText('Notifying reception…')).toBeVisible();
  await firstNotice(office);
  expect(office.sent.map(({staff}) => staff.id)).toEqual([robin.id]);
});

test('a host whom nothing can reach is reported, also after "Try reception"', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff({channels: ['push'], phone: null, email: null});
  await office.addStaff({firstName: 'Robin', role: 'receptionist'});
  office.sender.fails = () => true;
  const kiosk = await openKiosk(office, {kiosk: {helpPhone: '08-465 004 00'}});
  await sendNotice(kiosk, 'anna');
  const status = kiosk.getByRole('alert');
  await expect(status).toContainText(
    'Could not reach Anna Berg, please contact reception',
  );
  await expect(status).toContainText('08-465 004 00');
  await expectAccessible(kiosk);

  await button(kiosk, 'Try reception').click();
  await expect(status).toContainText('Could not reach reception');
  await expect(button(kiosk, 'Try reception')).toBeHidden();
});

test("a group's visit survives a reload, and the next visitor's notice waits its turn", async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const kiosk = await openKiosk(office);
  await button(kiosk, 'Group visit').click();
  await kiosk.getByLabel('Group name').fill('Class 9B');
  await kiosk.getByLabel('Number of people').fill('24');
  await expectAccessible(kiosk);
  await button(kiosk, 'Choose host').click();
  await kiosk.getByTestId('staff-row').click();
  await kiosk.getByTestId('send').click();
  await expect(kiosk.getByText(/Your notice was sent/)).toBeVisible();

  await kiosk.reload();
  await button(kiosk, 'Cancel visit').click();
  await button(kiosk, 'Yes, cancel').click();
  await expect
    .poll(() => latestVisit(office))
    .toMatchObject({
      visitorName: 'Class 9B',
      partySize: 24,
      isGroup: true,
      state: 'cancelled',
    });

  await sendNotice(kiosk, 'an', 'Vera Visitor');
  await expect(kiosk.getByText('Notifying Anna Berg…')).toBeVisible();
  expect(await latestVisit(office)).toMatchObject({
    visitorName: 'Vera Visitor',
  });
});

/** A TCP proxy that can swallow bytes while leaving its connections open. */
async function startProxy(url) {
  const sockets = new Set();
  const relay = (from, to) => {
    sockets.add(from);
    from.on('data', (bytes) => proxy.dropping || to.write(bytes));
    from.on('close', () => proxy.dropping || to.destroy());
    from.on('error', () => {});
  };
  const server = createServer((client) => {
    const upstream = connect(Number(new URL(url).port), '127.0.0.1');
    relay(client, upstream);
    relay(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    dropping: false,
    stop() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
  return proxy;
}

test('when a proxy swallows its bytes the kiosk says so, and later shows the reply made meanwhile', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const proxy = await startProxy(office.url);
  try {
    const kiosk = await openKiosk(office, {origin: proxy.url});
    await sendNotice(kiosk, 'an');
    await expect(kiosk.getByText(/Your notice was sent/)).toBeVisible();

    const patience = {timeout: 30_000};
    proxy.dropping = true;
    await expect(kiosk.getByTestId('offline-banner')).toBeVisible(patience);
    const {id} = await latestVisit(office);
    await office.admin.post(`/visits/${id}/reply`, {text: 'On my way'});

    proxy.dropping = false;
    await expect(kiosk.getByTestId('reply-text')).toHaveText(
      'On my way',
      patience,
    );
    await expect(kiosk.getByTestId('offline-banner')).toBeHidden(patience);
  } finally {
    proxy.stop();
  }
});
