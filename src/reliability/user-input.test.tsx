import '../../test/mock-course';

// Each test file loads the app again, which takes seconds, so these suites share one.
import '../../test/reliability/repeated-taps';
import '../../test/reliability/back-and-background';
import '../../test/reliability/deep-links';

jest.mock('../../assets/topic-media', () => jest.requireActual('../../test/fixtures/topic-media'));
// The router reads its options from the config that a build embeds.
jest.mock('expo-constants', () => {
  const { plugins } = jest.requireActual('../../app.json').expo;
  const [, routerOptions] = plugins.find(([name]) => name === 'expo-router');
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { expoConfig: { extra: { router: routerOptions } } } };
});
