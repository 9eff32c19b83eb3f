// Each test file loads the app again, which takes seconds, so these suites share one.
import '../../test/reliability/damaged-content';
import '../../test/reliability/damaged-media';
import '../../test/reliability/voice-resources';

jest.mock('expo-crypto', () => jest.requireActual('../../test/fixtures/seeded-crypto'));
jest.mock('../../assets/content.json', () => ({ ...jest.requireActual('../../test/fixtures/content-file') }));
jest.mock('../../assets/topic-media', () => jest.requireActual('../../test/fixtures/topic-media'));
jest.mock('../content/topics', () => jest.requireActual('../../test/fixtures/templates'));
jest.mock('expo-video', () => {
  const video = jest.requireActual('expo-video');
  return { ...video, useVideoPlayer: jest.fn(video.useVideoPlayer) };
});
