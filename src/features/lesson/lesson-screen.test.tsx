import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createProgressState } from '../../../test/progress-state';
import { advanceTimers, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { spyOnPlayback } from '../../../test/video-player';
import { TOPIC_MEDIA } from '../../../assets/topic-media';
import { catalog } from '../../content/catalog';
import { stripMarks } from '../../scene';

const [lesson] = catalog.lessons;
const { topicId, durationSec } = lesson;
const cueSec = lesson.exampleCues[0].atSec;
const captions = TOPIC_MEDIA[topicId].loadCaptions();
const THUMB_RADIUS = 14;

async function renderLesson(options: Parameters<typeof renderApp>[1] = {}) {
  const playback = spyOnPlayback();
  const app = await renderApp(`/lesson/${topicId}`, options);
  await advanceTimers(0);
  return { ...app, ...playback, getProgress: () => app.store.getState().lessonProgress[lesson.id] };
}

/** Lays the track out at 1 dp per second, touches it at startSec and moves the touch to endSec. */
async function dragScrubBar(startSec: number, endSec: number) {
  const slider = screen.getByRole('slider', { name: 'Lesson position' });
  function createTouch(timeSec: number) {
    return {
      nativeEvent: { pageX: THUMB_RADIUS + timeSec, locationX: THUMB_RADIUS + timeSec, timestamp: 1 },
    };
  }
  await fireEvent(slider, 'layout', { nativeEvent: { layout: { width: durationSec + 2 * THUMB_RADIUS } } });
  await fireEvent(slider, 'responderGrant', createTouch(startSec));
  await fireEvent(slider, 'responderMove', createTouch(endSec));
  await fireEvent(slider, 'responderRelease', createTouch(endSec));
}

describe('cues', () => {
  it('pauses on the cue and shows the prompt when playback crosses it', async () => {
    const { emitTimeUpdates, getPlayer } = await renderLesson();

    await emitTimeUpdates(cueSec - 0.05, cueSec + 0.05);

    expect(screen.getByText('Think about it first')).toBeOnTheScreen();
    expect(getPlayer()).toMatchObject({ playing: false, currentTime: cueSec });
  });

  it('plays past the cue after "Show me"', async () => {
    const { emitTimeUpdates, getPlayer } = await renderLesson();
    await emitTimeUpdates(cueSec + 0.05);

    await pressButton('Show me');
    await emitTimeUpdates(cueSec - 0.03, cueSec + 0.07);

    expect(screen.queryByText('Think about it first')).toBeNull();
    expect(getPlayer().playing).toBe(true);
  });

  it('ignores a tap on the video at a cue', async () => {
    const { emitTimeUpdates, getPlayer } = await renderLesson();
    await emitTimeUpdates(cueSec);

    await pressButton('Lesson video');

    expect(getPlayer().playing).toBe(false);
  });

  it('keeps playing after a drag past a cue, despite a stale time update', async () => {
    const { emitTimeUpdates, getPlayer } = await renderLesson();

    await dragScrubBar(1, cueSec + 2);
    await emitTimeUpdates(1, cueSec + 2.1);

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: expect.closeTo(cueSec + 2) });
  });

  it('pauses at the same cue again after a rewind', async () => {
    const { emitTimeUpdates } = await renderLesson();
    await emitTimeUpdates(cueSec);
    await pressButton('Show me');

    await dragScrubBar(cueSec, cueSec - 2);
    await emitTimeUpdates(cueSec - 2, cueSec + 0.05);

    expect(screen.getByText('Think about it first')).toBeOnTheScreen();
  });

  it('shows the prompt again after a relaunch at a cue', async () => {
    const { emitTimeUpdates, unmount, services } = await renderLesson();
    await emitTimeUpdates(cueSec);
    await unmount();

    const { getPlayer } = await renderLesson({ services });

    expect(screen.getByRole('button', { name: 'Show me' })).toBeOnTheScreen();
    expect(getPlayer()).toMatchObject({ playing: false, currentTime: cueSec });
  });
});

describe('controls', () => {
  it.each(['Pause', 'Lesson video'])('pauses on a tap on "%s"', async (name) => {
    const { getPlayer } = await renderLesson();

    await pressButton(name);

    expect(getPlayer().playing).toBe(false);
  });

  it('stays paused after a drag that started while paused', async () => {
    const { getPlayer } = await renderLesson();
    await pressButton('Pause');

    await dragScrubBar(0, 8);

    expect(getPlayer()).toMatchObject({ playing: false, currentTime: expect.closeTo(8) });
  });

  it('seeks 10 s forward on the increment accessibility action', async () => {
    const { getPlayer } = await renderLesson();

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getPlayer().currentTime).toBe(10);
  });

  it('plays from 0 on "Replay"', async () => {
    const { getPlayer } = await renderLesson({
      state: createProgressState({ [topicId]: { lastPositionSec: 12 } }),
    });

    await pressButton('Replay');

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 0 });
  });

  it('pauses when the app is backgrounded', async () => {
    const { emitAppState, getPlayer } = await renderLesson();

    await emitAppState('background');

    expect(getPlayer().playing).toBe(false);
  });
});

describe('position', () => {
  it('resumes from lastPositionSec with a notice', async () => {
    const { getPlayer } = await renderLesson({
      state: createProgressState({ [topicId]: { lastPositionSec: 65 } }),
    });

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 65 });
    expect(screen.getByText('You were at 1:05.')).toBeOnTheScreen();
  });

  it('is stored every 5 s', async () => {
    const { emitTimeUpdates, getProgress } = await renderLesson();

    await emitTimeUpdates(0.1, 4.9, 5, 9.9);

    expect(getProgress().lastPositionSec).toBe(5);
  });

  it.each(['Pause', 'Close lesson'])('is stored on "%s"', async (name) => {
    const { emitTimeUpdates, getProgress } = await renderLesson();
    await emitTimeUpdates(0.1, 3);

    await pressButton(name);

    expect(getProgress().lastPositionSec).toBe(3);
  });
});

describe('captions', () => {
  it('shows the sentence at the current time', async () => {
    const { emitTimeUpdates } = await renderLesson();

    await emitTimeUpdates(0.1, captions[1].startSec);

    expect(screen.getByText(stripMarks(captions[1].text))).toBeOnTheScreen();
  });

  it('hides the sentence when the switch is turned off', async () => {
    await renderLesson();

    await fireEvent.press(screen.getByRole('switch', { name: 'Captions', checked: true }));

    expect(screen.queryByText(stripMarks(captions[0].text))).toBeNull();
  });

  it('overrides captionsOn and shows the muted icon when sound is off', async () => {
    const { getPlayer } = await renderLesson({ state: { profile: { soundOn: false, captionsOn: false } } });

    expect(screen.getByText(stripMarks(captions[0].text))).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Sound is off' })).toBeOnTheScreen();
    expect(getPlayer().muted).toBe(true);
  });
});

describe('end of the lesson', () => {
  it('stores watched and position 0, also after closing', async () => {
    const { emitTimeUpdates, emitEnd, getProgress } = await renderLesson();
    await emitTimeUpdates(0.1, 6);

    await emitEnd();
    await pressButton('Close lesson');

    expect(getProgress()).toMatchObject({ watched: true, lastPositionSec: 0 });
  });

  it('opens a practice set on "Practise now"', async () => {
    const { emitEnd, getPathname } = await renderLesson();
    await emitEnd();

    await pressButton('Practise now');

    expect(getPathname()).toBe('/practice');
  });

  it.each([
    { watched: false, celebrationCount: 1 },
    { watched: true, celebrationCount: 0 },
  ])(
    'shows $celebrationCount star celebrations with all templates mastered and watched $watched',
    async ({ watched, celebrationCount }) => {
      const state = createProgressState({ [topicId]: { masteredCount: Infinity, watched } });
      const { emitEnd } = await renderLesson({ state });

      // Android can emit the event twice.
      await emitEnd();
      await emitEnd();

      expect(screen.queryAllByText('You earned a new star!')).toHaveLength(celebrationCount);
    },
  );
});

describe('failure', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(noop));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  it('shows the failure and does not mark the lesson watched', async () => {
    const { emitError, emitEnd, getProgress } = await renderLesson();

    await emitError();
    await emitEnd();

    expect(screen.getByText('This part could not load')).toBeOnTheScreen();
    expect(getProgress().watched).toBe(false);
  });

  it('resumes at the position of the failure on "Try again"', async () => {
    const { emitTimeUpdates, emitError, getPlayer } = await renderLesson();
    await emitTimeUpdates(0.1, 3);
    await emitError();

    await pressButton('Try again');

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 3 });
  });
});
