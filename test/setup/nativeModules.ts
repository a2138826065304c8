/** Replaces the packages whose native code cannot load under Jest. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup also replaces FlashList with an export that version 2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./mocks/bottomSheet').bottomSheetMock,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual<object>('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('expo-audio', () => jest.requireActual<object>('./mocks/expoAudio'));
jest.mock('expo-video', () => jest.requireActual<object>('./mocks/expoVideo'));
jest.mock('expo-notifications', () => jest.requireActual<object>('./mocks/expoNotifications'));
