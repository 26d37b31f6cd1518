import {visitApi} from '@reception/core/api/visits';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {pairedKiosk, pass, startApp} from './app';
import {visit} from './records';
import {refuse} from './standIn';

export async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export async function chooseHost(query = 'an') {
  fireEvent.changeText(screen.getByTestId('staff-search'), query);
  await pass();
  fireEvent.press(screen.getByTestId('staff-row'));
  await pass();
}

export async function sendNotice() {
  await chooseHost();
  await type('Your name', 'Maja Holm');
  await press('Send');
}

/** A running kiosk whose server keeps one visit, as `lobby.visit`. */
export async function openLobby(options) {
  const server = await pairedKiosk(options);
  const lobby = {
    server,
    visit: null,
    create: ({body}) => (lobby.visit ??= visit(body)),
    change: (changes) =>
      (lobby.visit = {
        ...lobby.visit,
        ...changes,
        version: lobby.visit.version + 1,
      }),
    announce: (changes) =>
      act(async () => server.emit('visit.updated', lobby.change(changes))),
  };
  server
    .on(visitApi.create, lobby.create)
    .on(visitApi.get, () => lobby.visit ?? refuse('not_found'))
    .on(visitApi.cancel, () => lobby.change({state: 'cancelled'}));
  lobby.store = await startApp();
  return lobby;
}
