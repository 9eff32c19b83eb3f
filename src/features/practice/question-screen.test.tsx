import '../../../test/mock-narrated-course';

import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredAttempts } from '../../../test/fixtures/disk';
import { loadCurrentQuestion } from '../../../test/fixtures/practice-actions';
import { listNarratedTexts, planTemplateClip } from '../../../test/fixtures/silent-narration';
import { renderPractice } from '../../../test/render-practice';
import { pressButton, pressButtons, submitDigits } from '../../../test/user-actions';

describe('a number question', () => {
  it('shows the text and the picture', async () => {
    const { store } = await renderPractice('sums');
    expect(screen.getByRole('heading', { name: loadCurrentQuestion(store).text })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'A counter' })).toBeOnTheScreen();
  });

  it('edits the answer with the pad', async () => {
    await renderPractice('sums');
    for (const key of ['4', '7', 'Delete', '2']) await pressButton(key);
    expect(screen.getByLabelText('Your answer: 42')).toBeOnTheScreen();
  });

  it.each(['', '10000'])('rejects input %j without an attempt', async (digits) => {
    const { services } = await renderPractice('sums');
    await submitDigits(digits);
    expect(screen.getByRole('alert', { name: 'Enter a number' })).toBeOnTheScreen();
    expect(readStoredAttempts(services.disk.image)).toEqual([]);
  });
});

describe('a choice question', () => {
  it('lists the clues', async () => {
    await renderPractice('words');
    expect(screen.getByLabelText('Clues')).toHaveTextContent(/I am double \d\.I am less than 20\./);
  });

  it('selects the latest tapped choice without grading', async () => {
    await renderPractice('words');
    await fireEvent.press(screen.getByRole('radio', { name: 'Odd' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'Even' }));
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Even');
  });

  it('rejects Submit without a selection', async () => {
    await renderPractice('pictures');
    await pressButton('Submit');
    expect(screen.getByRole('alert', { name: 'Pick an answer' })).toBeOnTheScreen();
  });
});

describe('Hint', () => {
  it('narrates the hint with the current params', async () => {
    const { store } = await renderPractice('sums');
    await pressButton('Hint');
    expect(listNarratedTexts()).toEqual([loadCurrentQuestion(store).hint[0].text]);
  });

  it('keeps the typed answer', async () => {
    await renderPractice('sums');
    await pressButtons(['4', 'Hint', 'Let me try']);
    expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
  });

  it('reveals "I don\'t know"', async () => {
    await renderPractice('sums');
    expect(screen.queryByRole('button', { name: "I don't know" })).toBeNull();
    await pressButtons(['Hint', 'Let me try']);
    expect(screen.getByRole('button', { name: "I don't know" })).toBeOnTheScreen();
  });

  it('closes only the sheet on Android Back', async () => {
    const { getPathname } = await renderPractice('sums');
    await pressButton('Hint');
    const dialog = screen.getAllByLabelText('Hint').find(({ props }) => props.role === 'dialog');
    await fireEvent(dialog, 'requestClose');
    expect(screen.queryByRole('button', { name: 'Let me try' })).toBeNull();
    expect(getPathname()).toBe('/practice');
  });
});

describe('Read to me', () => {
  it('narrates the text, the clues and the choices in display order', async () => {
    const { store } = await renderPractice('words');
    const { text, clues } = loadCurrentQuestion(store);
    const displayedLabels = screen.getAllByText(/^(Odd|Even)$/).map((label) => label.children.join(''));
    await pressButton('Read to me');
    expect(listNarratedTexts()).toEqual([text, ...clues, ...displayedLabels]);
  });

  it.each([
    { autoReadOn: true, soundOn: true, expectedTexts: ['Which shape is round?'] },
    { autoReadOn: true, soundOn: false, expectedTexts: [] },
    { autoReadOn: false, soundOn: true, expectedTexts: [] },
  ])(
    'narrates $expectedTexts on mount with autoReadOn $autoReadOn and soundOn $soundOn',
    async ({ expectedTexts, ...profile }) => {
      await renderPractice('pictures', { state: { profile } });
      expect(listNarratedTexts()).toEqual(expectedTexts);
    },
  );

  it('offers a retry and keeps Submit enabled when the narration fails', async () => {
    await renderPractice('sums');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    planTemplateClip.mockImplementationOnce(() => {
      throw new Error('Simulated narration failure');
    });
    await pressButton('Read to me');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });
});
