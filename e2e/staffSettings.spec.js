import {expectAccessible} from './support/accessibility.js';
import {expect, PHONE, test} from './support/test.js';

const HOUR_MS = 3_600_000;

const button = (page, name) => page.getByRole('button', {name, exact: true});

async function openItem(phone, name) {
  await button(phone, 'Menu').click();
  await button(phone, name).click();
}

test('my presence and status reach the kiosk, and the status lapses at "until"', async ({
  startOffice,
  openKiosk,
  openStaff,
}) => {
  const office = await startOffice({
    startAt: Date.parse('2027-01-06T09:00:00Z'),
  });
  const host = await office.addUser();
  const phone = await openStaff(office, host, {viewport: PHONE});
  const kiosk = await openKiosk(office);
  await kiosk.getByTestId('staff-search').fill('Anna');

  await openItem(phone, 'My status');
  await phone.getByRole('switch', {name: 'In the office'}).press('Space');
  await expect(kiosk.getByTestId('staff-in')).toBeVisible();

  await phone.getByRole('radio', {name: 'Other'}).click();
  await phone.getByLabel('Text that visitors see').fill('At the dentist');
  await phone.getByLabel('Until').pressSequentially('0101');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Fill in every part')).toBeVisible();
  await button(phone, 'Clear').click();
  expect(
    await phone.getByLabel('Until').evaluate(({validity}) => validity.valid),
  ).toBe(true);
  await phone.getByLabel('Until').fill('2027-01-06T10:30');
  await expectAccessible(phone);
  await button(phone, 'Save').click();
  await expect(kiosk.getByTestId('staff-row')).toContainText('At the dentist');
  expect((await host.get('/me')).statusUntil).toBe('2027-01-06T09:30:00.000Z');

  await office.advance(HOUR_MS);
  await expect(phone.getByRole('radio', {name: 'Available'})).toBeChecked();
});

test('a receptionist finds a colleague and sets their status', async ({
  office,
  openStaff,
}) => {
  const colleague = await office.addStaff({
    firstName: 'Åsa',
    lastName: 'Öberg',
  });
  await office.addStaff();
  const desk = await openStaff(
    office,
    await office.addUser({firstName: 'Rut', role: 'receptionist'}),
  );

  await button(desk, 'Staff status').click();
  await desk.getByLabel('Search by name or department').fill('oberg');
  await expect(desk.getByTestId('colleague-row')).toHaveCount(1);
  await expectAccessible(desk);
  await desk.getByTestId('colleague-row').click();
  await expect(desk.getByRole('heading', {name: 'Åsa Öberg'})).toBeVisible();
  await desk.reload();
  await desk.getByRole('radio', {name: 'On holiday'}).click();

  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save').click();
  await expect(desk.getByText('Saved')).toBeVisible();
  await button(desk, 'Back').click();

  await expect(
    desk.getByTestId('colleague-row').filter({hasText: 'Åsa'}),
  ).toContainText('On holiday');
  expect((await office.admin.get(`/staff/${colleague.id}`)).status).toBe(
    'holiday',
  );
});

test('a long list scrolls on through its pages', async ({
  office,
  openStaff,
}) => {
  for (let number = 100; number < 220; number++) {
    await office.addStaff({firstName: 'Person', lastName: String(number)});
  }
  const desk = await openStaff(
    office,
    await office.addUser({role: 'receptionist'}),
  );
  await button(desk, 'Staff status').click();
  await desk.getByTestId('colleague-row').first().hover();

  await expect
    .poll(
      async () => {
        await desk.mouse.wheel(0, 2000);
        return desk.getByText('Person 219').count();
      },
      {intervals: [100], timeout: 60_000},
    )
    .toBe(1);
});

test('my quick replies are added, translated, moved and deleted, up to ten', async ({
  office,
  openStaff,
}) => {
  const host = await office.addUser();
  await host.put('/me/quick-replies', {
    items: Array.from({length: 9}, (_, index) => ({
      text: {en: `Reply ${index}`},
    })),
  });
  const phone = await openStaff(office, host, {viewport: PHONE});
  const rows = phone.getByTestId('quick-reply');
  await openItem(phone, 'My quick replies');

  await button(phone, 'Add a reply').click();
  await button(phone, 'Save').click();
  await expect(phone.getByText('Fill this in.')).toBeVisible();
  await phone.getByLabel('English').fill('Take the lift');
  await expectAccessible(phone);
  await button(phone, 'Save').click();
  await expect(button(phone, 'The list is full at 10 replies')).toBeDisabled();

  await rows.last().click();
  await phone.getByLabel('Svenska').fill('Ta hissen');
  await button(phone, 'Save').click();
  await button(phone, 'Move up: Take the lift').click();
  await expect(rows.nth(8)).toContainText('Take the lift');
  await button(phone, 'Delete: Reply 0').click();
  await button(phone, 'Delete').click();
  await expect(rows).toHaveCount(9);
  await expectAccessible(phone);

  const {items} = await host.get('/me/quick-replies');
  expect(items.slice(-2).map(({text}) => text)).toEqual([
    {en: 'Take the lift', sv: 'Ta hissen'},
    {en: 'Reply 8'},
  ]);
});

test('I reply in my language and the visitor gets theirs', async ({
  office,
  openStaff,
}) => {
  const host = await office.addUser();
  await host.put('/me/quick-replies', {
    items: [
      {text: {en: 'Take the lift', sv: 'Ta hissen', de: 'Mit dem Aufzug'}},
    ],
  });
  const desk = await openStaff(office, host);

  await button(desk, 'My language').click();
  await expectAccessible(desk);
  await desk.getByRole('radio', {name: 'Svenska'}).click();
  await expect(desk.locator('html')).toHaveAttribute('lang', 'sv');

  const kiosk = await office.addKiosk();
  const {id} = await kiosk.visit(host, {language: 'de'});
  await desk.goto(`${office.url}/app/inbox/${id}`);
  await button(desk, 'Ta hissen').click();
  await expect
    .poll(async () => (await kiosk.get(`/visits/${id}`)).replyText)
    .toBe('Mit dem Aufzug');
});

test("an employee's drawer has only their own items, whatever the address, and signs out", async ({
  office,
  openStaff,
}) => {
  const phone = await openStaff(office, await office.addUser(), {
    viewport: PHONE,
  });
  await phone.goto(`${office.url}/app/admin/staff`);
  await expect(phone.getByRole('heading', {name: 'Inbox'})).toBeVisible();
  await phone.keyboard.press('Tab');
  await expect(button(phone, 'Menu')).toBeFocused();

  await phone.keyboard.press('Enter');
  await expect(button(phone, 'Inbox')).toBeFocused();
  await phone.keyboard.press('Escape');
  await expect(button(phone, 'Menu')).toBeFocused();

  await phone.keyboard.press('Enter');
  await expect(phone.getByRole('navigation').getByRole('button')).toContainText(
    [
      'Inbox',
      'Earlier visits',
      'My status',
      'My quick replies',
      'My language',
      'Sign out',
    ],
  );
  await expect(phone.getByRole('navigation').getByRole('button')).toHaveCount(
    6,
  );
  await expectAccessible(phone);

  await button(phone, 'Sign out').click();
  await button(phone.getByRole('dialog'), 'Sign out').click();
  await expect(button(phone, 'Sign in')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('Staff sign-in').first()).toBeVisible();
});
