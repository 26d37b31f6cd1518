// `npx tsx server/test/backup/makeFixture.js` keeps a small office of this release, which every later one must open.
import {writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {backUp} from '../../src/backup/backUp';
import {VERSION} from '../../src/lib/version';
import {runOffice} from '../support/inProcess.js';
import {fillOffice, readOffice} from './sampleOffice.js';

const path = fileURLToPath(new URL(`../fixtures/${VERSION}`, import.meta.url));
const office = await runOffice();
const {kiosk, logoUrl, ticket} = await fillOffice(office);
await backUp(office.services.settings, `${path}.backup`, office.services.log);
const held = {
  madeAt: office.clock.now(),
  kioskToken: kiosk.token,
  refreshToken: office.admin.refreshToken,
  logoUrl,
  ticket: {number: ticket.number, path: new URL(ticket.checkUrl).pathname},
  replyPath: new URL(office.sent[0].replyLink).pathname,
  read: await readOffice(office.admin),
};
await writeFile(`${path}.json`, JSON.stringify(held));
await office.remove();
