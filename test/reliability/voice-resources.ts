import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useVideoPlayer } from 'expo-video';

import { TOPIC_SET_SIZE } from '../../src/domain/practice-set';
import { CLIP_PRELOAD_DELAY_MS } from '../../src/playback/use-preloaded-plan';
import { openTopicSet } from '../../src/store/thunks/practice';
import { advanceTimers } from '../render-app';
import { pressButton, submitChoice } from '../user-actions';
import { openScreen, querySheet } from './open-screen';
import { getScreenSetup } from './screen-table';

const REPEAT_COUNT = 20;

function countPlayers() {
  return new Set(jest.mocked(useVideoPlayer).mock.results.map(({ value }) => value)).size;
}

function countCacheFiles({ files }) {
  const deletedUris = new Set(files.deleteAudioUri.mock.calls.flat());
  return files.createAudioUri.mock.results.filter(({ value }) => !deletedUris.has(value)).length;
}

it('keeps one cache file and the same players through 200 hints and explanations', async () => {
  jest.mocked(useVideoPlayer).mockClear();
  const app = await openScreen({
    url: '/practice',
    arrangeStore: (store) => store.dispatch(openTopicSet('words')),
  });
  const samples = [];

  async function playClipRepeatedly(buttonName: string) {
    for (let repeatIndex = 0; repeatIndex < REPEAT_COUNT; repeatIndex += 1) {
      // Half of the clips open before their preload.
      if (repeatIndex % 2 === 0) await advanceTimers(CLIP_PRELOAD_DELAY_MS);
      await fireEvent.press(screen.getByLabelText(buttonName));
      samples.push({
        isPlaying: app.isVoicePlaying(),
        playerCount: countPlayers(),
        listenerCount: app.getPlayer().listenerCount('timeUpdate'),
        fileCount: countCacheFiles(app.services),
      });
      await fireEvent(querySheet(), 'requestClose');
    }
  }

  for (let questionIndex = 0; questionIndex < TOPIC_SET_SIZE; questionIndex += 1) {
    await playClipRepeatedly('Hint');
    await submitChoice('Odd');
    await playClipRepeatedly('Watch explanation');
    await pressButton('Next');
  }

  // Two players are the voice, and three play sound effects.
  expect(samples).toEqual(
    Array(200).fill({ isPlaying: true, playerCount: 5, listenerCount: 1, fileCount: 1 }),
  );
  expect(countCacheFiles(app.services)).toBe(0);
});

it.each([
  ['Question', 'Hint'],
  ['Result', 'Watch explanation'],
])('preloads on %s the file that "%s" plays', async (screenName, buttonName) => {
  const app = await openScreen(getScreenSetup(screenName));
  await advanceTimers(CLIP_PRELOAD_DELAY_MS);
  const preloadedSource = app.getLastLoadedPlayer().source;

  await pressButton(buttonName);

  expect(app.getPlayer()).toMatchObject({ playing: true, source: preloadedSource });
});

it('preloads no hint in a challenge', async () => {
  const app = await openScreen(getScreenSetup('Challenge question'));

  await advanceTimers(CLIP_PRELOAD_DELAY_MS);

  expect(countCacheFiles(app.services)).toBe(0);
});

it.each(['Lesson', 'Question', 'Hint', 'Result', 'Explanation'])(
  'stops the voice of %s when another screen covers it',
  async (screenName) => {
    const app = await openScreen(getScreenSetup(screenName));
    expect(app.isVoicePlaying()).toBe(true);

    await act(() => router.push('/certificate/logic-star'));

    expect(app.isVoicePlaying()).toBe(false);
    expect(countCacheFiles(app.services)).toBe(0);
  },
);

it('stops the voice of Result on "Next"', async () => {
  const app = await openScreen(getScreenSetup('Result'));

  await pressButton('Next');

  expect(app.isVoicePlaying()).toBe(false);
});
