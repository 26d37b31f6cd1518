import 'services/i18n';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from 'components/ThemeProvider';
import {Text} from 'react-native';
import {Provider, useSelector} from 'react-redux';
import {CrashBoundary} from 'screens/CrashBoundary';
import {reportError} from 'services/crashReports';
import {languagePicked} from 'store/kiosk/slice';
import {rootReducer} from 'store/rootReducer';
import {sessionStarted} from 'store/session/slice';

jest.mock('services/crashReports');

const fault = new Error('Broken');

/** Crashes on what a visitor did, as a real fault would. */
function Fragile() {
  if (useSelector((state) => state.kiosk.language) === 'fi') {
    throw fault;
  }
  return <Text>Home</Text>;
}

function show({kiosk}) {
  const store = configureStore({reducer: rootReducer});
  if (kiosk) {
    store.dispatch(sessionStarted({mode: 'kiosk'}));
  }
  render(
    <Provider store={store}>
      <ThemeProvider>
        <CrashBoundary>
          <Fragile />
        </CrashBoundary>
      </ThemeProvider>
    </Provider>,
  );
  return store;
}

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('a crashed kiosk reports it, forgets the visitor and returns home by itself', () => {
  const store = show({kiosk: true});
  act(() => store.dispatch(languagePicked('fi')));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(fault);

  wait(5000);
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

describe('an error that nothing caught, in a release build', () => {
  const throwUncaught = () =>
    act(() => ErrorUtils.getGlobalHandler()(fault, true));

  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  test('returns a kiosk home, each time', () => {
    show({kiosk: true});
    for (const count of [1, 2]) {
      throwUncaught();
      expect(screen.queryByText('Home')).toBeNull();
      wait(5000);
      expect(screen.getByText('Home')).toBeOnTheScreen();
      expect(reportError).toHaveBeenCalledTimes(count);
    }
  });

  test('lets anyone else choose when to start again', () => {
    show({kiosk: false});
    throwUncaught();
    wait(60_000);
    fireEvent.press(screen.getByRole('button', {name: 'Start again'}));

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});
