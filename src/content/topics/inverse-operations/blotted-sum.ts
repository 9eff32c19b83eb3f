import { range } from 'es-toolkit';

import { buildBaseTenBlock, PLACE_VALUE_TONES } from '../../../diagrams/base-ten-blocks';
import { buildBracket } from '../../../diagrams/bracket';
import { buildCard } from '../../../diagrams/card';
import {
  createCircle,
  createGroup,
  createLabel,
  createPolyline,
  createRect,
  dimShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, ShapeProps, Tone } from '../../../scene';

const BLOT_DISCS = [
  { x: 0, y: 0, radius: 11 },
  { x: -7, y: -7, radius: 6 },
  { x: 8, y: -5, radius: 6 },
  { x: 4, y: 9, radius: 6 },
  { x: -12, y: 11, radius: 2.5 },
];
const BLOCK_PITCH = 19;
const BLOCK_ROW_X = 62;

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

function buildBlot(props: ShapeProps): Shape {
  const children = BLOT_DISCS.map((disc, index) =>
    createCircle({ id: `disc-${index}`, ...disc, fill: TONES.grey.main }),
  );
  return createGroup({ ...props, children });
}

/** A page with a column sum of two 2-digit addends. Ink hides one digit of each. */
export function buildBlottedSum({ id, x, heading, tensDigit, onesDigit, total, tone }: BlottedSum): Shape[] {
  const digitStyle = { width: 30, height: 32, fontSize: 24 };
  const { main, bright } = TONES[tone];
  const shapes = [
    createRect({
      id: `${id}-page`,
      y: 24,
      width: 112,
      height: 146,
      radius: 12,
      fill: '#FFF9EF',
      stroke: bright,
      strokeWidth: 2,
    }),
    createLabel({ id: `${id}-heading`, text: heading, y: -33, fontSize: 16, color: main }),
    buildCard({ id: `${id}-tens`, text: tensDigit, tone: 'blue', x: -8, ...digitStyle }),
    buildBlot({ id: `${id}-first-blot`, x: 27, y: 0 }),
    createLabel({ id: `${id}-plus`, text: '+', x: -38, y: 37, fontSize: 24 }),
    buildBlot({ id: `${id}-second-blot`, x: -8, y: 37 }),
    buildCard({ id: `${id}-ones`, text: onesDigit, tone: 'pink', x: 27, y: 36, ...digitStyle }),
    createPolyline({
      id: `${id}-rule`,
      points: [
        { x: -44, y: 62 },
        { x: 44, y: 62 },
      ],
      strokeWidth: 2.5,
    }),
    createLabel({ id: `${id}-total`, text: total, x: 10, y: 80, fontSize: 26, color: main }),
  ];
  return translateShapes(shapes, { x });
}

export interface DigitError {
  placeValue: 10 | 1;
  correctDigit: number;
  copiedDigit: number;
}

/** The blocks of one digit, to the right of a page. Blocks that the page does not count are dimmed. */
export function buildDigitBlocks(
  { placeValue, correctDigit, copiedDigit }: DigitError,
  isCorrected: boolean,
): Shape[] {
  const count = Math.max(correctDigit, copiedDigit);
  const scale = placeValue === 10 ? { scaleX: 1.6, scaleY: 1.3 } : { scaleX: 1.6, scaleY: 1.6 };
  const blocks = range(count).map((index) =>
    buildBaseTenBlock({
      id: `block-${placeValue}-${index}`,
      placeValue,
      x: BLOCK_ROW_X + (index - (count - 1) / 2) * BLOCK_PITCH,
      y: 6,
      ...scale,
    }),
  );
  const differingBlocks = blocks.slice(Math.min(correctDigit, copiedDigit));
  const difference = differingBlocks.length * placeValue;
  const correctionSign = copiedDigit > correctDigit ? '−' : '+';
  const shownDigit = isCorrected ? correctDigit : copiedDigit;
  return [
    ...blocks.slice(0, shownDigit),
    ...dimShapes(blocks.slice(shownDigit)),
    ...buildBracket({
      id: `difference-${placeValue}`,
      around: differingBlocks,
      side: 'below',
      label: isCorrected ? `${correctionSign} ${difference}` : difference,
      tone: PLACE_VALUE_TONES[placeValue],
    }),
  ];
}
