import { createCircle, DIMMED_OPACITY, getShape } from '../scene';
import { buildChoiceGrid, buildChoiceReview } from './choice-review';

const choices = ['a', 'b', 'c'].map((id) => ({ id, label: id }));

function listVerdictIds(shapes) {
  return shapes.map(({ id }) => id).filter((id) => id.endsWith('verdict'));
}

describe('buildChoiceReview', () => {
  it('dims an eliminated choice', () => {
    expect(getShape(buildChoiceReview(choices, ['a', 'b']), 'choice-c').opacity).toBe(DIMMED_OPACITY);
  });

  it('marks only eliminated choices while several remain', () => {
    expect(listVerdictIds(buildChoiceReview(choices, ['a', 'b']))).toEqual(['choice-c-verdict']);
  });

  it('marks every choice when one remains', () => {
    expect(listVerdictIds(buildChoiceReview(choices, ['a']))).toHaveLength(3);
  });
});

describe('buildChoiceGrid', () => {
  it('positions entries in reading order', () => {
    const entry = { shapes: [createCircle({ id: 'dot', radius: 5 })] };

    expect(buildChoiceGrid([entry, entry, entry], 80, 100)).toMatchObject([
      { x: -50, y: 0 },
      { x: 50, y: 0 },
      { x: -50, y: 80 },
    ]);
  });
});
