import { range } from 'es-toolkit';

import { buildBracket } from '../../../diagrams/bracket';
import { buildCharacterHead } from '../../../diagrams/character';
import { arrangeArray } from '../../../diagrams/token-row';
import {
  createLabel,
  createSprite,
  markBlue,
  markPink,
  sequenceShapes,
  stackHorizontally,
  stackVertically,
} from '../../../scene';
import type { Shape, SpriteName } from '../../../scene';

const ROW_WIDTH = 314;
const MAX_PITCH = 37;

export interface Picnic {
  total: number;
  carrotCount: number;
  appleCount: number;
}

function getPitch(total: number): number {
  return Math.min(MAX_PITCH, ROW_WIDTH / total);
}

function buildRabbits(total: number): Shape[] {
  const pitch = getPitch(total);
  const heads = range(total).map((index) =>
    buildCharacterHead({ id: `rabbit-${index}`, name: 'Rabbit', size: pitch }),
  );
  return arrangeArray(heads, { columnCount: total, pitch });
}

/** Carrots go above the rabbits from the left, and apples below them from the right. */
export function buildPicnic({ total, carrotCount, appleCount }: Picnic): {
  carrotRow: Shape[];
  carrots: Shape[];
  apples: Shape[];
} {
  const rabbits = buildRabbits(total);
  const size = getPitch(total);
  function buildSnacks(name: SpriteName, owners: Shape[], y: number): Shape[] {
    return sequenceShapes(owners.map(({ id, x }) => createSprite({ id: `${id}-${name}`, name, x, y, size })));
  }
  const carrots = buildSnacks('carrot', rabbits.slice(0, carrotCount), -size - 4);
  const apples = buildSnacks('red-apple', rabbits.slice(-appleCount).reverse(), size + 4);
  const bracket = buildBracket({ id: 'carrots', around: carrots, side: 'above', label: carrotCount });
  return { carrotRow: [...rabbits, ...carrots, ...bracket], carrots, apples };
}

/** The rabbits above the snacks that are still to be given out. */
export function buildPicnicSketch({ total, carrotCount, appleCount }: Picnic): Shape[] {
  const snacks = stackHorizontally(
    [
      [
        createLabel({ id: 'carrot-count', text: markBlue(carrotCount), fontSize: 30, x: -40 }),
        createSprite({ id: 'carrot', name: 'carrot', size: 48 }),
      ],
      [
        createLabel({ id: 'apple-count', text: markPink(appleCount), fontSize: 30, x: -40 }),
        createSprite({ id: 'apple', name: 'red-apple', size: 48 }),
      ],
    ],
    50,
  );
  return stackVertically([buildRabbits(total), snacks]);
}
