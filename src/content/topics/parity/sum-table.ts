import { buildCard, buildPill } from '../../../diagrams/card';
import { buildFigure } from '../../../diagrams/figure';
import { createLabel, createRect, dimShapes, TONES, translateShapes, type Shape } from '../../../scene';
import { formatParity, getParityTone, isOdd } from './parity';

const ROW_PITCH = 54;
const FIRST_CARD_X = -137;
const CARD_PITCH = 60;
const FIRST_DOT_X = 26;
const DOT_PITCH = 20;
const RESULT_X = 122;

/** 'marked' puts a dot on each odd addend. 'paired' moves the dots together and names the sum's parity. */
type SumPhase = 'plain' | 'marked' | 'paired';

function buildSumRow(id: string, addends: readonly number[], phase: SumPhase): Shape[] {
  const terms = addends.map((value, index) => ({ value, x: FIRST_CARD_X + index * CARD_PITCH }));
  const cards = terms.map(({ value, x }, index) => {
    const tone = phase !== 'plain' && isOdd(value) ? 'pink' : undefined;
    return buildCard({
      id: `${id}-card-${index}`,
      text: value,
      x,
      width: 42,
      height: 36,
      fontSize: 21,
      tone,
    });
  });
  const signs = terms
    .slice(1)
    .map(({ x }, index) => createLabel({ id: `${id}-plus-${index}`, text: '+', x: x - CARD_PITCH / 2 }));
  if (phase === 'plain') return [...cards, ...signs];

  const dots = terms
    .filter(({ value }) => isOdd(value))
    .map(({ x }, index) => {
      const position =
        phase === 'paired' ? { x: FIRST_DOT_X + index * DOT_PITCH, y: 0 } : { x: x + 17, y: -18 };
      return buildFigure({
        id: `${id}-dot-${index}`,
        name: 'circle',
        tone: 'yellow',
        size: 15,
        arcHeight: 14,
        ...position,
      });
    });
  if (phase === 'marked') return [...cards, ...signs, ...dots];

  const holderSize = { width: 2 * DOT_PITCH, height: 24, radius: 12, strokeWidth: 2 };
  const holder = createRect({
    id: `${id}-holder`,
    x: FIRST_DOT_X + DOT_PITCH / 2,
    ...holderSize,
    fill: TONES.blue.tint,
    stroke: TONES.blue.bright,
  });
  const result = buildPill({
    id: `${id}-result`,
    text: formatParity(dots.length),
    tone: getParityTone(dots.length),
    x: RESULT_X,
    y: 0,
    sequenceIndex: 4,
  });
  return [...cards, ...signs, ...(dots.length >= 2 ? [holder] : []), ...dots, result];
}

/** One row for each sum of three addends. With activeIndex, the other rows are dimmed. */
export function buildSumTable(sums: readonly number[][], phase: SumPhase, activeIndex?: number): Shape[] {
  // The cards are centred until the dots need the space on the right.
  const x = phase === 'paired' ? 0 : -(FIRST_CARD_X + CARD_PITCH);
  return sums.flatMap((addends, index) => {
    const row = translateShapes(buildSumRow(`sum-${index}`, addends, phase), { x, y: index * ROW_PITCH });
    return activeIndex === undefined || index === activeIndex ? row : dimShapes(row);
  });
}
