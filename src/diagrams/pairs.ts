import { chunk, range } from 'es-toolkit';

import { createRect, TONES, WHITE, type Shape, type Tone } from '../scene';
import { buildFigure } from './figure';
import { getCenteredOffset } from './spacing';

const HOLDER_GAP = 4;

interface PairsProps {
  id: string;
  tokens: readonly Shape[];
  /** Distance between the centres of neighbouring pairs. */
  pitch: number;
}

/** Dots with the ids `${id}-0`, `${id}-1` and so on, ready to be arranged. */
export function createDotTokens(props: { id: string; count: number; size: number; tone: Tone }): Shape[] {
  return range(props.count).map((index) =>
    buildFigure({ ...props, id: `${props.id}-${index}`, name: 'circle' }),
  );
}

/** Stacks tokens two by two in holders, centred on (0, 0). An unpaired token gets a dashed pink holder. */
export function buildPairs({ id, tokens, pitch }: PairsProps): Shape[] {
  const width = pitch - HOLDER_GAP;
  const columns = chunk(tokens, 2).map((pair, index, pairs) => {
    const props = { x: getCenteredOffset(index, pairs.length, pitch), sequenceIndex: index };
    const style =
      pair.length === 2
        ? { fill: TONES.blue.tint, stroke: TONES.blue.bright }
        : { fill: WHITE, stroke: TONES.pink.main, isDashed: true };
    const size = { width, height: 2 * width, radius: width / 2, strokeWidth: 2 };
    return {
      holder: createRect({ id: `${id}-holder-${index}`, ...props, ...size, ...style }),
      members: pair.map((token, rowIndex) => ({ ...token, ...props, y: (rowIndex - 0.5) * width })),
    };
  });
  return [...columns.map(({ holder }) => holder), ...columns.flatMap(({ members }) => members)];
}

/** A number as dots in pairs. */
export function buildDotPairs({ id, count, pitch }: { id: string; count: number; pitch: number }): Shape[] {
  return buildPairs({
    id,
    pitch,
    tokens: createDotTokens({ id, count, size: pitch * 0.64, tone: 'yellow' }),
  });
}
