import { setMaxListeners } from 'node:events';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setAppState } from '../doubles/appState';
import { resetPhone } from '../doubles/phone';
import { resetServer, ServerRequest } from '../doubles/server';
import { NOW } from './fixtures';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

process.env.EXPO_PUBLIC_API_URL = 'https://cleartide.example.org';
globalThis.XMLHttpRequest = ServerRequest;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
// An account's requests share one AbortSignal, and Node warns above ten listeners.
setMaxListeners(100);

const consoleSpies = ['error', 'warn', 'log'].map((method) =>
  jest.spyOn(console, method).mockImplementation()
);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW.valueOf() });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  resetPhone();
  resetServer();
  setAppState('active');
});

// React reports faults with console.error, and NativeWind reports a remount with console.log.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => format(...call)));
  jest.clearAllMocks();
  jest.clearAllTimers();
  expect(messages).toEqual([]);
});
