import { markBlue, TONES } from '.';
import { layOutText, measureText } from './text-layout';

const STYLE = { fontSize: 10, color: 'black', align: 'left', maxWidth: Infinity };

describe('layOutText', () => {
  it('colours a marked span', () => {
    const { runs } = layOutText(`Add ${markBlue(4)} more`, STYLE);

    expect(runs.map((run) => run.color)).toEqual(['black', TONES.blue.main, 'black']);
  });

  it('starts a run after the space that precedes it', () => {
    const { runs } = layOutText(`${markBlue(4)} more`, STYLE);

    expect(runs[1].x).toBeCloseTo(measureText('4 ', 10));
  });

  it('wraps at maxWidth', () => {
    const { runs } = layOutText('11 22 33', { ...STYLE, maxWidth: measureText('11 22 ', 10) });

    expect(runs.map((run) => run.text)).toEqual(['11 22', '33']);
  });

  it('centres a shorter line', () => {
    const { runs } = layOutText('111\n1', { ...STYLE, align: 'center' });

    expect(runs[1].x).toBeCloseTo(measureText('1', 10));
  });

  it('throws for a character that the font metrics lack', () => {
    expect(() => layOutText('3 □', STYLE)).toThrow('"□"');
  });
});
