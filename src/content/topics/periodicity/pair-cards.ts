import { chunk, range } from 'es-toolkit';

import { repeatBeads } from '../../../diagrams/bead-string';
import { buildHighlight, buildOutline } from '../../../diagrams/marks';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray, arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import {
  createLabel,
  createRect,
  createSprite,
  dimShapes,
  stackVertically,
  TONES,
  translateShapes,
  WHITE,
} from '../../../scene';
import type { Shape, SpriteName } from '../../../scene';
import { formatDivision } from './cycle-steps';

export interface Item {
  label: string;
  sprite: SpriteName;
}

export const ANIMALS: Item[] = [
  { label: 'frog', sprite: 'frog' },
  { label: 'pig', sprite: 'pig-face' },
  { label: 'panda', sprite: 'panda' },
  { label: 'lion', sprite: 'lion' },
];
export const SNACKS: Item[] = [
  { label: 'apple', sprite: 'red-apple' },
  { label: 'lemon', sprite: 'lemon' },
  { label: 'nut', sprite: 'chestnut' },
  { label: 'carrot', sprite: 'carrot' },
];

const CARD_COUNT = 8;
const PITCH = 37;
const ROW_PITCH = 40;

export function buildItem({ label, sprite }: Item, size: number): Shape {
  return createSprite({ id: label, name: sprite, size });
}

function buildRow(items: readonly Item[], rowIndex: number, activeRowIndex?: number): Shape[] {
  const tokens = repeatBeads(
    items.map((item) => buildItem(item, 31)),
    CARD_COUNT,
    `row-${rowIndex}`,
  );
  const row = translateShapes(arrangeArray(tokens, { columnCount: CARD_COUNT, pitch: PITCH }), {
    y: (rowIndex - 0.5) * ROW_PITCH,
  });
  if (activeRowIndex === undefined) return row;
  if (activeRowIndex !== rowIndex) return dimShapes(row);
  const outlines = chunk(row, items.length)
    .filter((block) => block.length === items.length)
    .map((around, index) =>
      buildOutline({ id: `outline-${rowIndex}-${index}`, around, padding: 1.5, sequenceIndex: index }),
    );
  return [...row, ...outlines];
}

/** The first numbered cards. activeRowIndex outlines the blocks of the animals (0) or the snacks (1). */
export function buildPairCards(
  animals: readonly Item[],
  snacks: readonly Item[],
  activeRowIndex?: number,
): Shape[] {
  const cards = range(CARD_COUNT).flatMap((index) => {
    const x = getCenteredOffset(index, CARD_COUNT, PITCH);
    return [
      createRect({
        id: `card-${index}`,
        x,
        width: PITCH - 3,
        height: 82,
        radius: 8,
        fill: WHITE,
        stroke: TONES.grey.bright,
        strokeWidth: 1.5,
      }),
      createLabel({
        id: `card-${index}-number`,
        text: index + 1,
        x,
        y: -54,
        fontSize: 16,
        color: TONES.grey.main,
      }),
    ];
  });
  const rows = [animals, snacks].flatMap((items, rowIndex) => buildRow(items, rowIndex, activeRowIndex));
  const ellipsis = createLabel({ id: 'ellipsis', text: '…', x: (CARD_COUNT * PITCH) / 2 + 2, align: 'left' });
  return translateShapes([...cards, ...rows, ellipsis], { x: -10, y: 44 });
}

export function describePairCards(animals: readonly Item[], snacks: readonly Item[]): string {
  const labels = range(CARD_COUNT).map(
    (index) => `${getCyclicItem(animals, index).label} and ${getCyclicItem(snacks, index).label}`,
  );
  return `The first cards: ${labels.join(', ')}.`;
}

/** One block of each pattern, with the item at `rank` highlighted. */
export function buildPairSolution(animals: readonly Item[], snacks: readonly Item[], rank: number): Shape[] {
  const rows = [animals, snacks].map((items, index) => {
    const block = arrangeRow(
      items.map((item) => buildItem(item, 50)),
      14,
    );
    const around = [getCyclicItem(block, rank - 1)];
    return [
      buildHighlight({ id: `answer-${index}`, around, tone: 'green' }),
      buildOutline({ id: `answer-${index}-outline`, around, tone: 'green' }),
      ...block,
      createLabel({ id: `division-${index}`, text: formatDivision(rank, items.length), y: 48 }),
    ];
  });
  return translateShapes(stackVertically(rows), { y: 14 });
}
