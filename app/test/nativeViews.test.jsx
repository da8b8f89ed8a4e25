import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Linking } from 'react-native';
import { dismissDialog, selectInDialog } from './doubles/androidPickerDialog';
import { launchSignedIn, openScreen, pressButton, runAndSettle } from './support/appDriver';
import { article, NOW } from './support/fixtures';
import { describeOnPlatform } from './support/platformTests';

const NEW_BIRTH_DATE = dayjs('1948-11-03T12:00');
const NEW_TIME = NOW.hour(6).minute(45);

describe('the date picker', () => {
  const queryButton = (name) => screen.queryByRole('button', { name });

  async function openBirthDatePicker() {
    await openScreen('EditProfile');
    await pressButton('Birth date: 12 Apr 1956');
  }

  async function openTimePicker() {
    await openScreen('VitalsEntry');
    await pressButton('Time: 9:30 am');
  }

  function declarePickerTests({ confirmSelection, cancelSelection }) {
    test('sets a birth date before 1970', async () => {
      await openBirthDatePicker();
      await confirmSelection(NEW_BIRTH_DATE);

      expect(queryButton('Birth date: 3 Nov 1948')).toBeOnTheScreen();
    });

    test('sets a clock time', async () => {
      await openTimePicker();
      await confirmSelection(NEW_TIME);

      expect(queryButton('Time: 6:45 am')).toBeOnTheScreen();
    });

    test('keeps the value when cancelled', async () => {
      await openTimePicker();
      await cancelSelection(NEW_TIME);

      expect(queryButton('Time: 9:30 am')).toBeOnTheScreen();
    });
  }

  beforeEach(() => launchSignedIn());

  describeOnPlatform('android', () => {
    declarePickerTests({
      confirmSelection: (date) => runAndSettle(() => selectInDialog(date.valueOf())),
      cancelSelection: () => runAndSettle(dismissDialog),
    });
  });

  describeOnPlatform('ios', () => {
    async function selectAndPress(date, buttonName) {
      const event = { nativeEvent: { timestamp: date.valueOf() } };
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', event);
      await pressButton(buttonName);
    }

    declarePickerTests({
      confirmSelection: (date) => selectAndPress(date, 'Done'),
      cancelSelection: (date) => selectAndPress(date, 'Cancel'),
    });
  });
});

describe("an article's WebView", () => {
  const getWebViewProps = () => screen.getByLabelText(article.title).props;
  const requestLoad = (url) => getWebViewProps().onShouldStartLoadWithRequest({ url });

  beforeEach(async () => {
    await launchSignedIn();
    await openScreen('Article', { id: article.id });
  });

  test('shows the body with scripts off', () => {
    expect(getWebViewProps()).toMatchObject({
      source: { html: expect.stringContaining(article.bodyHtml) },
      javaScriptEnabled: false,
    });
  });

  test("hands a web link to the phone's browser", () => {
    Linking.openURL.mockResolvedValueOnce();

    expect(requestLoad('https://example.org/diet')).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/diet');
  });

  test('ignores a link of any other scheme', () => {
    expect(requestLoad('cleartide://exchanges/new')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});
