import { bindUnits } from './bind-units';

describe('bindUnits', () => {
  it.each(['10 m', '{blue:10} cm', '{pink:3 kg}', '? g', '25 cents', "4 o'clock"])(
    'replaces the space in "%s"',
    (quantity) => {
      expect(bindUnits(`It is ${quantity}.`)).toBe(`It is ${quantity.replace(' ', '\u00A0')}.`);
    },
  );

  it('keeps the space before a word that starts with a unit symbol', () => {
    const text = 'Mia has 10 marbles and 3 grapes.';

    expect(bindUnits(text)).toBe(text);
  });
});
