import { range, sum } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { templates } from './templates';

/** Adds the numbers in text from left to right, and subtracts those that follow a minus sign. */
function evaluateExpression(text) {
  return sum(text.replaceAll('− ', '-').match(/-?\d+/g).map(Number));
}

function evaluateText({ text }) {
  return [evaluateExpression(text)];
}

function readLabels(shapes) {
  return shapes.flatMap(({ drawing }) =>
    drawing.children ? readLabels(drawing.children) : (drawing.runs ?? []).map((run) => run.text),
  );
}

function evaluatePicture({ question }) {
  return [evaluateExpression(readLabels(question.picture.shapes).join(' '))];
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
