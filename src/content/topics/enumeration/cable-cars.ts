import { buildBracket } from '../../../diagrams/bracket';
import { buildCard } from '../../../diagrams/card';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  createLabel,
  createPolyline,
  markBlue,
  markPink,
  sequenceShapes,
  translateShapes,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';

const CABLE_SLOPE = -1 / 12;

function getPointBelowCable(x: number, distance = 0): Point {
  return { x, y: x * CABLE_SLOPE + distance };
}

export function buildCableCars(lastNumber: number): Shape[] {
  const cars = [
    { text: 1, x: -126 },
    { text: 2, x: -63 },
    { text: 3, x: 0 },
    { text: lastNumber, x: 126 },
  ].flatMap(({ text, x }) => [
    createPolyline({ id: `hanger-${text}`, points: [getPointBelowCable(x), getPointBelowCable(x, 24)] }),
    buildCard({ id: `car-${text}`, text, tone: 'red', width: 52, height: 48, ...getPointBelowCable(x, 44) }),
  ]);
  const cable = createPolyline({ id: 'cable', points: [getPointBelowCable(-156), getPointBelowCable(156)] });
  return [cable, ...cars, createLabel({ id: 'ellipsis', text: '…', fontSize: 30, x: 63, y: 34 })];
}

/** Car numbers with the digit at `position` coloured, beside a bracket that counts them. */
export function buildNumberGroup(numbers: readonly number[], position: 'ones' | 'tens'): Shape[] {
  const cards = numbers.map((value) => {
    const tensText = String(value).slice(0, -1);
    const text =
      position === 'ones' ? `${tensText}${markBlue(value % 10)}` : `${markPink(tensText)}${value % 10}`;
    return buildCard({ id: `${position}-${value}`, text, width: 46, height: 35, fontSize: 24 });
  });
  const group = translateShapes(
    sequenceShapes(arrangeArray(cards, { columnCount: 5, pitch: 53, rowPitch: 44 })),
    { x: -18 },
  );
  const tone = position === 'ones' ? 'blue' : 'pink';
  return [
    ...group,
    ...buildBracket({
      id: position,
      around: group,
      side: 'right',
      label: numbers.length,
      tone,
      sequenceIndex: numbers.length,
    }),
  ];
}
