import '../../../../test/mock-narrated-course';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderPractice } from '../../../../test/render-practice';
import { pressButton, pressButtons, submitDigits } from '../../../../test/user-actions';

const TOUCH = { identifier: 0, pageX: 50, pageY: 250, locationX: 40, locationY: 50 };

function queryDrawing() {
  return screen.queryByRole('img', { name: /^Your drawing/ });
}

async function openDrawing() {
  await pressButton('Draw');
  await fireEvent(screen.getByLabelText('Drawing area'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
}

async function drawStrokes(strokeCount: number) {
  await openDrawing();
  for (let index = 0; index < strokeCount; index += 1) {
    await fireEvent(queryDrawing(), 'responderGrant', { nativeEvent: TOUCH });
    await fireEvent(queryDrawing(), 'responderEnd', { nativeEvent: { touches: [] } });
  }
}

describe('DrawingView', () => {
  it.each(['sums', 'words', 'pictures'])('accepts strokes on a question of topic %s', async (topicId) => {
    await renderPractice(topicId);

    await drawStrokes(2);

    expect(queryDrawing()).toHaveAccessibleName('Your drawing: 2 marks');
  });

  it.each(['Undo', 'Clear'])('disables %s before the first stroke', async (name) => {
    await renderPractice('sums');

    await openDrawing();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each([
    { buttonNames: ['Undo'], expectedName: 'Your drawing: 1 mark' },
    { buttonNames: ['Clear'], expectedName: 'Your drawing: empty' },
    { buttonNames: ['Clear', 'Undo'], expectedName: 'Your drawing: 2 marks' },
    { buttonNames: ['Done', '7'], expectedName: 'Your drawing: 2 marks. A counter' },
    { buttonNames: ['Done', 'Hint', 'Let me try'], expectedName: 'Your drawing: 2 marks. A counter' },
  ])('shows "$expectedName" after two strokes and $buttonNames', async ({ buttonNames, expectedName }) => {
    await renderPractice('sums');
    await drawStrokes(2);

    await pressButtons(buttonNames);

    expect(queryDrawing()).toHaveAccessibleName(expectedName);
  });

  it('keeps the digits typed before it opened', async () => {
    await renderPractice('sums');

    await pressButtons(['4', 'Draw', 'Done']);

    expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
  });

  it('lists the text choices', async () => {
    await renderPractice('words');

    await openDrawing();

    expect(screen.getByLabelText('Choices')).toHaveTextContent(/OddEven|EvenOdd/);
  });

  it('is empty for the next question', async () => {
    await renderPractice('sums');
    await drawStrokes(1);
    await pressButton('Done');

    await submitDigits('1');
    await pressButton('Next');
    await openDrawing();

    expect(queryDrawing()).toHaveAccessibleName('Your drawing: empty');
  });

  it('returns to the input on a back action', async () => {
    await renderPractice('sums');
    await openDrawing();

    await act(() => router.back());

    expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  it('exits the set on "Close practice"', async () => {
    const { getPathname } = await renderPractice('sums');
    await openDrawing();

    await pressButton('Close practice');

    expect(getPathname()).toBe('/topic/sums');
  });
});
