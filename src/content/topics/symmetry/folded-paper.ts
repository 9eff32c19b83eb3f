import { buildArrow } from '../../../diagrams/arrow';
import type { Cell } from '../../../diagrams/grid';
import { buildMirrorLine } from '../../../diagrams/rigid-motion';
import {
  createCircle,
  createGroup,
  createRect,
  scaleShapes,
  TONES,
  WHITE,
  type Point,
  type Shape,
} from '../../../scene';

const QUARTER_SIZE = 88;
const HOLE_PITCH = 46;
const HOLE_MARGIN = 21;

/** The four quarters of the sheet, each as the signs of its coordinates. */
export const QUARTERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];

export interface Paper {
  /** The quarter onto which the others are folded. */
  baseQuarter: Point;
  /** Cells of a 2 x 2 grid on the folded paper. Row 0 and column 0 touch the folds. */
  holes: Cell[];
}

const trace = createRect({
  id: 'trace',
  width: 2 * QUARTER_SIZE,
  height: 2 * QUARTER_SIZE,
  fill: TONES.grey.tint,
  entrance: 'fade',
});

/** One quarter, drawn from the centre of the sheet, so that a change of scale folds it over a crease. */
export function buildQuarter(id: string, holes: readonly Cell[], quarter: Point): Shape {
  const { bright, main } = TONES.pink;
  const face = createRect({
    id: 'paper',
    x: QUARTER_SIZE / 2,
    y: QUARTER_SIZE / 2,
    width: QUARTER_SIZE,
    height: QUARTER_SIZE,
    fill: bright,
    stroke: main,
    strokeWidth: 2.5,
  });
  const circles = holes.map(({ row, column }) =>
    createCircle({
      id: `hole-${row}-${column}`,
      x: HOLE_MARGIN + column * HOLE_PITCH,
      y: HOLE_MARGIN + row * HOLE_PITCH,
      radius: 13,
      fill: WHITE,
      stroke: main,
      strokeWidth: 2.5,
    }),
  );
  return createGroup({
    id,
    origin: { x: 0, y: 0 },
    scaleX: quarter.x,
    scaleY: quarter.y,
    children: [face, ...circles],
    entrance: 'fade',
  });
}

/** The first fold is along the vertical crease, and the second along the horizontal crease. */
export function buildPaper({ baseQuarter, holes }: Paper, foldCount: number): Shape[] {
  const quarters = QUARTERS.map(({ x, y }, index) =>
    buildQuarter(`quarter-${index}`, holes, {
      x: baseQuarter.x * (foldCount >= 1 ? 1 : -x),
      y: baseQuarter.y * (foldCount >= 2 ? 1 : -y),
    }),
  );
  const length = 2 * QUARTER_SIZE + 20;
  const creases = (['vertical', 'horizontal'] as const).map((orientation) =>
    buildMirrorLine({ id: orientation, orientation, length }),
  );
  return [trace, ...quarters, ...creases];
}

/** Three small pictures: the first fold, the second fold and the punched holes. */
export function buildFoldingStrip({ baseQuarter, holes }: Paper): Shape[] {
  const x = 24 * baseQuarter.x;
  const y = 24 * baseQuarter.y;
  const arrows = [
    buildArrow({ id: 'arrow', from: { x: -x, y: -16 }, to: { x, y: -16 }, bend: 10 }),
    buildArrow({ id: 'arrow', from: { x: x - 5, y: -y }, to: { x: x - 5, y }, bend: 10 }),
    [],
  ];
  return arrows.map((arrow, foldCount) => {
    const paper = buildPaper({ baseQuarter, holes: foldCount === 2 ? holes : [] }, foldCount);
    return createGroup({
      id: `stage-${foldCount}`,
      x: (foldCount - 1) * 108,
      children: [...scaleShapes(paper, 0.49), ...arrow],
    });
  });
}
