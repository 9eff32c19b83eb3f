import { range, uniq } from 'es-toolkit';

import { createCircle, createRect, getBounds } from '../../../scene';
import { buildAnnotatedPicture, buildBackground } from './drawing-scene';

const picture = { shapes: [createRect({ id: 'rect', width: 200, height: 80 })], description: 'A bar' };

function createChoices(width: number) {
  return range(4).map((index) => ({
    id: String(index),
    label: '',
    shapes: [createRect({ id: 'rect', width, height: 60 })],
  }));
}

function listIds(shapes) {
  return shapes.map(({ id }) => id);
}

describe('buildBackground', () => {
  it('is empty for text choices without a picture', () => {
    expect(buildBackground({ picture: null, choices: [{ id: 'odd', label: 'Odd' }] })).toEqual([]);
  });

  it('positions picture choices below the picture', () => {
    const [pictureGroup, ...choiceGroups] = buildBackground({ picture, choices: createChoices(60) });

    expect(getBounds(choiceGroups).top).toBeGreaterThan(getBounds([pictureGroup]).bottom);
  });

  it.each([
    { width: 60, expectedRowCount: 1 },
    { width: 136, expectedRowCount: 2 },
  ])('uses $expectedRowCount rows for four choices of width $width', ({ width, expectedRowCount }) => {
    const background = buildBackground({ picture: null, choices: createChoices(width) });

    expect(uniq(background.map(({ y }) => y))).toHaveLength(expectedRowCount);
  });
});

describe('buildAnnotatedPicture', () => {
  it('returns the original picture without strokes', () => {
    expect(buildAnnotatedPicture({ picture, choices: null }, [])).toBe(picture);
  });

  it('returns only the strokes for a question without a picture', () => {
    const strokes = [createCircle({ id: 'stroke', radius: 2 })];

    expect(buildAnnotatedPicture({ picture: null, choices: null }, strokes)).toEqual({
      shapes: strokes,
      description: 'Your drawing: 1 mark',
    });
  });

  it('includes only the choices that a stroke overlaps', () => {
    const question = { picture, choices: createChoices(60) };
    const { x, y } = buildBackground(question).find(({ id }) => id === 'choice-2');

    const { shapes } = buildAnnotatedPicture(question, [createCircle({ id: 'stroke', x, y, radius: 2 })]);

    expect(listIds(shapes)).toEqual(['picture', 'choice-2', 'stroke']);
  });
});
