import { buildBracket } from '../../../diagrams/bracket';
import { buildCard } from '../../../diagrams/card';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  createGroup,
  createLabel,
  createPolyline,
  createRect,
  markBlue,
  markPink,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Point, Shape } from '../../../scene';

const CABLE_SLOPE = -1 / 12;

function getPointBelowCable(x: number, distance = 0): Point {
  return { x, y: x * CABLE_SLOPE + distance };
}

function buildCar(carNumber: number, position: Point): Shape {
  const windows = [-12, 12].map((x) =>
    createRect({ id: `window${x}`, x, y: -16, width: 19, height: 19, radius: 5, fill: TONES.blue.tint }),
  );
  const children = [
    createRect({ id: 'roof', y: -33, width: 30, height: 8, radius: 4, fill: TONES.grey.main }),
    createRect({ id: 'cabin', width: 56, height: 64, radius: 14, fill: TONES.red.bright }),
    ...windows,
    createRect({ id: 'plate', y: 13, width: 42, height: 27, radius: 8, fill: WHITE }),
    createLabel({ id: 'number', text: carNumber, y: 13, fontSize: 24 }),
  ];
  return createGroup({ id: `car-${carNumber}`, ...position, children });
}

export function buildCableCars(lastNumber: number): Shape[] {
  const cars = [
    { text: 1, x: -126 },
    { text: 2, x: -63 },
    { text: 3, x: 0 },
    { text: lastNumber, x: 126 },
  ].flatMap(({ text, x }) => [
    createPolyline({ id: `hanger-${text}`, points: [getPointBelowCable(x), getPointBelowCable(x, 24)] }),
    buildCar(text, getPointBelowCable(x, 50)),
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
