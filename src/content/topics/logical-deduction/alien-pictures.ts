import { buildGrid, getCellCenter, getCellCorner, type CellContent } from '../../../diagrams/grid';
import { buildTableMark } from '../../../diagrams/logic-table';
import { buildBadge } from '../../../diagrams/marks';
import { createSprite, sequenceShapes, TONES, type Shape } from '../../../scene';
import { FIELD_SIZE, type AlienField } from './alien-field';

const LAYOUT = { ...FIELD_SIZE, cellSize: 58 };

/** The field after the deduction from clues[clueIndex]. -1 gives the unsolved field. */
export function buildAlienField({ rocks, clues }: AlienField, clueIndex: number): Shape[] {
  const activeClue = clues[clueIndex];
  const cells: CellContent[] = [
    ...clues.map((clue) => ({
      row: clue.row,
      column: clue.column,
      text: clue.alienCount,
      fill: clue === activeClue ? TONES.yellow.bright : TONES.purple.tint,
    })),
    ...(activeClue?.rocks ?? []).map(({ row, column }) => ({ row, column, fill: TONES.yellow.tint })),
  ];
  const contents = rocks.map(({ row, column, hasAlien, clueIndex: decidingIndex }): Shape => {
    const props = { id: `rock-${row}-${column}`, ...getCellCenter(LAYOUT, { row, column }) };
    if (decidingIndex > clueIndex) return createSprite({ ...props, name: 'rock', size: 42 });
    const content = hasAlien
      ? createSprite({ ...props, name: 'alien-monster', size: 46 })
      : buildTableMark(LAYOUT, { row, column, isTick: false });
    return { ...content, ...props, syncWord: 'So' };
  });
  return [...buildGrid({ id: 'field', layout: LAYOUT, cells }), ...contents];
}

/** Numbers the aliens in reading order. */
export function buildAlienBadges({ rocks }: AlienField): Shape[] {
  const aliens = rocks
    .filter((rock) => rock.hasAlien)
    .sort((first, second) => first.row - second.row || first.column - second.column);
  const badges = aliens.map(({ row, column }, index) => {
    const position = getCellCorner(LAYOUT, { row: row + 0.8, column: column + 0.8 });
    return buildBadge({ id: `count-${index}`, text: index + 1, tone: 'green', ...position });
  });
  return sequenceShapes(badges);
}
