import { screen, within } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { AUDIO_BYTES, createNarrationIndex, TOPIC_MEDIA } from '../fixtures/topic-media';
import { pressButtons, submitChoice } from '../user-actions';
import { openScreen, querySheet } from './open-screen';

const FAILURE_TEXT = 'This part could not load';
const INTACT_MEDIA = TOPIC_MEDIA.words;

function throwMissingFile(): never {
  throw new Error('Simulated missing file');
}

function replaceMedia(overrides) {
  TOPIC_MEDIA.words = { ...INTACT_MEDIA, ...overrides };
}

function replaceNarrationAudio({ services }, readBytes) {
  services.files.readAssetBytes.mockImplementation(async (assetModule) =>
    assetModule === INTACT_MEDIA.narrationAudio ? readBytes() : AUDIO_BYTES,
  );
}

function replaceIndexEntries(entry) {
  replaceMedia({ loadNarrationIndex: () => createNarrationIndex(entry) });
}

describe('damaged media', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
  });

  afterEach(() => {
    TOPIC_MEDIA.words = INTACT_MEDIA;
    jest.mocked(console.warn).mockRestore();
  });

  it.each([
    ['a missing narration file', (app) => replaceNarrationAudio(app, throwMissingFile)],
    ['a truncated narration file', (app) => replaceNarrationAudio(app, () => new Uint8Array(1))],
    ['a missing narration index', () => replaceMedia({ loadNarrationIndex: throwMissingFile })],
    ['an empty narration index', () => replaceIndexEntries(undefined)],
    ['a narration index with empty ranges', () => replaceIndexEntries([])],
    ['a narration index with reversed ranges', () => replaceIndexEntries([96, 0])],
  ])('shows the hint as text and pays for the answer with %s', async (_description, damageMedia) => {
    const app = await openScreen({ url: '/topic/words' });
    damageMedia(app);

    await pressButtons([/^Practise/, 'Hint']);
    expect(within(querySheet()).getByRole('alert')).toHaveTextContent(FAILURE_TEXT);
    expect(screen.getByText('Make pairs.')).toBeOnTheScreen();

    await pressButtons(['Let me try']);
    await submitChoice('Even');
    expect(app.store.getState().profile.coins).toBe(5);
  });

  it('narrates another topic after a narration file has failed', async () => {
    const app = await openScreen({ url: '/topic/words' }, ['/topic/pictures']);
    replaceNarrationAudio(app, throwMissingFile);

    await pressButtons([/^Practise/, 'Read to me', 'Close practice', 'Back', /^Practise/, 'Read to me']);

    expect(app.isVoicePlaying()).toBe(true);
  });

  it.each([
    ['a missing video', () => delete TOPIC_MEDIA.words, noop],
    ['a corrupt video', noop, ({ emitError }) => emitError()],
  ])('reports %s and still offers practice', async (_description, damageMedia, arrangeScreen) => {
    damageMedia();
    await openScreen({ url: '/lesson/words', arrangeScreen });
    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_TEXT);

    await pressButtons(['Close lesson', /^Practise/]);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  it.each([
    ['missing', throwMissingFile],
    ['corrupt', () => [null, null]],
  ])('plays a lesson whose captions are %s', async (_description, loadCaptions) => {
    replaceMedia({ loadCaptions });

    const app = await openScreen({
      url: '/lesson/words',
      arrangeScreen: ({ emitTimeUpdates }) => emitTimeUpdates(1),
    });

    expect(app.isVoicePlaying()).toBe(true);
  });
});
