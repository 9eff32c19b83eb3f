import 'expo-router/testing-library';

jest.mock('expo-haptics');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Each string renders as one host element, so the art adds few elements to a screen's tree.
// A test that examines SVG output calls jest.unmock('react-native-svg').
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Circle: 'Circle',
  Defs: 'Defs',
  G: 'G',
  Line: 'Line',
  LinearGradient: 'LinearGradient',
  Path: 'Path',
  RadialGradient: 'RadialGradient',
  Stop: 'Stop',
  Svg: 'Svg',
  SvgXml: 'SvgXml',
  // The test renderer rejects a string child outside React Native's Text.
  Text: () => null,
  parse: () => ({ children: [] }),
}));

// React calls performance.now for every component, and the preset's jest.fn retains every call.
// With a constant time, React also stops capturing a stack trace per element after the first 10,000.
performance.now = () => 0;
