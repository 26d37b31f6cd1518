import {visitApi} from '@reception/core/api/visits';
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pass, restartApp} from '../../support/app';
import {visit} from '../../support/records';
import {openLobby, press, sendNotice} from '../../support/visitor';

const REPLY = {
  state: 'answered',
  replyText: 'Coming in 5 min',
  repliedAs: 'host',
};
const HELP = 'Call 08-465 004 00 for help';

const isHome = () => screen.queryByText('Welcome to Northwind') !== null;
const reply = () => screen.queryByTestId('reply-text');

let lobby;
beforeEach(async () => {
  lobby = await openLobby();
  await sendNotice();
});

test('counts down, says that the notice was sent, and shows and speaks the reply', async () => {
  expect(screen.getByText('Notifying Anna Berg…')).toBeOnTheScreen();
  expect(screen.getByTestId('countdown')).toHaveTextContent('3:00');
  expect(screen.queryByText(/was sent/)).toBeNull();

  await lobby.announce({state: 'delivered', delivered: true});
  await pass(5000);
  expect(screen.getByText(/was sent/)).toBeOnTheScreen();
  expect(screen.getByTestId('countdown')).toHaveTextContent('2:55');

  await lobby.announce(REPLY);
  expect(reply()).toHaveTextContent('Coming in 5 min');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Anna Berg replied. Coming in 5 min',
  );
});

test('the poll finds a reply whose event was lost, and then stops', async () => {
  lobby.change(REPLY);
  await pass(3000);
  expect(reply()).toBeOnTheScreen();
  await pass(9000);
  expect(lobby.server.calls(visitApi.get)).toHaveLength(1);
});

test("a poll's answer that arrives after the reply's event does not undo it", async () => {
  const stale = lobby.change({state: 'delivered'});
  let answer;
  lobby.server.on(visitApi.get, () => new Promise((send) => (answer = send)));
  await pass(3000);
  await lobby.announce(REPLY);
  answer(stale);
  await pass();
  expect(reply()).toBeOnTheScreen();
});

test('goes home 30 s after an outcome, and never during the countdown', async () => {
  await pass(170_000);
  await lobby.announce(REPLY);
  await pass(29_000);
  expect(reply()).toBeOnTheScreen();
  await pass(1000);
  expect(isHome()).toBe(true);
  expect(lobby.server.calls(visitApi.cancel)).toEqual([]);
});

test('offers reception once after a time-out, then the help phone, and still shows a late reply', async () => {
  lobby.server.on(visitApi.escalate, () =>
    lobby.change({
      state: 'escalated',
      escalated: true,
      expiresAt: visit().expiresAt,
    }),
  );
  await pass(10_000);
  await lobby.announce({state: 'expired'});
  expect(screen.getByText('Anna Berg has not answered')).toBeOnTheScreen();
  expect(screen.queryByText(HELP)).toBeNull();

  await press('Try reception');
  expect(screen.getByText('Notifying reception…')).toBeOnTheScreen();
  expect(screen.getByTestId('countdown')).toHaveTextContent('3:00');

  await lobby.announce({state: 'expired'});
  expect(screen.getByText('Reception has not answered')).toBeOnTheScreen();
  expect(screen.getByText(HELP)).toBeOnTheScreen();
  expect(screen.queryByText('Try reception')).toBeNull();

  await lobby.announce({...REPLY, repliedAs: 'reception'});
  expect(screen.getByText('Reception replied')).toBeOnTheScreen();
});

test('says at once when nobody could be reached', async () => {
  await lobby.announce({unreachable: true});
  expect(
    screen.getByText('Could not reach Anna Berg, please contact reception'),
  ).toBeOnTheScreen();
  expect(screen.getByText(HELP)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Try reception'})).toBeEnabled();
});

test('a restart returns to Waiting, also offline, but not to a visit that is long over', async () => {
  await pass(20_000);
  lobby.server.reachable = false;
  await restartApp();
  expect(screen.getByText('Notifying Anna Berg…')).toBeOnTheScreen();
  expect(screen.getByTestId('countdown')).toHaveTextContent('2:40');

  jest.setSystemTime(Date.now() + 3_600_000);
  await restartApp();
  expect(isHome()).toBe(true);
});

test('a cancel made offline is sent later, even after a restart', async () => {
  lobby.server.reachable = false;
  await press('Cancel visit');
  expect(isHome()).toBe(false);
  await press('Yes, cancel');
  expect(isHome()).toBe(true);

  await restartApp();
  lobby.server.reachable = true;
  await pass(10_000);
  expect(lobby.server.calls(visitApi.cancel)).toHaveLength(1);
  expect(lobby.visit.state).toBe('cancelled');
});

test('bytes that vanish raise the banner within 15 s; a reply made meanwhile shows; one socket remains', async () => {
  lobby.server.reachable = false;
  await pass(15_000);
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(
    /Contact reception by phone: 08-465 004 00/,
  );

  lobby.change(REPLY);
  lobby.server.reachable = true;
  await pass(15_000);
  expect(reply()).toBeOnTheScreen();
  expect(screen.queryByTestId('offline-banner')).toBeNull();
  expect(lobby.server.openSockets).toHaveLength(1);
});

test('a kiosk that stays offline past the deadline says so, and then goes home', async () => {
  lobby.server.reachable = false;
  await pass(186_000);
  expect(screen.getByText(/connection was lost/)).toBeOnTheScreen();
  expect(screen.getByText(HELP)).toBeOnTheScreen();
  await pass(30_000);
  expect(isHome()).toBe(true);
});
