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

export interface SnackCounts {
  total: number;
  carrotCount: number;
  appleCount: number;
}

function buildRabbits(total: number, layout: { columnCount: number; pitch: number }): Shape[] {
  const heads = range(total).map((index) =>
    buildCharacterHead({ id: `rabbit-${index}`, name: 'Rabbit', size: layout.pitch }),
  );
  return arrangeArray(heads, layout);
}

/** Carrots go above the rabbits from the left, and apples below them from the right. */
export function buildSnackRows({ total, carrotCount, appleCount }: SnackCounts): {
  carrotRow: Shape[];
  carrots: Shape[];
  apples: Shape[];
} {
  const size = Math.min(MAX_PITCH, ROW_WIDTH / total);
  const rabbits = buildRabbits(total, { columnCount: total, pitch: size });
  function buildSnacks(name: SpriteName, owners: Shape[], y: number): Shape[] {
    return sequenceShapes(owners.map(({ id, x }) => createSprite({ id: `${id}-${name}`, name, x, y, size })));
  }
  const carrots = buildSnacks('carrot', rabbits.slice(0, carrotCount), -size - 4);
  const apples = buildSnacks('red-apple', rabbits.slice(-appleCount).reverse(), size + 4);
  const bracket = buildBracket({ id: 'carrots', around: carrots, side: 'above', label: carrotCount });
  return { carrotRow: [...rabbits, ...carrots, ...bracket], carrots, apples };
}

/** The rabbits above the snacks that are still to be given out. */
export function buildSnackSketch({ total, carrotCount, appleCount }: SnackCounts): Shape[] {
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
  const rabbits = buildRabbits(total, { columnCount: Math.ceil(total / 2), pitch: 48 });
  return stackVertically([rabbits, snacks]);
}
