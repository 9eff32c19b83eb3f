import { buildFigure } from '../../../diagrams/figure';
import { createLabel, markTone, type Shape, type ShapeProps, type Tone } from '../../../scene';

const SYMBOL_SIZE = 44;
/** Moves a value to the widest part of its figure. */
const VALUE_OFFSETS_Y = { circle: 0, heart: -1, square: 0, triangle: 6 };

export const SYMBOL_TONES = {
  circle: 'blue',
  heart: 'pink',
  square: 'orange',
  triangle: 'purple',
} as const satisfies Record<string, Tone>;

export const SAME_SHAPE_RULE = 'The same shape is always the same number.';

export type SymbolName = keyof typeof SYMBOL_TONES;

export function isSymbolName(token: string): token is SymbolName {
  return token in SYMBOL_TONES;
}

/** Colours text, by default the name itself, in the tone of the symbol. */
export function markSymbol(name: SymbolName, text: string | number = name): string {
  return markTone(SYMBOL_TONES[name], text);
}

/** Returns "circle + circle" for a count of 2. */
export function formatRepeatedSum(name: SymbolName, count: number): string {
  return Array.from({ length: count }, () => name).join(' + ');
}

/** A figure centred on (x, y). With a value, it flips over and shows that value. */
export function buildSymbol({
  name,
  value,
  ...props
}: ShapeProps & { name: SymbolName; value?: number }): Shape[] {
  const figure = buildFigure({ ...props, name, tone: SYMBOL_TONES[name], size: SYMBOL_SIZE });
  if (value === undefined) return [figure];
  const { id, x, y, syncWord, sequenceIndex = 0 } = figure;
  const position = { x, y: y + VALUE_OFFSETS_Y[name] };
  return [
    { ...figure, scaleX: -1 },
    createLabel({
      id: `${id}-value`,
      text: value,
      fontSize: 22,
      ...position,
      syncWord,
      sequenceIndex: sequenceIndex + 2,
    }),
  ];
}
