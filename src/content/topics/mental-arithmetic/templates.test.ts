import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { templates } from './templates';

/** Adds the numbers in text from left to right, and subtracts those that follow a minus sign. */
function evaluateExpression(text) {
  return sum(text.replaceAll('− ', '-').match(/-?\d+/g).map(Number));
}

function evaluateText({ text }) {
  return [evaluateExpression(text)];
}

function evaluatePicture({ question }) {
  return [evaluateExpression(question.picture.shapes.map(readText).join(' '))];
}

describeSolvers(templates, {
  'partner-to-hundred': ({ numbers: [start, target] }) =>
    range(200).filter((jump) => start + jump === target),
  'hidden-pairs': evaluateText,
  'near-round-number': evaluateText,
  'subtract-pair': evaluateText,
  'cancel-terms': evaluateText,
  'sum-near-base': evaluateText,
  'alternating-chain': evaluatePicture,
  'sum-of-run': evaluatePicture,
});
