import {translator} from '../../server/src/lib/translate';
import {adminOn} from './admin.js';
import {expectSound} from './soundScreen.js';
import {expect} from './test.js';

export const LONG_COMPANY =
  'Norddeutsche Grundstücksverwaltungsgesellschaft mbH & Co. KG';

/** A signed-in page, worked by the keys of its strings so that one tour serves every language. */
export function staffTour(page, {language, title}) {
  const t = translator(language);
  const user = adminOn(page);
  const links = page.getByRole('navigation');
  const tour = {
    page,
    sheet: user.sheet,
    row: (hasText) =>
      page.getByTestId(/-row$/).filter({hasText, visible: true}),
    field: (key) => user.field(t(key)),
    fill: (key, text) => tour.field(key).fill(text),
    press: (key, values) => user.press(t(key, values)),
    confirm: (key) => user.confirm(t(key)),
    choose: (key) => user.picker(t(key)).click(),
    upload: (key, ...file) => user.upload(t(key), ...file),
    async save() {
      await tour.press('common.save');
      await expect(user.button(t('common.save'))).toBeHidden();
    },
    /** On a phone the menu is behind its button, which only a stack's first screen has. */
    async showMenu() {
      const menu = user.button(t('common.menu'));
      await expect(links.or(menu)).toBeVisible();
      if (await menu.isVisible()) {
        await menu.click();
      }
    },
    async open(key) {
      await tour.showMenu();
      await links.getByText(t(key), {exact: true}).click();
      await expect(
        page.getByRole('heading', {name: t(key), level: 1}),
      ).toBeVisible();
    },
    /** Waits for a string's key or a locator, brings it into view, and checks the screen. */
    async see(name, sign) {
      const shown = typeof sign === 'string' ? user.text(t(sign)) : sign;
      await shown.last().scrollIntoViewIfNeeded();
      await expectSound(page, `${title}/staff-${name}`);
    },
  };
  return tour;
}
