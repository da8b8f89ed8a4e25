import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { setOnline } from './doubles/network';
import { phone } from './doubles/phone';
import { server } from './doubles/server';
import {
  launchApp,
  launchSignedIn,
  pressButton,
  raiseUrgentAlert,
  runAndSettle,
  typeText,
} from './support/appDriver';

describe('the screen reader announces', () => {
  beforeEach(() => launchSignedIn());

  test('a field error', async () => {
    await pressButton('+ Vitals');
    await typeText('Systolic, mmHg', '120');
    await typeText('Diastolic, mmHg', '130');
    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Diastolic: Diastolic must be lower than systolic.'
    );
  });

  test('a new alert', async () => {
    await raiseUrgentAlert();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Urgent alert: Cloudy effluent'
    );
  });

  test('the loss of the network', async () => {
    await runAndSettle(() => setOnline(false));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Offline — alerts will check after sync'
    );
  });
});

describe.each([
  { isMotionReduced: false, stackAnimation: 'default' },
  { isMotionReduced: true, stackAnimation: 'none' },
])('with isMotionReduced=$isMotionReduced', ({ isMotionReduced, stackAnimation }) => {
  beforeEach(() => {
    phone.isMotionReduced = isMotionReduced;
  });

  test(`the native stack's animation is "${stackAnimation}"`, async () => {
    await launchApp();

    expect(screen.UNSAFE_getByType('RNSScreen')).toHaveProp('stackAnimation', stackAnimation);
  });

  test(`the skeleton is ${isMotionReduced ? 'static' : 'animated'}`, async () => {
    server.routes['GET /profile'] = () => new Promise(() => undefined);
    await launchSignedIn();
    const { style } = screen.UNSAFE_getByType(Animated.View).props;

    expect(style?.animationName === undefined).toBe(isMotionReduced);
  });
});
