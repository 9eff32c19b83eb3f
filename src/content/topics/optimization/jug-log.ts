import {
  createGroup,
  createLabel,
  createPolyline,
  createRect,
  SCENE_WIDTH,
  TONES,
  type Shape,
} from '../../../scene';
import type { JugMove, JugName, Volumes } from './jug-plans';
import { JUG_STYLES } from './jugs';

const MAX_ENTRY_PITCH = 66;
const JUG_WIDTH_TO_PITCH_RATIO = 0.35;
const JUG_GAP = 3.5;
const BASE_Y = 14;
/** Light enough for the volume label on top of it. */
const WATER_COLOR = '#A9D8FF';

/** A row has one entry for each move, and one for its verdict. */
function getEntryPitch(moveCount: number): number {
  return Math.min(MAX_ENTRY_PITCH, SCENE_WIDTH / (moveCount + 1));
}

export function getLogX(moveIndex: number, moveCount: number): number {
  return (moveIndex - moveCount / 2) * getEntryPitch(moveCount);
}

function buildLogJug(jug: JugName, volume: number, capacity: number, width: number): Shape[] {
  const { side, tone } = JUG_STYLES[jug];
  const color = TONES[tone].main;
  const x = (side * (width + JUG_GAP)) / 2;
  const rimY = BASE_Y - (jug === 'big' ? 28 : 20);
  const points = [
    { x: x - width / 2, y: rimY },
    { x: x - width / 2, y: BASE_Y },
    { x: x + width / 2, y: BASE_Y },
    { x: x + width / 2, y: rimY },
  ];
  const depth = ((BASE_Y - rimY) * volume) / capacity;
  const water = createRect({
    id: `${jug}-water`,
    x,
    y: BASE_Y - depth / 2,
    width,
    height: depth,
    fill: WATER_COLOR,
  });
  return [
    ...(volume > 0 ? [water] : []),
    createPolyline({ id: jug, points, stroke: color, strokeWidth: 1.5 }),
    createLabel({ id: `${jug}-volume`, text: volume, x, y: (rimY + BASE_Y) / 2, fontSize: 16 }),
  ];
}

/** A row with a small picture of both jugs after each move. */
export function buildMoveLog(capacities: Volumes, moves: readonly JugMove[], y: number): Shape[] {
  const jugWidth = getEntryPitch(moves.length) * JUG_WIDTH_TO_PITCH_RATIO;
  return moves.map(({ volumesAfter: { small, big } }, index) => {
    const children = [
      ...buildLogJug('small', small, capacities.small, jugWidth),
      ...buildLogJug('big', big, capacities.big, jugWidth),
    ];
    return createGroup({ id: `log-${y}-${index}`, x: getLogX(index, moves.length), y, children });
  });
}
