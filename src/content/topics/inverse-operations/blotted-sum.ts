import { buildCard } from '../../../diagrams/card';
import { buildColumnSum } from '../../../diagrams/column-sum';
import {
  createCircle,
  createGroup,
  createLabel,
  createRect,
  fitShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Tone } from '../../../scene';

const BLOT_DISCS = [
  { x: 0, y: 0, radius: 12 },
  { x: -8, y: -7, radius: 7 },
  { x: 9, y: -5, radius: 7 },
  { x: 5, y: 9, radius: 6 },
  { x: -13, y: 11, radius: 3 },
];
const PAGE_STYLE = { y: -12, width: 126, height: 136, radius: 12, fill: '#FFF9EF', strokeWidth: 2 };
const SUM_SIZE = { width: 116, height: 96 };
const TOTAL_SLOT_STYLE = { x: 16, y: 105, width: 100, height: 38, fontSize: 32, isSlot: true };

interface BlottedSum {
  id: string;
  x: number;
  heading: string;
  /** The visible digits of the first and the second addend. */
  tensDigit: number;
  onesDigit: number;
  total: number | '?';
  tone: Tone;
}

function buildBlot(): Shape {
  const children = BLOT_DISCS.map((disc, index) =>
    createCircle({ id: `disc-${index}`, ...disc, fill: TONES.grey.main }),
  );
  return createGroup({ id: 'blot', children });
}

/** A page with a column sum of two 2-digit addends. Ink hides one digit of each. */
export function buildBlottedSum({ id, x, heading, tensDigit, onesDigit, total, tone }: BlottedSum): Shape[] {
  const sum = buildColumnSum({
    operator: '+',
    rows: ['T#', '#O', total === '?' ? '' : String(total)],
    symbols: {
      T: { tone: 'blue', digit: tensDigit },
      O: { tone: 'pink', digit: onesDigit },
      '#': { tone: 'grey', cover: buildBlot() },
    },
  });
  // One slot spans all columns, so that it does not reveal the number of digits.
  const totalSlots =
    total === '?' ? [buildCard({ id: 'total', text: total, tone, ...TOTAL_SLOT_STYLE })] : [];
  const shapes = [
    createRect({ id: 'page', ...PAGE_STYLE, stroke: TONES[tone].bright }),
    createLabel({ id: 'heading', text: heading, y: -65, fontSize: 16, color: TONES[tone].main }),
    ...fitShapes([...sum, ...totalSlots], SUM_SIZE),
  ];
  return translateShapes(shapes, { x }).map((shape) => ({ ...shape, id: `${id}-${shape.id}` }));
}
