import { sortBy } from 'es-toolkit';

import type { Choice } from '../domain/template';
import { dimShapes, getBounds, translateShapes } from '../scene';
import type { Shape } from '../scene';
import { buildChoiceCards } from './choice-cards';
import { buildVerdict } from './marks';

const VERDICT_INSET = 3;

/** Orders choices by id, so that the position of the answer in a lesson example or a clip varies. */
export function sortChoices<Item extends { id: string }>(choices: readonly Item[]): Item[] {
  return sortBy(choices, ['id']);
}

/** Adds a tick or a cross at the top right corner of some shapes. */
export function attachVerdict(shapes: readonly Shape[], isCorrect: boolean, id = 'verdict'): Shape[] {
  const { right, top } = getBounds(shapes);
  const position = { x: right - VERDICT_INSET, y: top + VERDICT_INSET };
  return [...shapes, buildVerdict({ id, isCorrect, ...position, sequenceIndex: 4 })];
}

/** The choice cards, crossed out unless their id is in remainingIds. A single remaining card is ticked. */
export function buildChoiceReview(choices: readonly Choice[], remainingIds: readonly string[]): Shape[] {
  return buildChoiceCards(choices).flatMap((card) => {
    const isRemaining = remainingIds.some((id) => card.id === `choice-${id}`);
    if (isRemaining && remainingIds.length > 1) return [card];
    const position = { x: card.x, y: getBounds([card]).bottom + VERDICT_INSET };
    const verdict = buildVerdict({
      id: `${card.id}-verdict`,
      isCorrect: isRemaining,
      ...position,
      sequenceIndex: 3,
    });
    return [...(isRemaining ? [card] : dimShapes([card])), verdict];
  });
}

export interface ChoiceGridEntry {
  /** Centred on (0, 0). Ids need to be unique only within the entry. */
  shapes: Shape[];
  /** Adds a tick or a cross on the outer side of the entry. */
  isCorrect?: boolean;
}

/** Shows up to four pictures in two rows, large enough to work on each of them. */
export function buildChoiceGrid(
  entries: readonly ChoiceGridEntry[],
  rowPitch: number,
  columnPitch = 138,
): Shape[] {
  return entries.flatMap(({ shapes, isCorrect }, index) => {
    const side = index % 2 === 0 ? -1 : 1;
    const verdictX = side * (columnPitch / 2 + 5);
    const verdicts =
      isCorrect === undefined
        ? []
        : [buildVerdict({ id: 'verdict', isCorrect, x: verdictX, y: 0, sequenceIndex: 3 })];
    const entryShapes = [...shapes, ...verdicts].map((shape) => ({
      ...shape,
      id: `entry-${index}-${shape.id}`,
    }));
    return translateShapes(entryShapes, { x: (side * columnPitch) / 2, y: Math.floor(index / 2) * rowPitch });
  });
}
