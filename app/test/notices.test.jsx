import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setAppState } from './doubles/appState';
import { tapNotice } from './doubles/notifications';
import { phone } from './doubles/phone';
import {
  closeApp,
  getCurrentRoute,
  launchApp,
  launchSignedIn,
  logExchange,
  openScreen,
  pressButton,
  pressControl,
  raiseUrgentAlert,
  runAndSettle,
  signOut,
} from './support/appDriver';
import { buildCredentials, NOW, patient, urgentAlert } from './support/fixtures';
import { describeOnPlatform } from './support/platformTests';

const alertId = urgentAlert.id;
const ALERT_TARGET = { type: 'alert', alertId };
const ALERT_ROUTE = { name: 'Alerts', params: { alertId } };
const DENIED_TEXT = /Notifications are off for Cleartide/;

describe('the notification permission', () => {
  test('is requested on a fresh install', async () => {
    await launchSignedIn();

    expect(phone.noticePromptCount).toBe(1);
    expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen();
  });

  describe('once refused', () => {
    beforeEach(async () => {
      phone.deniedPermissions.add('notifications');
      await launchSignedIn();
    });

    test('leaves a notice on Home that opens the settings', async () => {
      await pressButton('Open settings');

      expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('is not requested again at the next start', async () => {
      await closeApp();
      await launchApp();

      expect(phone.noticePromptCount).toBe(1);
    });

    test('is read again on return from the settings', async () => {
      phone.deniedPermissions.clear();
      await runAndSettle(() => setAppState('active'));

      expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen();
    });
  });
});

describe('reminders, turned on at 09:30 for a plan of 07:00, 10:00 and 18:30', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await openScreen('Notifications');
    await pressControl('switch', /Exchange reminders/);
    await pressButton('Back');
  });

  describeOnPlatform('ios', () => {
    test('use a calendar trigger', () => {
      expect(phone.scheduledNotices[0].trigger).toEqual({
        type: 'calendar',
        year: 2026,
        month: 6,
        day: 10,
        hour: 10,
        minute: 0,
      });
    });

    test('stay within the limit of 64 pending notifications', () => {
      expect(phone.scheduledNotices.length).toBeLessThanOrEqual(64);
    });
  });

  describeOnPlatform('android', () => {
    test('use a date trigger on the channel', () => {
      expect(phone.scheduledNotices[0].trigger).toEqual({
        type: 'date',
        date: NOW.hour(10).minute(0).toDate(),
        channelId: 'cleartide',
      });
    });
  });

  test('skip an exchange that is logged early', async () => {
    await logExchange(2200);

    expect(phone.scheduledNotices[0].content.body).toBe('Your 6:30 pm exchange is due.');
  });

  test('stay scheduled when the app unmounts', async () => {
    const reminderCount = phone.scheduledNotices.length;
    await closeApp();

    expect(phone.scheduledNotices).toHaveLength(reminderCount);
  });

  test('are cancelled at sign-out', async () => {
    await signOut();

    expect(phone.scheduledNotices).toEqual([]);
  });
});

describe('a tapped notice', () => {
  test('opens its alert', async () => {
    await launchSignedIn();
    await runAndSettle(() => setAppState('background'));
    await raiseUrgentAlert();
    await runAndSettle(() => tapNotice(phone.shownNotices[0].content.data));

    expect(getCurrentRoute()).toMatchObject(ALERT_ROUTE);
    expect(screen.getByText(urgentAlert.ruleText)).toBeOnTheScreen();
  });

  test('opens its alert from a cold start', async () => {
    tapNotice(ALERT_TARGET);
    await launchSignedIn();

    expect(getCurrentRoute()).toMatchObject(ALERT_ROUTE);
  });

  test('is not opened again when the app remounts', async () => {
    tapNotice(ALERT_TARGET);
    await launchSignedIn();
    await closeApp();
    await launchApp();

    expect(getCurrentRoute().name).toBe('Home');
  });

  test.each([
    [{ type: 'reminder' }, 'ExchangeEntry'],
    [{ campaign: 'vendor' }, 'Home'],
  ])('with data %j leads to %s', async (data, expectedRouteName) => {
    await launchSignedIn();
    await runAndSettle(() => tapNotice(data));

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });
});

describe('a PushGateway that the entry point hands in', () => {
  const unregister = jest.fn();
  const pushGateway = {
    register: jest.fn(() => unregister),
    onReceive: jest.fn(() => jest.fn()),
    onOpen: jest.fn(() => jest.fn()),
  };
  const callListener = (subscribe) => runAndSettle(() => subscribe.mock.lastCall[0]({ alertId }));

  beforeEach(() => launchSignedIn(patient, { pushGateway }));

  test("is registered with the server's address and the access token", () => {
    const [{ serverUrl, getAccessToken }] = pushGateway.register.mock.lastCall;

    expect(pushGateway.register).toHaveBeenCalledTimes(1);
    expect(serverUrl).toBe(process.env.EXPO_PUBLIC_API_URL);
    expect(getAccessToken()).toBe(buildCredentials(patient).accessToken);
  });

  test('has its push shown as a notice without health values', async () => {
    await callListener(pushGateway.onReceive);

    expect(phone.shownNotices.map(({ content }) => content)).toEqual([
      { title: 'New Cleartide alert', body: 'Tap to see it.', data: ALERT_TARGET, sound: true },
    ]);
  });

  test('opens the alert of a tapped push', async () => {
    await callListener(pushGateway.onOpen);

    expect(getCurrentRoute()).toMatchObject(ALERT_ROUTE);
  });

  test('stays registered when the app unmounts', async () => {
    await closeApp();

    expect(unregister).not.toHaveBeenCalled();
  });

  test('is unregistered at sign-out', async () => {
    await signOut();

    expect(unregister).toHaveBeenCalledTimes(1);
  });
});
