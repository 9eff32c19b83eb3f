import { act } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { question, renderWithVoice, template } from '../../test/render-voice';
import { useSpeech, type Speech } from './use-speech';

async function renderSpeech() {
  const recordSpeech = jest.fn<null, [Speech]>(() => null);
  const voice = await renderWithVoice(function SpeechScreen() {
    return recordSpeech(useSpeech(template));
  });
  const getSpeech = () => recordSpeech.mock.lastCall[0];
  return {
    ...voice,
    getSpeech,
    speakText: (text: string) => act(async () => getSpeech().speakTexts([text])),
  };
}

describe('useSpeech', () => {
  it('preloads the topic audio and the shared audio', async () => {
    const { files } = await renderSpeech();

    expect(files.readAssetBytes).toHaveBeenCalledTimes(2);
  });

  it('plays the text', async () => {
    const { speakText, getSpeech, getPlayer } = await renderSpeech();

    await speakText(question.text);

    expect(getSpeech().isSpeaking).toBe(true);
    expect(getPlayer().playing).toBe(true);
  });

  it('clears isSpeaking at the end', async () => {
    const { speakText, getSpeech, emitEnd } = await renderSpeech();
    await speakText(question.text);

    await emitEnd();

    expect(getSpeech().isSpeaking).toBe(false);
  });

  it('stops when the app is backgrounded', async () => {
    const { speakText, getSpeech, emitAppState, getPlayer } = await renderSpeech();
    await speakText(question.text);

    await emitAppState('background');

    expect(getSpeech().isSpeaking).toBe(false);
    expect(getPlayer().playing).toBe(false);
  });

  it('unloads the clip when another screen opens', async () => {
    const { speakText, getPlayer } = await renderSpeech();
    await speakText(question.text);

    await act(() => router.push('/other'));

    expect(getPlayer()).toMatchObject({ playing: false, source: null });
  });

  it('sets hasFailed for a text without narration', async () => {
    const { speakText, getSpeech } = await renderSpeech();
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);

    await speakText('This sentence was never recorded.');

    expect(getSpeech()).toMatchObject({ isSpeaking: false, hasFailed: true });
  });
});
