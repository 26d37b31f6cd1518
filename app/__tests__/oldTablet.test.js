import './support/oldTablet';
import '../index';
import {newVisit} from '@reception/core/api/visits';
import {fireEvent, screen} from '@testing-library/react-native';
import {i18n} from 'services/i18n';
import {pass} from './support/app';
import {openLobby, sendNotice} from './support/visitor';

test('plurals are right', () => {
  expect([1, 2].map((count) => i18n.t('search.found', {count}))).toEqual([
    '1 person found',
    '2 people found',
  ]);
});

test('night hours and visit ids are right', async () => {
  jest.setSystemTime(new Date('2027-10-31T04:59:00Z'));
  const lobby = await openLobby({
    config: {organisation: {nightStart: '22:00', nightEnd: '06:00'}},
  });
  fireEvent.press(screen.getByTestId('night-screen'));
  await pass();
  await sendNotice();
  expect(newVisit.safeParse(lobby.visit).error).toBeUndefined();
});
