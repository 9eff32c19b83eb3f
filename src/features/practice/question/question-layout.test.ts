import { range } from 'es-toolkit';

import { createRect } from '../../../scene';
import { createViewport } from '../viewport';
import { CHOICE_GAP, getChoiceLayout } from './choice-layout';
import { getQuestionLayout } from './question-layout';

const smallPhone = createViewport(320, 548, 1);
const tallPhone = createViewport(390, 763, 1);

function createShapes(width: number, height: number) {
  return [createRect({ id: 'rect', width, height })];
}

const shortQuestion = { text: 'What is 5 + 4?', clues: [], picture: null, choices: null };
const longQuestion = {
  ...shortQuestion,
  text: 'word '.repeat(40),
  picture: { shapes: createShapes(320, 200), description: '' },
};

it.each([
  ['a short question on a tall phone', 'regular', shortQuestion, tallPhone],
  ['a long question on a tall phone', 'compact', longQuestion, tallPhone],
  ['a short question on a small phone', 'compact', shortQuestion, smallPhone],
])('gives %s the %s pad', (_description, expectedPadLayout, question, viewport) => {
  expect(getQuestionLayout(question, viewport).padLayout).toBe(expectedPadLayout);
});

it('falls back to the smallest layout when none fits', () => {
  expect(getQuestionLayout(longQuestion, createViewport(320, 548, 2)).fontSize).toBe(17);
});

it.each([
  ['Odd', 2],
  ['12 + 34 + 56 − 78 + 90 = 114', 4],
])('lays out four choices like "%s" in %i rows', (label, expectedRowCount) => {
  const choices = range(4).map((index) => ({ id: String(index), label }));
  expect(getChoiceLayout(choices, smallPhone).rowCount).toBe(expectedRowCount);
});

it('scales picture choices so that the largest fits its cell', () => {
  const choices = [20, 40, 60, 136].map((width) => ({
    id: String(width),
    label: '',
    shapes: createShapes(width, 40),
  }));
  const { pictureScale, cellWidth } = getChoiceLayout(choices, smallPhone);
  expect(136 * pictureScale).toBeLessThan(cellWidth);
});

describe('four small picture choices', () => {
  const choices = range(4).map((index) => ({ id: String(index), label: '', shapes: createShapes(48, 48) }));

  it.each([
    [0, 1],
    [260, 2],
  ])('with an availableHeight of %i use %i rows', (availableHeight, expectedRowCount) => {
    expect(getChoiceLayout(choices, tallPhone, availableHeight).rowCount).toBe(expectedRowCount);
  });

  it('fill availableHeight', () => {
    const { rowCount, cellHeight } = getChoiceLayout(choices, tallPhone, 260);
    expect(rowCount * (cellHeight + CHOICE_GAP)).toBe(260);
  });
});

it('lays out short labels in one column when it fits availableHeight', () => {
  const choices = range(4).map((index) => ({ id: String(index), label: 'Odd' }));
  expect(getChoiceLayout(choices, tallPhone, 300).rowCount).toBe(4);
});

it('does not enlarge choice labels that already fill their row', () => {
  const choices = range(4).map((index) => ({ id: String(index), label: '12 + 34 + 56 − 78 + 90 = 114' }));
  expect(getChoiceLayout(choices, createViewport(320, 548, 2)).maxFontScale).toBe(1);
});
