import {execFileSync} from 'node:child_process';
import {HOUR_MS} from '@reception/core/time/durations';
import {expectAccessible} from './support/accessibility.js';
import {expect, PHONE, test} from './support/test.js';

const startAt = Date.parse('2027-01-06T09:00Z');
const button = (page, name) => page.getByRole('button', {name, exact: true});

async function getTicket(kiosk, plate) {
  await button(kiosk, 'Parking').click();
  await kiosk.getByTestId('plate').pressSequentially(plate);
  await kiosk.keyboard.press('Enter');
  await kiosk.getByTestId('staff-search').last().fill('an');
  await kiosk.getByTestId('staff-row').last().click();
  await kiosk.getByTestId('get-ticket').click();
  return kiosk.getByTestId('ticket-number').innerText();
}

async function issueByApi(office, plate) {
  const host = await office.addStaff();
  const kiosk = await office.addKiosk();
  return kiosk.post('/parking', {plate, hostId: host.id});
}

test('check 9: "abc-123" gets a ticket for 8 hours, and the same one again that day', async ({
  startOffice,
  openKiosk,
}) => {
  const office = await startOffice({startAt});
  await office.addStaff();
  const kiosk = await openKiosk(office);

  const before = office.clock.now();
  const number = await getTicket(kiosk, 'abc-123');
  const [ticket] = (await office.admin.get('/parking')).items;
  const issuedAt = Date.parse(ticket.validUntil) - 8 * HOUR_MS;
  expect(issuedAt).toBeGreaterThanOrEqual(before);
  expect(issuedAt).toBeLessThanOrEqual(office.clock.now());
  expect(ticket).toMatchObject({number, plate: 'ABC-123'});
  await expect(kiosk.getByTestId('ticket-plate')).toHaveText('ABC-123');
  await expect(kiosk.getByTestId('ticket-until')).toHaveText(
    /^Valid until18:0\d$/,
  );
  await expectAccessible(kiosk);

  await button(kiosk, 'Done').click();
  expect(await getTicket(kiosk, 'abc 123')).toBe(number);
  await expect(
    kiosk.getByText('This car already has a ticket today'),
  ).toBeVisible();

  await button(kiosk, 'Tell Anna Berg I’m here').click();
  await kiosk.getByTestId('visitor-name').fill('Vera Visitor');
  await kiosk.getByTestId('send').click();
  await expect.poll(() => office.sent.length).toBe(1);
});

test('zbar reads the code from a screenshot, and its page shows that ticket without a script', async ({
  office,
  openKiosk,
  openDevice,
}) => {
  await office.addStaff();
  // The smallest screen, on which the whole ticket must still fit in one picture.
  const kiosk = await openKiosk(office, {viewport: PHONE});
  const number = await getTicket(kiosk, 'b no 1234');
  await expect(kiosk.getByTestId('ticket-code')).toBeInViewport({ratio: 1});
  const address = execFileSync(
    'zbarimg',
    ['--quiet', '--raw', '--oneshot', '-Sbinary', '-'],
    {
      input: await kiosk.screenshot(),
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );

  const phone = await openDevice({viewport: PHONE, javaScriptEnabled: false});
  await phone.goto(address);
  await expect(phone.getByRole('heading')).toHaveText('Valid');
  await expect(phone.getByText('B-NO-1234')).toBeVisible();
  await expect(phone.getByText(number)).toBeVisible();

  const [{id}] = (await office.admin.get('/parking')).items;
  await office.admin.post(`/parking/${id}/void`);
  await button(phone, 'Check again').click();
  await expect(phone.getByRole('heading')).toHaveText('Void');

  // A printer leaves backgrounds out, so white text would vanish.
  await phone.emulateMedia({media: 'print'});
  await expect(phone.getByRole('heading')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(button(phone, 'Check again')).toBeHidden();
});

test('the plate field names a refused character and keeps what was typed', async ({
  office,
  openKiosk,
}) => {
  const kiosk = await openKiosk(office);
  await button(kiosk, 'Parking').click();
  const plate = kiosk.getByTestId('plate');
  await plate.pressSequentially('tÜ ab 123');
  await expect(plate).toHaveValue('TÜ-AB-123');
  await expect(kiosk.getByRole('alert')).toContainText('“Ü”');
  await expectAccessible(kiosk);

  await plate.press('Home');
  for (const key of ['ArrowRight', 'Delete', 'u', 'e']) {
    await plate.press(key);
  }
  await expect(plate).toHaveValue('TUE-AB-123');
  await expect(kiosk.getByRole('alert')).toBeHidden();
});

test('reception sees a ticket arrive, finds it, voids it and extends it', async ({
  startOffice,
  openStaff,
}) => {
  const office = await startOffice({startAt});
  const desk = await openStaff(
    office,
    await office.addUser({role: 'receptionist', firstName: 'Rita'}),
  );
  await desk.getByRole('navigation').getByText('Parking').click();
  await expect(desk.getByText('No tickets today')).toBeVisible();

  const rows = desk.getByTestId('ticket-row');
  await issueByApi(office, 'ABC-123');
  await issueByApi(office, 'XYZ-9');
  await expect(rows).toHaveText([/XYZ-9/, /ABC-123/]);
  await expectAccessible(desk);
  await desk.getByTestId('ticket-search').fill('abc 123');
  await expect(rows).toHaveText([/ABC-123/]);
  await rows.click();

  await button(desk, 'Void ticket').click();
  await button(desk.getByRole('dialog'), 'Void ticket').click();
  await expect(desk.getByTestId('ticket-state')).toContainText('Void');
  await desk.reload();
  await expect(desk.getByTestId('ticket-history')).toContainText(
    /Voided.*Rita Berg/,
  );

  await button(desk, 'Extend').click();
  await desk.getByRole('radio', {name: '4', exact: true}).click();
  await expectAccessible(desk);
  await desk.getByTestId('confirm-extension').click();
  await expect(desk.getByText(/ABC-123 is valid until 22:0\d/)).toBeVisible();
  await button(desk, 'Done').click();
  await expect(rows.last()).toContainText('Valid');
});

test("an admin makes an attendant's link, which checks plates until it is revoked", async ({
  office,
  openStaff,
  openDevice,
}) => {
  const {checkUrl} = await issueByApi(office, 'ABC-123');
  const admin = await openStaff(office, office.admin);
  await admin.getByRole('navigation').getByText('Parking').click();
  await button(admin, 'Attendant links').click();
  await button(admin, 'Make a link').click();
  await admin.getByLabel('Who is it for?').fill('North gate');
  await admin.keyboard.press('Enter');
  const link = await admin.getByTestId('attendant-link').innerText();
  await expectAccessible(admin);
  await button(admin, 'Close').click();

  const phone = await openDevice({viewport: PHONE});
  await phone.goto(checkUrl);
  await expectAccessible(phone);
  await phone.goto(link);
  async function check(plate, verdict) {
    await phone.getByLabel('Number plate').fill(plate);
    await button(phone, 'Check').click();
    await expect(phone.getByRole('heading')).toHaveText(verdict);
    await expectAccessible(phone);
  }
  await check('abc123', 'Valid');
  await check('abc124', 'No valid ticket');

  await button(admin, 'Revoke the link for North gate').click();
  await button(admin, 'Revoke').click();
  await expect(admin.getByText('No attendant links')).toBeVisible();
  await check('abc123', 'This link does not work');
});
