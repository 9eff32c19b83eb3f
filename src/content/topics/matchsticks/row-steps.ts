import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import { getItem } from '../../../domain/lists';
import type { Picture } from '../../../domain/template';
import { createLabel, markBlue, markPink, stackHorizontally, type Shape, type Step } from '../../../scene';
import { buildRow, getRowTone, layOutRow, ROW_PATTERNS, type RowPattern } from './shape-row';
import { buildStickBadges } from './stick-badges';

const SAMPLE_SHAPE_COUNT = 3;

export const ROW_WORDS = ROW_PATTERNS.flatMap(({ name }) => [name, `${name}s`]);

/** The start of a row beside the animal that builds it. */
export function buildRowPicture(pattern: RowPattern, name: CharacterName): Picture {
  const blocks = [
    [buildCharacter({ id: name, name, size: 58 })],
    buildRow({ pattern, shapeCount: SAMPLE_SHAPE_COUNT, maxWidth: 186 }),
    [createLabel({ id: 'ellipsis', text: '…', fontSize: 34 })],
  ];
  return {
    shapes: stackHorizontally(blocks, 10),
    description: `The start of a row of joined ${pattern.name}s. Each has ${pattern.sideCount} sides, and each side is one stick.`,
  };
}

function buildGrowingRow(pattern: RowPattern, lastIndex: number): Shape[] {
  const row = { pattern, shapeCount: SAMPLE_SHAPE_COUNT, maxWidth: 280 };
  const { newSticks } = getItem(layOutRow(row), lastIndex);
  return [...buildRow(row, lastIndex + 1), ...buildStickBadges(newSticks, getRowTone(lastIndex))];
}

/** Two steps that count the sticks of the first shape and of each further shape. */
export function buildRowRuleSteps(pattern: RowPattern): Step[] {
  const { name, sideCount } = pattern;
  return [
    { text: `The first ${name} takes ${markBlue(sideCount)} sticks.`, shapes: buildGrowingRow(pattern, 0) },
    {
      text: `Each new ${name} shares a stick, so it takes only ${markPink(sideCount - 1)} more.`,
      frames: [buildGrowingRow(pattern, 1)],
      shapes: buildGrowingRow(pattern, 2),
    },
  ];
}
