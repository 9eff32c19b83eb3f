import { buildCalculationList, createCalculation } from './calculation';

describe('createCalculation', () => {
  it('marks the result in text with the tone of the equation', () => {
    expect(createCalculation('9 − 4', 5, 'orange').text).toBe('9 − 4 = {orange:5}');
  });

  it('gives different expressions different ids', () => {
    expect(createCalculation('9 − 4', 5).id).not.toBe(createCalculation('10 ÷ 2', 5).id);
  });
});

describe('buildCalculationList', () => {
  it('leaves earlier lines unchanged when a calculation is appended', () => {
    const difference = createCalculation('30 − 6', 24, 'grey');

    const lines = buildCalculationList([difference, createCalculation('24 ÷ 2', 12)]);

    expect(lines.slice(0, 1)).toEqual(buildCalculationList([difference]));
  });
});
