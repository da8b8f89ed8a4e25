import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createExpoPlatform } from '../../src/platform/expo/expoPlatform';
import { createAppServices } from '../../src/services/appServices';
import { server } from '../doubles/server';
import { emitServerEvent } from '../doubles/socketClient';
import { buildCredentials, patient, urgentAlert } from './fixtures';
import { createPage } from './routes';

/** A reply can mount a screen that sends further requests, so settling takes several renders. */
const SETTLE_STEP_COUNT = 8;
const SETTLE_STEP_MS = 20;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the requests and renders that follow from it. */
export async function runAndSettle(action) {
  await act(async () => action());
  await settleApp();
}

async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

/** Starts the app with the adapters of the release entry, on whatever the phone has stored. */
export async function launchApp(extraAdapters) {
  render(<App platform={{ ...createExpoPlatform(), ...extraAdapters }} />);
  await settleApp();
}

export async function closeApp() {
  screen.unmount();
  await settleApp();
}

/** Leaves the phone as an earlier sign-in of `user` would. */
export async function storeSession(user = patient) {
  server.routes['GET /me'] = () => user;
  const { session } = createAppServices(createExpoPlatform());
  await session.signIn(buildCredentials(user));
  session.close();
}

export async function launchSignedIn(user, extraAdapters) {
  await storeSession(user);
  await launchApp(extraAdapters);
}

export function openScreen(name, params) {
  return runAndSettle(() => navigationRef.navigate(name, params));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function pressControl(role, name) {
  return runAndSettle(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export const pressButton = (name) => pressControl('button', name);

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function signIn() {
  await typeText('E-mail address', patient.email);
  await pressButton('Send code');
  await typeText('Six-digit code', '482913');
}

export async function signOut() {
  await openScreen('Tabs', { screen: 'Me' });
  await pressButton('Sign out');
  const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  await runAndSettle(() => fireEvent.press(confirmButton));
}

/** Logs an exchange from Home, with the prescribed fill of 2000 mL. */
export async function logExchange(drainMl) {
  await pressButton('+ Exchange');
  await typeText('Drain, mL', String(drainMl));
  await pressControl('radio', 'Clear');
  await pressButton('Save');
}

export function storeUrgentAlert() {
  server.routes['GET /alerts'] = () => createPage(urgentAlert);
}

export function raiseUrgentAlert() {
  storeUrgentAlert();
  return runAndSettle(() => emitServerEvent('alert:new', urgentAlert));
}
