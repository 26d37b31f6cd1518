import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, Platform} from 'react-native';
import {pass} from '../../support/app';
import {openDesk, openItem, staffVisit} from '../../support/host';
import {press} from '../../support/visitor';

const permit = (authorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
const acknowledged = ({server}) =>
  server.openSockets[0].sent
    .filter(({type}) => type === 'notice.seen')
    .map(({data}) => data.visitId);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  permit(AuthorizationStatus.AUTHORIZED);
});

test('a notice is shown and acknowledged on any screen, and a tap opens it', async () => {
  const desk = await openDesk();
  await openItem('My status');
  desk.visits = [staffVisit({company: '<b>Al</b> & Co', partySize: 3})];
  await desk.emit('notice.new', desk.visits[0]);

  const [[notification]] = notifee.displayNotification.mock.calls;
  const company = Platform.select({
    android: '&lt;b&gt;Al&lt;/b&gt; &amp; Co',
    ios: '<b>Al</b> & Co',
  });
  expect(notification).toMatchObject({
    title: 'Maja Holm is waiting',
    body: `${company} · 3 people · Host: you · Lobby`,
  });
  expect(acknowledged(desk)).toEqual(['visit-1']);

  const [hear] = notifee.onForegroundEvent.mock.calls.at(-1);
  await act(() => hear({type: EventType.PRESS, detail: {notification}}));
  await pass(1000);
  expect(screen.getByRole('button', {name: 'On my way'})).toBeOnTheScreen();
});

test('without permission a notice is acknowledged only while the inbox is in view', async () => {
  permit(AuthorizationStatus.DENIED);
  const desk = await openDesk();
  await desk.emit('notice.new', staffVisit({id: 'in-view'}));

  AppState.currentState = 'background';
  await desk.emit('notice.new', staffVisit({id: 'in-the-background'}));

  AppState.currentState = 'active';
  await openItem('My status');
  await desk.emit('notice.new', staffVisit({id: 'on-another-screen'}));

  expect(acknowledged(desk)).toEqual(['in-view']);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a notification that the system fails to show is not acknowledged', async () => {
  const desk = await openDesk();
  await openItem('My status');
  notifee.displayNotification.mockRejectedValueOnce(new Error('No channel'));
  await desk.emit('notice.new', staffVisit());
  await desk.emit('notice.test', {id: 'test-1'});

  expect(acknowledged(desk)).toEqual(['test-1']);
});

test('the banner explains what is used instead, until permission is given', async () => {
  permit(AuthorizationStatus.NOT_DETERMINED);
  await openDesk();
  expect(screen.getByText(/SMS or e-mail will be used/)).toBeOnTheScreen();

  notifee.requestPermission.mockImplementationOnce(async () =>
    permit(AuthorizationStatus.AUTHORIZED),
  );
  await press('Turn on');
  expect(screen.queryByTestId('permission-banner')).toBeNull();
});

test('a screen reader hears once of a visitor who starts to wait', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const desk = await openDesk();
  desk.visits = [staffVisit({state: 'sent'})];
  await desk.emit('visit.updated', desk.visits[0]);
  await desk.emit('visit.updated', desk.change({state: 'delivered'}));

  expect(announce.mock.calls).toEqual([
    ['Maja Holm is waiting · Host: you · Lobby'],
  ]);
});

test('notifications go when their visit is answered, and all of them at sign-out', async () => {
  const desk = await openDesk({visits: () => [staffVisit()]});
  await desk.emit('visit.updated', desk.change({state: 'answered'}));
  expect(notifee.cancelNotification).toHaveBeenCalledWith('visit-1');
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();

  await openItem('Sign out');
  await act(async () =>
    fireEvent.press(
      screen.getAllByText('Sign out', {includeHiddenElements: true}).at(-1),
    ),
  );
  await pass(1000);
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
