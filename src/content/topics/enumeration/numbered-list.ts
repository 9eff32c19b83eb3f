import { buildCard } from '../../../diagrams/card';
import { buildBadge } from '../../../diagrams/marks';
import { arrangeArray } from '../../../diagrams/token-row';
import { getBounds, type Shape } from '../../../scene';

const LIST_WIDTH = 310;

/** Equal cards in reading order, with the first row on y = 0. */
export function buildListCards(entries: readonly (string | number)[], columnCount: number): Shape[] {
  const pitch = LIST_WIDTH / columnCount;
  const cards = entries.map((text) =>
    buildCard({ id: `entry-${text}`, text, width: pitch - 12, height: 38, fontSize: 19, entrance: 'drop' }),
  );
  return arrangeArray(cards, { columnCount, pitch, rowPitch: 54 });
}

/** Counts cards one by one, with a badge on the top left corner of each. */
export function buildCardNumbers(cards: readonly Shape[]): Shape[] {
  return cards.map((card, index) => {
    const { left, top } = getBounds([card]);
    return buildBadge({
      id: `${card.id}-number`,
      text: index + 1,
      tone: 'green',
      x: left + 3,
      y: top + 2,
      sequenceIndex: index,
    });
  });
}
