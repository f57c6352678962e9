import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is given the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const IGNORED_WARNINGS = [
  // react-native-modal uses this API.
  'InteractionManager has been deprecated',
  // react-native-sortables reads the scroll view's native tag, which Jest lacks.
  'animatedRef is not initialized in useScrollOffset',
];
const { warn } = console;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some((text) => String(message).includes(text))) warn(message, ...details);
};
