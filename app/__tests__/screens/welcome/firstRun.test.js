import {accountApi} from '@reception/core/api/accounts';
import {kioskApi} from '@reception/core/api/kiosks';
import {serverApi} from '@reception/core/api/server';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  ADDRESS,
  newServer,
  pass,
  restartApp,
  startApp,
} from '../../support/app';
import {kioskConfig} from '../../support/records';
import {refuse} from '../../support/standIn';
import {press, type} from '../../support/visitor';

let server;
beforeEach(async () => {
  server = newServer();
  await startApp();
  await type('Server address', 'reception.example.com');
});

async function enterCode(code) {
  fireEvent.changeText(screen.getByTestId('pairing-code'), code);
  await pass();
}

test('an address where something else answers is refused and not kept', async () => {
  server.on(serverApi.about, {product: 'something-else'});
  await press('Continue');
  expect(screen.getByText(/No Office Reception server/)).toBeOnTheScreen();
  await restartApp();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('');
});

test('a wrong code is shown, and the right one pairs the device for good', async () => {
  server
    .on(kioskApi.pair, ({body}) =>
      body.code === 'K7M4XP'
        ? {token: 'kiosk-token', kioskId: 'kiosk-1'}
        : refuse('wrong_pairing_code'),
    )
    .on(kioskApi.config, () => kioskConfig());
  await press('Continue');
  await press(/Pair as kiosk/);
  await enterCode('AAAAA');
  expect(server.calls(kioskApi.pair)).toEqual([]);
  await enterCode('AAAAAA');
  expect(screen.getByText(/This code is wrong/)).toBeOnTheScreen();

  await enterCode('k7m-4xp');
  await restartApp();
  expect(screen.getByText('Welcome to Northwind')).toBeOnTheScreen();
  expect(server.calls(kioskApi.config).at(-1)).toMatchObject({
    address: ADDRESS,
    token: 'kiosk-token',
  });
  expect(server.openSockets).toMatchObject([
    {
      url: 'wss://reception.example.com/ws',
      sent: [{type: 'auth', token: 'kiosk-token'}],
    },
  ]);
});

test('an invitation can be pasted as a whole link', async () => {
  server.on(accountApi.setPassword, refuse('link_expired'));
  await press('Continue');
  await press(/Staff sign-in/);
  await press('I have an invitation');
  await type(
    'Link from your invitation',
    `${ADDRESS}/app/password?token=AbC1 `,
  );
  await type('Password', 'long enough');
  await press('Save and sign in');
  expect(server.calls(accountApi.setPassword)).toMatchObject([
    {body: {token: 'AbC1', password: 'long enough'}},
  ]);
  expect(screen.getByText(/link is too old/)).toBeOnTheScreen();
});

test('"Forgot password" asks for a link, and keeps the address if that fails', async () => {
  server.on(accountApi.forgotPassword, refuse('too_many_attempts'));
  await press('Continue');
  await press(/Staff sign-in/);
  await press('Forgot password');
  await type('E-mail', 'Anna@example.com');
  await press('Send link');
  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();

  server.on(accountApi.forgotPassword, undefined);
  await press('Send link');
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  expect(server.calls(accountApi.forgotPassword)[1].body).toEqual({
    email: 'anna@example.com',
  });
});
