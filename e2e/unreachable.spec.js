import {startGateway} from '../server/test/support/gateway.js';
import {expect, test as base} from './support/test.js';
import {sendNotice} from './support/visitor.js';

const test = base.extend({
  async gateway({}, use) {
    const gateway = await startGateway();
    await use(gateway);
    await gateway.stop();
  },
});

test('an SMS that the gateway accepts and then gives up on is reported to the visitor', async ({
  gateway,
  startOffice,
  openKiosk,
}) => {
  const office = await startOffice({env: gateway.env});
  await office.addStaff({channels: ['sms']});
  const kiosk = await openKiosk(office);
  // Without the poll, the failure can only have been pushed.
  await kiosk.route('**/visits/*', (route) => route.abort());
  await sendNotice(kiosk, 'an');
  await expect(kiosk.getByText('Your notice was sent')).toBeVisible();

  await office.anyone.get(gateway.messages[0].failedUrl);
  await expect(kiosk.getByRole('alert')).toContainText(
    'Could not reach Anna Berg, please contact reception',
  );
  await expect(kiosk.getByText('Your notice was sent')).toBeHidden();
});
