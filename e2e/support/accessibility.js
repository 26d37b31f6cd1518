import {expect} from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function violations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const found = await page.evaluate(
    (tags) => globalThis.axe.run({runOnly: tags, resultTypes: ['violations']}),
    WCAG_AA,
  );
  return found.violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`),
  );
}

/** Asks again while a transition is still fading text in. */
export function expectAccessible(page) {
  return expect.poll(() => violations(page)).toEqual([]);
}
