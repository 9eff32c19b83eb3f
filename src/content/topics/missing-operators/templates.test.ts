import { runInThisContext } from 'node:vm';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listChoiceIdsByLabel } from '../../../../test/read-question';
import { sampleParams } from '../../../../tools/content/sample-params';
import { listPermutations } from '../../../domain/lists';
import { templates } from './templates';

const JAVASCRIPT_OPERATORS = { '−': '-', '×': '*', '÷': '/', '=': '===' };

/** Evaluates displayed text with JavaScript's own operator precedence. */
function evaluateText(text) {
  return runInThisContext(text.replace(/[−×÷=]/g, (sign) => JAVASCRIPT_OPERATORS[sign]));
}

function fillBlanks(line, signs) {
  return signs.reduce((text, sign) => text.replace('blank', sign), line);
}

/** Lists the choices whose signs make `equation` true when they replace its blanks. */
function listFittingSignChoices(question, equation) {
  return listChoiceIdsByLabel(question, (label) =>
    evaluateText(fillBlanks(equation, label.match(/[+−×÷]/g))),
  );
}

/** Lists the lines that make `target` after one plus sign is replaced. */
function listRepairedLines(line, replacement, target) {
  return [...line.matchAll(/ \+ /g)]
    .map(({ index }) => line.slice(0, index) + line.slice(index).replace(' + ', replacement))
    .filter((repairedLine) => evaluateText(repairedLine) === target);
}

describeSolvers(templates, {
  'brackets-first': ({ question }) => [evaluateText(question.picture.description)],

  'one-missing-sign': ({ question }) => listFittingSignChoices(question, question.picture.description),

  'plus-or-minus': ({ question, numbers: [target] }) =>
    listFittingSignChoices(question, `${question.picture.description} = ${target}`),

  'equal-sides': ({ question }) => listFittingSignChoices(question, question.picture.description),

  'place-brackets': ({ question, numbers: [target] }) =>
    listChoiceIdsByLabel(question, (label) => evaluateText(label) === target),

  'largest-result': ({ question }) => {
    const [line] = question.picture.description.split('.');
    return [
      Math.max(...listPermutations(['+', '−', '×']).map((signs) => evaluateText(fillBlanks(line, signs)))),
    ];
  },

  'flip-one-plus': ({ question, numbers: [target] }) =>
    listRepairedLines(question.picture.description, ' − ', target).map((line) => line.match(/− (\d+)/)[1]),

  'join-digits': ({ question, numbers: [target] }) =>
    listRepairedLines(question.picture.description, '', target).map((line) => line.match(/\d\d/)[0]),
});

describe.each(templates.filter(({ kind }) => kind === 'choice'))('$id', (template) => {
  it('offers only choices that are the answer for some params', () => {
    const questions = sampleParams(template, 60, 1).map((params) => template.createQuestion(params));

    const choiceIds = new Set(questions.flatMap(({ choices }) => choices.map(({ id }) => id)));

    expect(new Set(questions.map(({ answer }) => answer))).toEqual(choiceIds);
  });
});
