import { buildCard } from '../../../diagrams/card';
import { buildFigureTile, type TileFigure } from '../../../diagrams/figure-tile';
import type { MirrorOrientation } from '../../../diagrams/rigid-motion';
import { createRect, TONES, type Point, type Shape } from '../../../scene';

const TILE_SIZE = 96;
const TILE_DISTANCE = 64;

interface Placement {
  orientation: MirrorOrientation;
  /** Unit vector from the mirror to the tile. */
  direction: Point;
  /** Index of a corner that faces the mirror. */
  nearCorner: number;
}

export const PLACEMENTS: Placement[] = [
  { orientation: 'vertical', direction: { x: -1, y: 0 }, nearCorner: 1 },
  { orientation: 'vertical', direction: { x: 1, y: 0 }, nearCorner: 0 },
  { orientation: 'horizontal', direction: { x: 0, y: -1 }, nearCorner: 2 },
];

function getPosition({ direction }: Placement, distance: number): Point {
  return { x: direction.x * distance, y: direction.y * distance };
}

interface MirrorScene {
  mirror: Shape;
  tile: Shape;
  /** Surrounds the half of the tile that faces the mirror. */
  nearRing: Shape;
  /** Marks the position of the mirror image. */
  slot: Shape;
}

export function buildMirrorScene(figures: TileFigure[], placement: Placement): MirrorScene {
  const tile = buildFigureTile({
    id: 'tile',
    figures,
    size: TILE_SIZE,
    ...getPosition(placement, TILE_DISTANCE),
  });
  const rotation = placement.orientation === 'vertical' ? 0 : 90;
  const mirror = createRect({
    id: 'mirror',
    width: 9,
    height: 108,
    radius: 4,
    rotation,
    fill: TONES.blue.tint,
    stroke: TONES.blue.main,
  });
  const nearRing = createRect({
    id: 'ring',
    ...getPosition(placement, TILE_DISTANCE - TILE_SIZE / 4),
    width: TILE_SIZE / 2 + 4,
    height: TILE_SIZE + 6,
    radius: 8,
    rotation,
    stroke: TONES.pink.main,
    strokeWidth: 4,
    entrance: 'draw',
  });
  const slot = buildCard({
    id: 'slot',
    text: '?',
    tone: 'purple',
    isSlot: true,
    width: TILE_SIZE,
    height: TILE_SIZE,
    ...getPosition(placement, -TILE_DISTANCE),
  });
  return { mirror, tile, nearRing, slot };
}
