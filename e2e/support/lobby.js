import sharp from 'sharp';
import {translator} from '../../server/src/lib/translate';
import {expectSound} from './soundScreen.js';
import {expect} from './test.js';

export const LONG_NAME = {
  firstName: 'Maximiliane-Alexandrina',
  lastName: 'von Hohenzollern-Sigmaringen',
};

/** A page, worked by the strings of one language. Only what is in view counts. */
export function guideOn(page, {language, title}) {
  const t = translator(language);
  const seen = (locator) => locator.filter({visible: true}).first();
  const guide = {
    page,
    t,
    id: (testId) => seen(page.getByTestId(testId)),
    text: (key, values) => seen(page.getByText(t(key, values))),
    field: (key) => page.getByRole('textbox', {name: t(key), exact: true}),
    press: (key, values) =>
      page
        .getByRole('button', {name: t(key, values)})
        .last()
        .click(),
    /** Waits for what marks a screen, and checks the whole of it. */
    async stop(name, mark) {
      await expect(mark).toBeVisible();
      await expectSound(page, `${title}/${name}`);
    },
  };
  return guide;
}

const picture = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

/** A logo, and the hardest background for white text: light and busy. */
export async function uploadBranding({admin}) {
  const upload = async (kind, image) =>
    (await admin.post(`/images?kind=${kind}`, await image)).url;
  return {
    logoUrl: await upload(
      'logo',
      picture(
        300,
        300,
        '<circle cx="150" cy="150" r="150" fill="#134074"/><path d="M80 210 150 70l70 140z" fill="#fff"/>',
      ),
    ),
    backgroundUrl: await upload(
      'background',
      picture(
        1200,
        900,
        `<pattern id="tiles" width="90" height="90" patternUnits="userSpaceOnUse">
          <path d="M0 0h90v90H0z" fill="#fff"/><path d="M0 0h45L0 45z" fill="#9cd"/><circle cx="60" cy="60" r="22" fill="#fd8"/>
        </pattern><path d="M0 0h1200v900H0z" fill="url(#tiles)"/>`,
      ),
    ),
  };
}
