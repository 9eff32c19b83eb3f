import '../../test/mock-course';

// Each test file loads the app again, which takes seconds, so these suites share one.
import '../../test/reliability/damaged-content';
import '../../test/reliability/damaged-media';
import '../../test/reliability/voice-resources';

jest.mock('../../assets/topic-media', () => jest.requireActual('../../test/fixtures/topic-media'));
jest.mock('expo-video', () => {
  const video = jest.requireActual('expo-video');
  return { ...video, useVideoPlayer: jest.fn(video.useVideoPlayer) };
});
