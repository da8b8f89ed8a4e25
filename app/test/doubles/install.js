// Replaces the native modules and the network. Everything in src/ runs unchanged.
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = require('node:crypto');
  return { randomUUID, getRandomValues };
});
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('expo-image-picker', () => require('./imagePicker'));
jest.mock('expo-network', () => require('./network'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-secure-store', () => require('./secureStore'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./appState'));
jest.mock('react-native-mmkv', () => require('./mmkv'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('socket.io-client', () => require('./socketClient'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  require('./androidPickerDialog').createPickerModule('dateSetAction')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  require('./androidPickerDialog').createPickerModule('timeSetAction')
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
);

// Reanimated reads the phone's setting once, when it loads.
jest.mock('react-native-reanimated/lib/module/hook/useReducedMotion', () => ({
  useReducedMotion: () => require('./phone').phone.isMotionReduced,
}));

// FlashList renders only the items that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});
