import { bindEquations } from './bind-equations';

describe('bindEquations', () => {
  it('replaces only the spaces within an equation', () => {
    const words = bindEquations('So {blue:4} + {pink:3} − 1 = 6 animals.').split(' ');

    expect(words).toEqual(['So', '{blue:4} + {pink:3} − 1 = 6'.replaceAll(' ', '\u00A0'), 'animals.']);
  });

  it('keeps the spaces of an equation that can exceed a line', () => {
    const text = 'So 17 + 25 + 33 + 15 + 10 = 100.';

    expect(bindEquations(text)).toBe(text);
  });
});
