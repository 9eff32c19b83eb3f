import { appendNote } from '../../../diagrams/note';
import { getCyclicItem, getItem } from '../../../domain/lists';
import { markGreen } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatOrdinal } from '../../text';
import {
  BEAD_LABELS,
  BEAD_ORDER_RANGE,
  buildBead,
  buildBeadChoices,
  buildNecklacePicture,
  createBlock,
} from './beads';
import { buildSolvedCycle, createCycle } from './cycle';
import {
  buildBlockStep,
  buildFullBlocksStep,
  buildRemainderStep,
  buildSkipHintStep,
  formatBlockRank,
  listOffByOneMistakes,
} from './cycle-steps';

const PATTERNS = [
  [0, 1, 2],
  [0, 1, 2, 3],
  [0, 1, 1, 2, 3],
];

export const beadAtRank = defineTemplate({
  id: 'periodicity/bead-at-rank',
  title: 'A bead far along',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: PATTERNS.length - 1 },
    orderIndex: BEAD_ORDER_RANGE,
    rank: { min: 16, max: 30 },
  },
  variableWords: BEAD_LABELS,
  deriveModel: ({ patternIndex, orderIndex, rank }) => {
    const block = createBlock(getItem(PATTERNS, patternIndex), orderIndex);
    return { block, cycle: createCycle(block.map(buildBead), rank), answer: getCyclicItem(block, rank - 1) };
  },
  computeAnswer: ({ answer }) => answer.name,
  buildChoices: buildBeadChoices,
  buildQuestion: ({ block, rank }) => ({
    text: `Rabbit keeps threading beads in this pattern. Which bead will be ${formatOrdinal(rank)}?`,
    picture: buildNecklacePicture(block, 'Rabbit', `${formatOrdinal(rank)} bead?`),
  }),
  buildHint: ({ cycle }) => [buildBlockStep(cycle), buildSkipHintStep(cycle)],
  buildExplanation: ({ cycle, rank, answer }) => [
    buildBlockStep(cycle),
    buildFullBlocksStep(cycle),
    buildRemainderStep(cycle),
    {
      text: `The ${formatBlockRank(cycle.remainder)} bead of every block is the ${markGreen(answer.label)}.`,
      shapes: appendNote(buildSolvedCycle(cycle), {
        text: `${formatOrdinal(rank)}: ${answer.label}`,
        tone: 'green',
      }),
    },
  ],
  listMistakes: ({ block, rank }) =>
    listOffByOneMistakes(
      block.map(({ name }) => name),
      rank,
    ),
});
