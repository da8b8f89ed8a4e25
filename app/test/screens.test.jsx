import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { listControls } from './support/accessibility';
import {
  getCurrentRoute,
  launchApp,
  launchSignedIn,
  openScreen,
  pressButton,
  runAndSettle,
  storeUrgentAlert,
  typeText,
} from './support/appDriver';
import {
  article,
  drugLabel,
  exchange,
  invite,
  message,
  newUser,
  patient,
  prescription,
  profile,
  relative,
  urgentAlert,
} from './support/fixtures';

// Each entry is [route name, text that the loaded screen shows, route parameters].
const SIGN_IN_SCREENS = [
  ['SignIn', 'Welcome to Cleartide'],
  ['SignInCode', 'Enter your code', { email: patient.email }],
];
const ONBOARDING_SCREENS = [
  ['Role', 'Who is this account for?'],
  ['ProfileSetup', 'Clinic code'],
  ['LinkPatient', 'Enter your invite code'],
];
const TAB_SCREENS = [
  ['Home', "Today's UF"],
  ['Records', '128/82 mmHg'],
  ['Care', prescription.regimen],
  ['Consult', message.text],
  ['Articles', article.title],
  ['Me', profile.clinicName],
];
const RELATIVE_SCREENS = [
  ...TAB_SCREENS,
  ['RecordDetail', '+150 mL removed', { kind: 'exchanges', id: exchange.id }],
  ['Alerts', urgentAlert.ruleText],
  ['CareRecord', prescription.medications[0].name, { id: prescription.id }],
  ['DrugInfo', drugLabel.sections[0].text, prescription.medications[0]],
  ['Article', article.category, { id: article.id }],
  ['EditProfile', 'Your name'],
  ['Notifications', 'How alerts reach you'],
  ['Units', 'Strengths printed on the bags'],
  ['Report', 'Create report'],
  ['YourData', 'Export my data'],
  ['Unsent', 'Everything is sent'],
];
const PATIENT_SCREENS = [
  ...RELATIVE_SCREENS,
  ['VitalsEntry', 'Add vitals'],
  ['ExchangeEntry', 'Add exchange'],
  ['LabEntry', 'Add lab results'],
  ['Family', invite.inviteCode],
];

const isTab = (name) => TAB_SCREENS.some(([tabName]) => tabName === name);

function listRouteNames(state) {
  return state.routeNames.flatMap((name) => {
    const nestedState = state.routes.find((route) => route.name === name)?.state;
    return nestedState ? listRouteNames(nestedState) : name;
  });
}

describe.each([
  ['a visitor', () => launchApp(), SIGN_IN_SCREENS],
  ['a new user', () => launchSignedIn(newUser), ONBOARDING_SCREENS],
  ['a patient', () => launchSignedIn(patient), PATIENT_SCREENS],
  ['a relative', () => launchSignedIn(relative), RELATIVE_SCREENS],
])('for %s', (_description, launchForUser, screens) => {
  beforeEach(async () => {
    storeUrgentAlert();
    await launchForUser();
  });

  test('the navigator has exactly the listed screens', () => {
    expect(listRouteNames(navigationRef.getRootState()).sort()).toEqual(
      screens.map(([name]) => name).sort()
    );
  });

  for (const [name, expectedText, params] of screens) {
    test(`${name} renders, with a role and a name on every control`, async () => {
      await (isTab(name) ? openScreen('Tabs', { screen: name }) : openScreen(name, params));
      const controls = listControls();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(controls).not.toEqual([]);
      expect(controls.filter((control) => !control.role || !control.name)).toEqual([]);
    });
  }
});

test('the trend chart is drawn once its width is known', async () => {
  await launchSignedIn();
  await openScreen('Tabs', { screen: 'Records' });
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 330, height: 230 } } };
  await runAndSettle(() =>
    fireEvent(screen.getByText('Tap the chart to see a value'), 'layout', layoutEvent)
  );

  expect(screen.getByLabelText(/chart, last 7 days/)).toBeOnTheScreen();
});

test('the hairline colour sets no border width of its own', async () => {
  await launchSignedIn();
  const tabBar = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.role === 'tablist'
  );

  expect(tabBar).toHaveStyle({ borderBottomWidth: 1 });
  expect(tabBar.props.style).not.toHaveProperty('borderWidth');
});

test('a deep link opens its screen from a cold start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`cleartide://care/${prescription.id}`);
  await launchSignedIn();

  expect(getCurrentRoute()).toMatchObject({ name: 'CareRecord', params: { id: prescription.id } });
});

test('leaving a half-filled form asks first and keeps what was typed', async () => {
  await launchSignedIn();
  await pressButton('+ Exchange');
  await typeText('Drain, mL', '2150');
  await runAndSettle(() => navigationRef.goBack());
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Drain, mL')).toHaveDisplayValue('2150');
});
