import { memoize } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildAstronaut } from '../../../diagrams/astronaut';
import { buildPill } from '../../../diagrams/card';
import type { CharacterName } from '../../../diagrams/character';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { createEllipse, createGroup, createRect, TONES, type Shape } from '../../../scene';
import { formatOrdinal } from '../../text';

export const JUMPERS: CharacterName[] = ['Frog', 'Pig', 'Rabbit', 'Tiger'];

const PITCH = 76;
const MAX_JUMP_HEIGHT = 132;
const HEIGHT_STEP = 35;
const GROUND_HEIGHT = 34;
const GROUND_Y = GROUND_HEIGHT / 2 - 6;
const GROUND_COLOR = '#CFC8FA';
const CRATERS = [
  { x: -136, y: 15, radiusX: 9 },
  { x: -76, y: 10, radiusX: 13 },
  { x: -28, y: 19, radiusX: 8 },
  { x: 2, y: 6, radiusX: 10 },
  { x: 74, y: 16, radiusX: 14 },
  { x: 134, y: 13, radiusX: 10 },
];

const getAstronaut = memoize((name: CharacterName): Shape => buildAstronaut({ id: name, name, size: 52 }));

function getSlotX(slotIndex: number): number {
  return getCenteredOffset(slotIndex, JUMPERS.length, PITCH);
}

function buildGround(): Shape {
  const surface = createRect({
    id: 'surface',
    y: GROUND_Y,
    width: 312,
    height: GROUND_HEIGHT,
    radius: 16,
    fill: GROUND_COLOR,
  });
  const craters = CRATERS.map((crater, index) =>
    createEllipse({
      id: `crater-${index}`,
      ...crater,
      radiusY: crater.radiusX / 2.6,
      fill: TONES.purple.bright,
    }),
  );
  return createGroup({ id: 'ground', children: [surface, ...craters] });
}

/**
 * ranking runs from the highest jump to the lowest. The animals in jumpingNames are in the air at their rank,
 * and the others stand in the remaining slots in alphabetical order.
 */
export function buildMoonJump(
  ranking: readonly CharacterName[],
  jumpingNames: readonly CharacterName[],
): Shape[] {
  const standingNames = JUMPERS.filter((name) => !jumpingNames.includes(name));
  const slotNames = ranking.flatMap((name) =>
    jumpingNames.includes(name) ? [name] : standingNames.splice(0, 1),
  );
  const jumpers = slotNames.flatMap((name, slotIndex): Shape[] => {
    const x = getSlotX(slotIndex);
    const jumper = { ...getAstronaut(name), x };
    if (!jumpingNames.includes(name)) return [jumper];
    const y = slotIndex * HEIGHT_STEP - MAX_JUMP_HEIGHT;
    const trail = buildArrow({
      id: `${name}-trail`,
      from: { x, y: -5 },
      to: { x, y: y + 7 },
      tone: 'orange',
    });
    return [...trail, { ...jumper, y }];
  });
  return [buildGround(), ...jumpers];
}

/** The ordinal of each slot, on the ground. */
export function buildRankLabels(highlightedIndex: number): Shape[] {
  return JUMPERS.map((_, index) => {
    const scale = index === highlightedIndex ? 1.25 : 1;
    const tone = index === highlightedIndex ? 'green' : 'purple';
    const pose = { x: getSlotX(index), y: GROUND_Y, scaleX: scale, scaleY: scale };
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
