import { appendEquation } from '../../../diagrams/equation';
import { getShape, markBlue, markGreen, markPink, markPurple, type Step } from '../../../scene';
import { buildShortfallBars, outlineSegments, type Shortfalls } from './shortfall-bars';

function buildOpeningSteps(shortfalls: Shortfalls): Step[] {
  const { jointShortfall } = shortfalls;
  const apart = buildShortfallBars(shortfalls, 'apart');
  // Each share starts hidden behind its owner's bar, so that it slides onto the price bar.
  const hiddenShares = ['cat', 'dog'].map((owner) => ({
    ...getShape(apart, `${owner}-money`),
    id: `${owner}-share`,
  }));
  const outcome =
    jointShortfall > 0
      ? `They still need ${markPurple(jointShortfall)} more cents.`
      : 'It makes the price exactly.';
  return [
    {
      text: 'Draw their money as bars. Each bar is too short for the price.',
      shapes: [...hiddenShares, ...apart],
    },
    {
      text: `Put their money together. ${outcome}`,
      shapes: buildShortfallBars(shortfalls, 'pooled'),
    },
  ];
}

function describePartialShare({ jointShortfall }: Shortfalls): string {
  return `Dog’s money is ${markPurple(jointShortfall)} cents less than Cat needs.`;
}

export function buildShortfallHint(shortfalls: Shortfalls): Step[] {
  const comparison =
    shortfalls.jointShortfall > 0 ? describePartialShare(shortfalls) : 'Dog’s money is just what Cat needs.';
  return [
    ...buildOpeningSteps(shortfalls),
    {
      text: `${comparison} How many cents does Dog have?`,
      shapes: outlineSegments(buildShortfallBars(shortfalls, 'pooled'), ['cat-gap', 'dog-share']),
    },
  ];
}

/** The explanation for jointShortfall = 0. */
export function buildExactExplanation(shortfalls: Shortfalls): Step[] {
  const { catShortfall, dogShortfall, price } = shortfalls;
  const expression = `${markBlue(dogShortfall)} + ${markPink(catShortfall)}`;
  const labeledBars = buildShortfallBars(shortfalls, 'both-known');
  return [
    ...buildOpeningSteps(shortfalls),
    {
      text: `Dog’s money is just what Cat needs. So Dog has ${markPink(catShortfall)} cents.`,
      shapes: outlineSegments(buildShortfallBars(shortfalls, 'dog-known'), ['cat-gap', 'dog-share']),
    },
    {
      text: `Cat’s money is just what Dog needs. So Cat has ${markBlue(dogShortfall)} cents.`,
      shapes: outlineSegments(labeledBars, ['dog-gap', 'cat-share']),
    },
    {
      text: `The crown costs ${expression} = ${markGreen(price)} cents.`,
      shapes: appendEquation(labeledBars, { expression, result: price }),
    },
  ];
}

/** The explanation for jointShortfall > 0. */
export function buildJointShortfallExplanation(shortfalls: Shortfalls): Step[] {
  const { catShortfall, dogShortfall, jointShortfall, price } = shortfalls;
  const dogAmount = catShortfall - jointShortfall;
  const difference = `${markPink(catShortfall)} − ${markPurple(jointShortfall)}`;
  const total = `${markPink(dogAmount)} + ${markBlue(dogShortfall)}`;
  const labeledBars = buildShortfallBars(shortfalls, 'dog-known');
  return [
    ...buildOpeningSteps(shortfalls),
    {
      text: describePartialShare(shortfalls),
      shapes: outlineSegments(buildShortfallBars(shortfalls, 'pooled'), ['cat-gap', 'dog-share']),
    },
    {
      text: `So Dog has ${difference} = ${markPink(dogAmount)} cents.`,
      shapes: appendEquation(outlineSegments(labeledBars, ['cat-gap', 'dog-share']), {
        id: 'difference',
        expression: difference,
        result: dogAmount,
        tone: 'pink',
      }),
    },
    {
      text: `Dog needs ${markBlue(dogShortfall)} more cents. The crown costs ${total} = ${markGreen(price)} cents.`,
      shapes: appendEquation(outlineSegments(labeledBars, ['dog-gap', 'dog-money']), {
        expression: total,
        result: price,
      }),
    },
  ];
}
