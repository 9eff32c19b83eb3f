import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import type { CharacterName } from '../../../diagrams/character';
import { createRect, TONES, type Shape } from '../../../scene';
import { formatOrdinal } from '../../text';
import { buildLineup } from './cast';

export const JUMPERS: CharacterName[] = ['Frog', 'Pig', 'Rabbit', 'Tiger'];

const PITCH = 76;
const MAX_JUMP_HEIGHT = 132;
const HEIGHT_STEP = 35;
const GROUND_HEIGHT = 34;

function getSlotX(slotIndex: number): number {
  return (slotIndex - (JUMPERS.length - 1) / 2) * PITCH;
}

/**
 * ranking runs from the highest jump to the lowest. The animals in jumpingNames are in the air at their rank,
 * and the others stand in the remaining slots in alphabetical order.
 */
export function buildMoonJump(
  ranking: readonly CharacterName[],
  jumpingNames: readonly CharacterName[],
): Shape[] {
  const ground = createRect({
    id: 'ground',
    y: GROUND_HEIGHT / 2 - 4,
    width: 312,
    height: GROUND_HEIGHT,
    radius: 16,
    fill: TONES.purple.bright,
  });
  const standingNames = JUMPERS.filter((name) => !jumpingNames.includes(name));
  const slotNames = ranking.flatMap((name) =>
    jumpingNames.includes(name) ? [name] : standingNames.splice(0, 1),
  );
  const jumpers = buildLineup(slotNames, 54, PITCH).flatMap((jumper, slotIndex): Shape[] => {
    if (!jumpingNames.some((name) => name === jumper.id)) return [jumper];
    const { id, x } = jumper;
    const y = slotIndex * HEIGHT_STEP - MAX_JUMP_HEIGHT;
    const trail = buildArrow({ id: `${id}-trail`, from: { x, y: -5 }, to: { x, y: y + 7 }, tone: 'orange' });
    return [...trail, { ...jumper, y }];
  });
  return [ground, ...jumpers];
}

/** The ordinal of each slot, on the ground. */
export function buildRankLabels(litIndex: number): Shape[] {
  return JUMPERS.map((_, index) => {
    const scale = index === litIndex ? 1.25 : 1;
    const tone = index === litIndex ? 'green' : 'purple';
    const pose = { x: getSlotX(index), y: GROUND_HEIGHT / 2 - 4, scaleX: scale, scaleY: scale };
    return buildPill({
      id: `rank-${index}`,
      text: formatOrdinal(index + 1),
      fontSize: 14,
      tone,
      ...pose,
      sequenceIndex: index,
    });
  });
}
