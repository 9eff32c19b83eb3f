import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';

import { advanceTimers } from '../../test/render-app';
import { question, renderWithVoice, template } from '../../test/render-voice';
import { Button } from '../components/button';
import { DOUBLE_TAP_INTERVAL_MS } from '../components/use-touch-guard';
import { stripMarks } from '../scene';
import { ClipPlayer } from './clip-player';
import { planSteps } from './plan-steps';
import { CLIP_PRELOAD_DELAY_MS } from './use-preloaded-plan';

const steps = question.buildExplanation();
const sentences = steps.map((step) => stripMarks(step.text));
const secondStepSec = planSteps(template, steps)?.timings[1].startSec ?? NaN;

function ClipScreen({ shouldPreload = false }) {
  const [isVisible, setIsVisible] = useState(!shouldPreload);
  const closeSheet = () => setIsVisible(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <ClipPlayer
        template={template}
        steps={steps}
        title="Explanation"
        isVisible={isVisible}
        shouldPreload={shouldPreload}
        onClose={closeSheet}
        footer={<Button label="Close" onPress={closeSheet} />}
      />
    </>
  );
}

async function pressButton(name: string) {
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(0);
}

function getCurrentFill() {
  const [track] = screen.getByRole('tab', { selected: true }).children;
  return track.children[0];
}

function listVisibleSentences() {
  return sentences.filter((sentence) => screen.queryByText(sentence));
}

describe('ClipPlayer', () => {
  it('plays from the first sentence when it opens', async () => {
    const { getPlayer } = await renderWithVoice(ClipScreen);

    expect(listVisibleSentences()).toEqual([sentences[0]]);
    expect(getPlayer().playing).toBe(true);
  });

  it('shows the sentence at the time of the player', async () => {
    const { emitTimeUpdates } = await renderWithVoice(ClipScreen);

    await emitTimeUpdates(secondStepSec);

    expect(listVisibleSentences()).toEqual([sentences[1]]);
  });

  it('seeks to a tapped step and ignores a stale time update', async () => {
    const { emitTimeUpdates, getPlayer } = await renderWithVoice(ClipScreen);
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

    await fireEvent.press(screen.getByRole('tab', { name: `Step 2 of ${steps.length}` }));
    await emitTimeUpdates(0.1);

    expect(getPlayer().currentTime).toBe(secondStepSec);
    expect(listVisibleSentences()).toEqual([sentences[1]]);
  });

  it('stops the voice and its time updates on "Pause"', async () => {
    const { getPlayer } = await renderWithVoice(ClipScreen);

    await pressButton('Pause');

    expect(getPlayer()).toMatchObject({ playing: false, timeUpdateEventInterval: 0 });
  });

  it('starts the fill of a step at the time of the player', async () => {
    const { emitTimeUpdates } = await renderWithVoice(ClipScreen);

    await emitTimeUpdates(secondStepSec + 0.25);

    expect(getCurrentFill()).toHaveStyle({ animationDelay: expect.closeTo(-250) });
  });

  it('pauses the fill of the current step on "Pause"', async () => {
    await renderWithVoice(ClipScreen);

    await pressButton('Pause');

    expect(getCurrentFill()).toHaveStyle({ animationPlayState: 'paused' });
  });

  it.each(['Replay', 'Play'])('restarts on "%s" after the end', async (name) => {
    const { emitTimeUpdates, emitEnd, getPlayer } = await renderWithVoice(ClipScreen);
    await emitTimeUpdates(secondStepSec);
    await emitEnd();

    await pressButton(name);

    expect(listVisibleSentences()).toEqual([sentences[0]]);
    expect(getPlayer().playing).toBe(true);
  });

  it('unloads the clip and deletes its file on close', async () => {
    const { getPlayer, files } = await renderWithVoice(ClipScreen);

    await pressButton('Close');

    expect(getPlayer()).toMatchObject({ playing: false, source: null });
    expect(files.deleteAudioUri).toHaveBeenCalledTimes(1);
  });

  it('reuses the player when it opens again', async () => {
    const { listPlayers } = await renderWithVoice(ClipScreen);
    await pressButton('Close');

    await pressButton('Open');

    const [firstPlayer, secondPlayer] = listPlayers();
    expect(secondPlayer).toBe(firstPlayer);
  });

  it('plays muted and shows the muted icon when sound is off', async () => {
    const { getPlayer } = await renderWithVoice(ClipScreen, { profile: { soundOn: false } });

    expect(screen.getByRole('img', { name: 'Sound is off' })).toBeOnTheScreen();
    expect(getPlayer()).toMatchObject({ playing: true, muted: true });
  });
});

describe('ClipPlayer with shouldPreload', () => {
  async function renderPreloadedClip() {
    const voice = await renderWithVoice(() => <ClipScreen shouldPreload />);
    await advanceTimers(CLIP_PRELOAD_DELAY_MS);
    return { ...voice, standbyPlayer: voice.getLastLoadedPlayer() };
  }

  it('plays the file that it loaded while closed', async () => {
    const { standbyPlayer } = await renderPreloadedClip();

    await pressButton('Open');

    expect(standbyPlayer).toMatchObject({ playing: true, source: { uri: 'file:///audio-1.mp3' } });
  });

  it('pauses and rewinds the closed clip when a headset button starts it', async () => {
    const { standbyPlayer } = await renderPreloadedClip();

    standbyPlayer.currentTime = 0.1;
    standbyPlayer.play();

    expect(standbyPlayer).toMatchObject({ playing: false, currentTime: 0 });
  });

  it('loads the clip again after it closes', async () => {
    const { getLastLoadedPlayer } = await renderPreloadedClip();
    await pressButton('Open');

    await pressButton('Close');
    await advanceTimers(CLIP_PRELOAD_DELAY_MS);

    expect(getLastLoadedPlayer()).toMatchObject({ playing: false, source: { uri: 'file:///audio-2.mp3' } });
  });

  it('unloads the closed clip while the app is in the background', async () => {
    const { standbyPlayer, emitAppState } = await renderPreloadedClip();

    await emitAppState('background');

    expect(standbyPlayer.source).toBeNull();
  });

  it('deletes the file when another screen covers the clip', async () => {
    const { files } = await renderPreloadedClip();

    await act(() => router.push('/other'));

    expect(files.deleteAudioUri.mock.calls).toEqual([['file:///audio-1.mp3']]);
  });
});

describe('ClipPlayer after a player error', () => {
  async function renderFailedClip() {
    const voice = await renderWithVoice(ClipScreen);
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    await voice.emitError();
    return voice;
  }

  it('shows the failure beside all sentences', async () => {
    await renderFailedClip();

    expect(screen.getByText('This part could not load')).toBeOnTheScreen();
    expect(listVisibleSentences()).toEqual(sentences);
  });

  it('plays a new file on "Try again"', async () => {
    const { getPlayer } = await renderFailedClip();

    await pressButton('Try again');

    expect(screen.queryByText('This part could not load')).toBeNull();
    expect(getPlayer()).toMatchObject({ playing: true, source: { uri: 'file:///audio-2.mp3' } });
  });
});
