import 'expo-router/testing-library';

jest.mock('expo-haptics');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
