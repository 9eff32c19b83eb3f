// Each test file loads the app again, which takes seconds, so these suites share one.
import '../../test/reliability/repeated-taps';
import '../../test/reliability/back-and-background';
import '../../test/reliability/deep-links';

jest.mock('expo-crypto', () => jest.requireActual('../../test/fixtures/seeded-crypto'));
jest.mock('../../assets/content.json', () => ({ ...jest.requireActual('../../test/fixtures/content-file') }));
jest.mock('../../assets/topic-media', () => jest.requireActual('../../test/fixtures/topic-media'));
jest.mock('../content/topics', () => jest.requireActual('../../test/fixtures/templates'));
// The router reads its options from the config that a build embeds.
jest.mock('expo-constants', () => {
  const { plugins } = jest.requireActual('../../app.json').expo;
  const [, routerOptions] = plugins.find(([name]) => name === 'expo-router');
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { expoConfig: { extra: { router: routerOptions } } } };
});
