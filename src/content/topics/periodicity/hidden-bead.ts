import { chunk } from 'es-toolkit';

import { buildBeadBlocks, buildNecklace, repeatBeads } from '../../../diagrams/bead-string';
import { buildCard } from '../../../diagrams/card';
import { buildHighlight, buildOutline } from '../../../diagrams/marks';
import { arrangeArray } from '../../../diagrams/token-row';
import { getCyclicItem, getItem } from '../../../domain/lists';
import { markBlue, markGreen, scaleShapes, translateShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  BEAD_LABELS,
  BEAD_ORDER_RANGE,
  buildBead,
  buildBeadChoices,
  buildNecklaceScene,
  createBlock,
} from './beads';

const BEAD_COUNT = 12;
const STACK_SCALE = 1.7;
const PATTERNS = [
  [0, 1, 2],
  [0, 1, 2, 3],
  [0, 0, 1, 2],
  [0, 1, 0, 2],
  [0, 1, 1, 2],
];

/** The blocks one below the other, with an outline around the column at columnIndex, if given. */
function buildStack(beads: readonly Shape[], blockSize: number, columnIndex?: number): Shape[] {
  const array = arrangeArray(beads, { columnCount: blockSize, pitch: 30, rowPitch: 31 });
  const stackedBeads = translateShapes(scaleShapes(array, STACK_SCALE), { y: -60 });
  const rows = chunk(stackedBeads, blockSize);
  const boxes = rows.map((around, index) => buildHighlight({ id: `block-${index}`, around, tone: 'purple' }));
  if (columnIndex === undefined) return [...boxes, ...stackedBeads];
  const column = rows.map((row) => getItem(row, columnIndex));
  return [
    ...boxes,
    ...stackedBeads,
    buildOutline({ id: 'column', around: column, tone: 'green', padding: 7 }),
  ];
}

function buildStackingSteps(beads: readonly Shape[], blockSize: number): Step[] {
  return [
    {
      text: `Find the part that repeats. It is a block of ${markBlue(blockSize)}.`,
      frames: [buildNecklace(beads)],
      shapes: buildBeadBlocks({ beads, blockSize }),
    },
    {
      text: 'Put the blocks under each other. Look at the beads above the question mark.',
      shapes: buildStack(beads, blockSize),
    },
  ];
}

export const hiddenBead = defineTemplate({
  id: 'periodicity/hidden-bead',
  title: 'The hidden bead',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: PATTERNS.length - 1 },
    orderIndex: BEAD_ORDER_RANGE,
    hiddenIndex: { min: 6, max: 10 },
  },
  variableWords: BEAD_LABELS,
  deriveModel: ({ patternIndex, orderIndex, hiddenIndex }) => {
    const block = createBlock(getItem(PATTERNS, patternIndex), orderIndex);
    const beads = repeatBeads(block.map(buildBead), BEAD_COUNT);
    const coveredBeads = beads.map((bead, index) =>
      index === hiddenIndex
        ? buildCard({
            id: 'cover',
            text: '?',
            tone: 'purple',
            isSlot: true,
            width: 21,
            height: 23,
            fontSize: 18,
          })
        : bead,
    );
    return { block, beads, coveredBeads, answer: getCyclicItem(block, hiddenIndex) };
  },
  computeAnswer: ({ answer }) => answer.name,
  buildChoices: buildBeadChoices,
  buildQuestion: ({ block, coveredBeads, hiddenIndex }) => {
    const labels = coveredBeads.map((_, index) =>
      index === hiddenIndex ? 'question mark' : getCyclicItem(block, index).label,
    );
    return {
      text: 'Mouse’s beads make a repeating pattern. Which bead is hiding under the question mark?',
      picture: {
        shapes: buildNecklaceScene(coveredBeads, 'Mouse', 'Which bead?'),
        description: `The beads: ${labels.join(', ')}.`,
      },
    };
  },
  buildHint: ({ block, coveredBeads }) => buildStackingSteps(coveredBeads, block.length),
  buildExplanation: ({ block, beads, coveredBeads, hiddenIndex, answer }) => {
    const columnIndex = hiddenIndex % block.length;
    return [
      ...buildStackingSteps(coveredBeads, block.length),
      {
        text: 'Every block has the same bead in this place.',
        shapes: buildStack(coveredBeads, block.length, columnIndex),
      },
      {
        text: `So the hidden bead is the ${markGreen(answer.label)}.`,
        shapes: buildStack(beads, block.length, columnIndex),
      },
    ];
  },
  listMistakes: ({ block, hiddenIndex }) => [
    {
      answer: getCyclicItem(block, hiddenIndex - 1).name,
      feedback: 'That bead comes just before the question mark.',
    },
    {
      answer: getCyclicItem(block, hiddenIndex + 1).name,
      feedback: 'That bead comes just after the question mark.',
    },
  ],
});
