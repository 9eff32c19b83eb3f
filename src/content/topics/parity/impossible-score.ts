import { buildCardRow } from '../../../diagrams/jump-row';
import { appendNote } from '../../../diagrams/note';
import { buildPairs, createDotTokens } from '../../../diagrams/pairs';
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
import { defineTemplate } from '../../define-template';
import { buildNumberPairs } from './number-pairs';
import { describeRemainder, formatParity, getParityTone, isOdd } from './parity';
import { buildTargetGame } from './target-game';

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

export const impossibleScore = defineTemplate({
  id: 'parity/impossible-score',
  title: 'The impossible score',
  kind: 'choice',
  params: {
    outerScore: { min: 1, max: 5 },
    ballCount: { min: 3, max: 6 },
    possibleOffset: { min: 0, max: 4 },
    impossibleOffset: { min: 0, max: 5 },
  },
  deriveModel: ({ outerScore, ballCount, possibleOffset, impossibleOffset }) => {
    const minTotal = outerScore * ballCount;
    const possibleTotals = [0, 1, 2].map((index) => minTotal + 2 * (possibleOffset + index));
    const impossibleTotal = minTotal + 2 * impossibleOffset + 1;
    return {
      ringScores: [outerScore, outerScore + 2, outerScore + 4],
      impossibleTotal,
      totals: [...possibleTotals, impossibleTotal].sort((first, second) => first - second),
      balls: createDotTokens({ id: 'ball', count: ballCount, size: 22, tone: 'yellow' }),
    };
  },
  satisfiesConstraint: ({ outerScore }) => isOdd(outerScore),
  computeAnswer: ({ impossibleTotal }) => String(impossibleTotal),
  buildChoices: ({ totals }) => totals.map(String).map((label) => ({ id: label, label })),
  buildQuestion: ({ ballCount, ringScores, balls }) => ({
    text: `Lion throws ${ballCount} balls. Each one hits a ring and scores its number. Balls may share a ring. Which total score is impossible?`,
    picture: {
      shapes: buildTargetGame(ringScores, balls),
      description: `A target with the scores ${ringScores.join(', ')}.`,
    },
  }),
  buildHint: ({ ringScores, balls }) => {
    const rings = buildNumberPairs(ringScores, 22);
    return [
      ...buildRemainderSteps(rings, balls),
      {
        text: 'Pair up those points. Which must the total be, odd or even?',
        shapes: [...rings, ...buildPairedRemainders(balls)],
      },
    ];
  },
  buildExplanation: ({ ringScores, balls, ballCount, totals, impossibleTotal }) => {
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
  },
  listMistakes: ({ totals, ballCount }) =>
    totals.map((total) => ({
      answer: String(total),
      feedback: `Lion can score that. Adding ${ballCount} odd numbers gives an ${formatParity(ballCount)} total.`,
    })),
});
