import { buildBalance } from '../../../diagrams/balance';
import { buildCard, buildPill } from '../../../diagrams/card';
import { getItem } from '../../../domain/lists';
import { createGroup, createSprite, type Shape, type Step, type Tone } from '../../../scene';
import { playFrames } from '../../play-frames';

const SIZE_TONES: Tone[] = ['blue', 'pink', 'purple'];
const CARD_PITCH = 45;
const CARD_Y = 80;

interface Selection {
  weights: Shape[];
  totalKg: number;
}

interface Puzzle {
  weights: Shape[];
  /** Every non-empty selection of the weights, ordered by size. */
  selections: Selection[];
}

/** A labelled basket whose size grows with massKg. */
function buildBasket(massKg: number): Shape {
  const size = 54 + massKg;
  const children = [
    createSprite({ id: 'basket', name: 'basket', size }),
    buildPill({ id: 'mass', text: `${massKg} kg`, tone: 'yellow', fontSize: 14, y: -size / 2 - 14 }),
  ];
  return createGroup({ id: `basket-${massKg}`, children, entrance: 'drop' });
}

export function buildTotalCards(selections: Selection[]): Shape[] {
  return selections.map(({ weights, totalKg }, index) =>
    buildCard({
      id: `total-${index}`,
      text: totalKg,
      tone: getItem(SIZE_TONES, weights.length - 1),
      x: (index - 3) * CARD_PITCH,
      y: CARD_Y,
      width: 38,
      height: 38,
      sequenceIndex: 2,
    }),
  );
}

export function buildWeighing({ weights, selections }: Puzzle, selectionIndex: number): Shape[] {
  const { weights: right, totalKg } = getItem(selections, selectionIndex);
  const unusedWeights = weights.filter((weight) => !right.includes(weight));
  return [
    ...buildBalance({ left: [buildBasket(totalKg)], right, lifted: { right: unusedWeights } }),
    ...buildTotalCards(selections.slice(0, selectionIndex + 1)),
  ];
}

export function buildSizeStep(puzzle: Puzzle, size: number, text: string): Step {
  const frames = puzzle.selections.flatMap(({ weights }, index) =>
    weights.length === size ? [buildWeighing(puzzle, index)] : [],
  );
  return playFrames(text, frames);
}
