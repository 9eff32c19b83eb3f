import { buildCardRow } from '../../../diagrams/jump-row';
import { appendNote } from '../../../diagrams/note';
import { buildPairs } from '../../../diagrams/pairs';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createLabel,
  getBounds,
  markGreen,
  sequenceShapes,
  stackVertically,
  translateShapes,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { buildNumberPairs } from './number-pairs';
import { describeRemainder, formatParity, getParityTone } from './parity';
import type { ScorePuzzle, TargetVariant } from './target-game';

const REMAINDERS_OFFSET = { x: 36, y: 74 };
const CAPTION_GAP = 8;

/** The caption distinguishes the remainders from the ring scores above them. */
function appendRemaindersCaption(remainders: readonly Shape[]): Shape[] {
  const { left, top, bottom } = getBounds(remainders);
  const position = { x: left - CAPTION_GAP, y: (top + bottom) / 2 };
  return [
    ...remainders,
    createLabel({ id: 'remainders-caption', text: 'leftovers', align: 'right', fontSize: 16, ...position }),
  ];
}

function buildRemainderSteps(rings: Shape[], balls: readonly Shape[]): Step[] {
  const remainders = translateShapes(
    sequenceShapes(arrangeRow(balls, 14), { entrance: 'drop' }),
    REMAINDERS_OFFSET,
  );
  return [
    { text: 'Every ring has an odd score, with one point left over.', shapes: rings },
    {
      text: `So ${balls.length} balls give ${balls.length} leftover points, wherever they land.`,
      shapes: [...rings, ...appendRemaindersCaption(remainders)],
    },
  ];
}

function buildPairedRemainders(balls: readonly Shape[]): Shape[] {
  const pairs = buildPairs({ id: 'remainders', tokens: balls, pitch: 34 });
  return appendRemaindersCaption(translateShapes(pairs, REMAINDERS_OFFSET));
}

function buildHint({ ringScores, balls }: ScorePuzzle): Step[] {
  const rings = buildNumberPairs(ringScores, 22);
  return [
    ...buildRemainderSteps(rings, balls),
    {
      text: 'Pair up those points. Which must the total be, odd or even?',
      shapes: [...rings, ...buildPairedRemainders(balls)],
    },
  ];
}

function buildExplanation({ ringScores, balls, totals, impossibleTotal }: ScorePuzzle): Step[] {
  const ballCount = balls.length;
  const rings = buildNumberPairs(ringScores, 22);
  const pairedPicture = [...rings, ...buildPairedRemainders(balls)];
  const totalCards = buildCardRow(totals.map((text) => ({ text, tone: getParityTone(text) })));
  return [
    ...buildRemainderSteps(rings, balls),
    {
      text: `Pair up those points. ${describeRemainder(ballCount)}, so the total is always ${formatParity(ballCount)}.`,
      shapes: appendNote(pairedPicture, {
        text: `The total is ${formatParity(ballCount)}`,
        tone: getParityTone(ballCount),
        syncWord: 'total',
      }),
    },
    {
      text: `But ${markGreen(impossibleTotal)} is ${formatParity(impossibleTotal)}. That score is impossible!`,
      shapes: appendNote(stackVertically([pairedPicture, totalCards], 9), {
        text: `${impossibleTotal} is impossible`,
        tone: 'green',
        syncWord: 'That',
      }),
    },
  ];
}

/** Every ring is odd, so each total has the parity of the ball count. */
export const allOddRings: TargetVariant = {
  listRingScores: ({ outerScore }) => [outerScore, outerScore + 2, outerScore + 4],
  listPossibleTotals: ({ outerScore, ballCount, possibleOffset }) =>
    [0, 1, 2].map((index) => outerScore * ballCount + 2 * (possibleOffset + index)),
  buildHint,
  buildExplanation,
  describePossibleTotal: ({ balls }) =>
    `Adding ${balls.length} odd numbers gives an ${formatParity(balls.length)} total.`,
};
