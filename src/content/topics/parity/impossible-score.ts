import { createDotTokens } from '../../../diagrams/pairs';
import { defineTemplate } from '../../define-template';
import { allOddRings } from './all-odd-rings';
import { oneOddRing } from './one-odd-ring';
import { isOdd } from './parity';
import { buildTargetGame } from './target-game';

export const impossibleScore = defineTemplate({
  id: 'parity/impossible-score',
  title: 'The impossible score',
  kind: 'choice',
  params: {
    outerScore: { min: 1, max: 6 },
    ballCount: { min: 3, max: 6 },
    possibleOffset: { min: 0, max: 4 },
    impossibleOffset: { min: 0, max: 5 },
  },
  deriveModel: (params) => {
    const { outerScore, ballCount, impossibleOffset } = params;
    const variant = isOdd(outerScore) ? allOddRings : oneOddRing;
    const impossibleTotal = outerScore * ballCount + 2 * impossibleOffset + 1;
    return {
      variant,
      ringScores: variant.listRingScores(params),
      impossibleTotal,
      totals: [...variant.listPossibleTotals(params), impossibleTotal].sort(
        (first, second) => first - second,
      ),
      balls: createDotTokens({ id: 'ball', count: ballCount, size: 22, tone: 'yellow' }),
    };
  },
  computeAnswer: ({ impossibleTotal }) => String(impossibleTotal),
  buildChoices: ({ totals }) => totals.map(String).map((label) => ({ id: label, label })),
  buildQuestion: ({ ballCount, ringScores, balls }) => ({
    text: `Lion throws ${ballCount} balls. Each one hits a ring and scores its number. Balls may share a ring. Which total score is impossible?`,
    picture: {
      shapes: buildTargetGame(ringScores, balls),
      description: `A target with the scores ${ringScores.join(', ')}.`,
    },
  }),
  buildHint: (model) => model.variant.buildHint(model),
  buildExplanation: (model) => model.variant.buildExplanation(model),
  listMistakes: (model) =>
    model.totals.map((total) => ({
      answer: String(total),
      feedback: `Lion can score that. ${model.variant.describePossibleTotal(model, total)}`,
    })),
});
