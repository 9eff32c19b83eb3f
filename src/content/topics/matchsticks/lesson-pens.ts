import { buildMatchstick, type Matchstick } from '../../../diagrams/matchstick';
import { listRectangleCorners } from '../../../diagrams/polygon-regions';
import { listSides } from '../../../diagrams/segments';
import { getItem } from '../../../domain/lists';
import { createSprite, type Motion, type Point, type Shape, type SpriteName } from '../../../scene';

export const PEN_SIZE = 88;
const PET_NAMES: SpriteName[] = ['turtle', 'snail', 'lady-beetle'];

/** The top, right, bottom and left stick of a square pen centred on (x, y). */
export function listPenSticks(penIndex: number, { x, y }: Point): Matchstick[] {
  const half = PEN_SIZE / 2;
  const corners = listRectangleCorners({ left: x - half, top: y - half, right: x + half, bottom: y + half });
  return listSides(corners).map((side, sideIndex) => ({ ...side, id: `stick-${4 * penIndex + sideIndex}` }));
}

/** Every pen but the first lacks its left stick. */
export function listOwnSticks(penIndex: number, center: Point): Matchstick[] {
  return listPenSticks(penIndex, center).slice(0, penIndex === 0 ? 4 : 3);
}

export function buildPen(penIndex: number, center: Point): Shape[] {
  return listOwnSticks(penIndex, center).map(buildMatchstick);
}

export function buildPet(penIndex: number, props: Point & Motion): Shape {
  return createSprite({ id: `pet-${penIndex}`, name: getItem(PET_NAMES, penIndex), size: 54, ...props });
}
