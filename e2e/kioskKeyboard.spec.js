import {expect, test} from './support/test.js';

const MOST_TABS = 20;
const button = (page, name) => page.getByRole('button', {name});

/** Presses Tab until the control has the focus, which must never rest on a screen beneath. */
async function tabTo(page, control) {
  await expect(control).toBeVisible();
  const hasFocus = () =>
    control.evaluate((it) => it === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await expect(control).toBeFocused();
}

async function choose(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

async function enter(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

test('a group sends a notice, hears the reply and parks, by keyboard alone', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const kiosk = await openKiosk(office);
  await choose(kiosk, button(kiosk, 'Group visit'));
  await expect(kiosk.getByLabel('Group name')).toBeFocused();
  await enter(kiosk, 'Class 9B');
  await expect(kiosk.getByLabel('Number of people')).toBeFocused();
  await enter(kiosk, '24');
  await choose(kiosk, kiosk.getByTestId('staff-row'));
  await choose(kiosk, kiosk.getByTestId('send'));

  const announced = kiosk.getByRole('alert');
  await expect(announced).toContainText('Your notice was sent');
  await choose(kiosk, button(kiosk, 'Cancel visit'));
  await expect(kiosk.getByRole('dialog')).toBeVisible();
  await kiosk.keyboard.press('Escape');
  await expect(button(kiosk, 'Cancel visit')).toBeFocused();

  const [{id}] = (await office.admin.get('/visits')).items;
  await office.admin.post(`/visits/${id}/reply`, {text: 'On my way'});
  await expect(announced).toHaveText('Reception repliedOn my way');

  await choose(kiosk, button(kiosk, 'Get a parking ticket'));
  await expect(kiosk.getByTestId('plate')).toBeFocused();
  await enter(kiosk, 'abc 123');
  await expect(announced).toContainText('Your ticket is ready');
  await choose(kiosk, button(kiosk, 'Done'));
  await choose(kiosk, kiosk.getByRole('radio', {name: 'Deutsch'}));
  await expect(kiosk.locator('html')).toHaveAttribute('lang', 'de');
});

test('with the keyboard up on a tablet, the name field is whole, and Send without a name returns to it', async ({
  office,
  openKiosk,
}) => {
  await office.addStaff();
  const kiosk = await openKiosk(office, {viewport: {width: 1280, height: 420}});
  await kiosk.getByTestId('staff-search').fill('an');
  await choose(kiosk, kiosk.getByTestId('staff-row'));
  const name = kiosk.getByTestId('visitor-name');
  await expect(name.locator('..')).toBeInViewport({ratio: 1});
  await kiosk.getByTestId('send').click();
  await expect(name).toBeFocused();
  await expect(kiosk.getByText('Fill this in.')).toBeInViewport();
});
