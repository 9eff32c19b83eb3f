import { BEAD_SIZE } from '../../../diagrams/bead-string';
import { sortChoices } from '../../../diagrams/choice-review';
import { appendNote } from '../../../diagrams/note';
import { arrangeRow } from '../../../diagrams/token-row';
import { getCyclicItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import { markBlue, markGreen, markPink, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatOrdinal } from '../../text';
import { buildCycle, buildSolvedCycle, createCycle } from './cycle';
import { formatBlockRank, formatDivision } from './cycle-steps';
import {
  ANIMALS,
  buildItem,
  buildPairCards,
  buildPairSolution,
  describePairCards,
  SNACKS,
  type Item,
} from './pair-cards';

function createChoice(animal: Item, snack: Item): Choice {
  const label = `${animal.label} and ${snack.label}`;
  return { id: label, label, shapes: arrangeRow([buildItem(animal, 46), buildItem(snack, 46)], 4) };
}

function buildRowSteps(rowName: string, items: readonly Item[], rank: number, cards: Shape[]): Step[] {
  const cycle = createCycle(
    items.map((item) => buildItem(item, BEAD_SIZE + 2)),
    rank,
  );
  const note = { text: formatDivision(rank, items.length), tone: 'grey' } as const;
  return [
    { text: `The ${rowName} repeat in blocks of ${markBlue(items.length)}.`, shapes: cards },
    {
      text: `Full blocks reach ${cycle.fullCount}, with ${markPink(cycle.remainder)} left over.`,
      shapes: appendNote(buildCycle(cycle, { hidesRemainder: true }), note),
    },
    {
      text: `So we need the ${formatBlockRank(cycle.remainder)} one in the block: the ${markGreen(getCyclicItem(items, rank - 1).label)}.`,
      shapes: appendNote(buildSolvedCycle(cycle), note),
    },
  ];
}

export const twoCycles = defineTemplate({
  id: 'periodicity/two-cycles',
  title: 'Two patterns at once',
  kind: 'choice',
  params: { animalCount: { min: 2, max: 4 }, snackCount: { min: 3, max: 4 }, rank: { min: 13, max: 24 } },
  variableWords: [...ANIMALS, ...SNACKS].map(({ label }) => label),
  deriveModel: ({ animalCount, snackCount, rank }) => {
    const animals = ANIMALS.slice(0, animalCount);
    const snacks = SNACKS.slice(0, snackCount);
    return {
      animals,
      snacks,
      animal: getCyclicItem(animals, rank - 1),
      snack: getCyclicItem(snacks, rank - 1),
      nextAnimal: getCyclicItem(animals, rank),
      nextSnack: getCyclicItem(snacks, rank),
    };
  },
  satisfiesConstraint: ({ animalCount, snackCount }) => snackCount % animalCount !== 0,
  computeAnswer: ({ animal, snack }) => createChoice(animal, snack).id,
  buildChoices: ({ animal, snack, nextAnimal, nextSnack }) =>
    sortChoices(
      [animal, nextAnimal].flatMap((item) => [createChoice(item, snack), createChoice(item, nextSnack)]),
    ),
  buildQuestion: ({ animals, snacks, rank }) => ({
    text: `Each card has an animal and a snack. Both patterns keep repeating. Which pair is on the ${formatOrdinal(rank)} card?`,
    picture: { shapes: buildPairCards(animals, snacks), description: describePairCards(animals, snacks) },
  }),
  buildHint: ({ animals, snacks, rank }) => [
    {
      text: `Look only at the animals. Which animal is ${formatOrdinal(rank)}?`,
      shapes: buildPairCards(animals, snacks, 0),
    },
    {
      text: `The snacks have a block of their own. Which snack is ${formatOrdinal(rank)}?`,
      shapes: buildPairCards(animals, snacks, 1),
    },
  ],
  buildExplanation: ({ animals, snacks, animal, snack, rank }) => [
    ...buildRowSteps('animals', animals, rank, buildPairCards(animals, snacks, 0)),
    ...buildRowSteps('snacks', snacks, rank, buildPairCards(animals, snacks, 1)),
    {
      text: `The ${formatOrdinal(rank)} card has the ${markGreen(animal.label)} and the ${markGreen(snack.label)}.`,
      shapes: buildPairSolution(animals, snacks, rank),
    },
  ],
  listMistakes: ({ animal, snack, nextAnimal, nextSnack }) => [
    { answer: createChoice(nextAnimal, nextSnack).id, feedback: 'That pair comes one card too late.' },
    {
      answer: createChoice(animal, nextSnack).id,
      feedback: 'The animal is right, but the snacks have a block of their own.',
    },
    {
      answer: createChoice(nextAnimal, snack).id,
      feedback: 'The snack is right, but the animals have a block of their own.',
    },
  ],
});
