import { sortBy } from 'es-toolkit';

import { getItem, getPermutation } from '../../../domain/lists';
import { createSprite, getShape, markBlue, markGreen, stackHorizontally, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatList } from '../../text';
import { buildLineup, buildNameChoices } from './cast';
import { PERMUTATION_OF_4_RANGE } from './permutation-ranges';
import { buildHeldCake, buildStatementRows, buildSuspects, type StatementTag } from './statement-pictures';
import {
  CLAIM_PATTERNS,
  countTrueStatements,
  createStatements,
  formatStatement,
  SUSPECTS,
} from './statements';
import type { Statement } from './statements';

const TAGS: StatementTag[] = ['opposite', 'opposite', 'fib', 'fib'];

function formatSpeakers(statements: readonly Statement[]): string {
  return formatList(statements.map(({ speaker }) => speaker).sort());
}

function formatNegation({ speaker, subjects, isDenial }: Statement): string {
  return `${speaker} is fibbing, so the opposite is true. It was ${isDenial ? '' : 'not '}${formatList(subjects, 'or')}.`;
}

function buildOppositesStep(statements: readonly Statement[]): Step {
  return {
    text: `${formatSpeakers(statements.slice(0, 2))} say opposite things. One of them must be telling the truth.`,
    shapes: [...buildStatementRows(statements, TAGS.slice(0, 2)), ...buildSuspects()],
  };
}

export const oneTrueStatement = defineTemplate({
  id: 'logical-deduction/one-true-statement',
  title: 'Exactly one true statement',
  kind: 'choice',
  params: {
    patternIndex: { min: 0, max: CLAIM_PATTERNS.length - 1 },
    suspectOrderIndex: PERMUTATION_OF_4_RANGE,
    speakerOrderIndex: PERMUTATION_OF_4_RANGE,
  },
  variableWords: SUSPECTS,
  deriveModel: ({ patternIndex, suspectOrderIndex, speakerOrderIndex }) => {
    const suspects = getPermutation(SUSPECTS, suspectOrderIndex);
    const speakers = getPermutation(SUSPECTS, speakerOrderIndex);
    return {
      culprit: getItem(suspects, 0),
      statements: createStatements(getItem(CLAIM_PATTERNS, patternIndex), suspects, speakers),
    };
  },
  satisfiesConstraint: ({ statements }) =>
    statements.every(({ speaker, subjects, isDenial }) => isDenial || !subjects.includes(speaker)),
  computeAnswer: ({ culprit }) => culprit,
  buildChoices: () => buildNameChoices(SUSPECTS),
  buildQuestion: ({ statements }) => ({
    text: `One animal ate the cake. ${markBlue('Only one')} of the four tells the truth. Which animal ate it?`,
    clues: sortBy(statements, ['speaker']).map(
      (statement) => `${statement.speaker}: “${formatStatement(statement)}”`,
    ),
    picture: {
      shapes: stackHorizontally([
        [createSprite({ id: 'cake', name: 'shortcake', size: 54 })],
        buildLineup(SUSPECTS, 46, 58),
      ]),
      description: 'Four animals and a slice of cake.',
    },
  }),
  buildHint: ({ statements }) => [
    buildOppositesStep(statements),
    {
      text: 'So the other two are fibbing. What does each fib tell you?',
      shapes: [...buildStatementRows(statements, TAGS), ...buildSuspects()],
    },
  ],
  buildExplanation: ({ statements, culprit }) => {
    const firstFalse = getItem(statements, 2);
    const secondFalse = getItem(statements, 3);
    const rows = buildStatementRows(statements, TAGS);
    const solvedLineup = buildSuspects(SUSPECTS.filter((name) => name !== culprit));
    return [
      buildOppositesStep(statements),
      {
        text: `Only one animal tells the truth, so ${formatSpeakers([firstFalse, secondFalse])} are both fibbing.`,
        shapes: [...rows, ...buildSuspects()],
      },
      {
        text: formatNegation(firstFalse),
        shapes: [
          ...buildStatementRows(statements, TAGS, firstFalse.speaker),
          ...buildSuspects(firstFalse.subjects),
        ],
      },
      {
        text: formatNegation(secondFalse),
        shapes: [...buildStatementRows(statements, TAGS, secondFalse.speaker), ...solvedLineup],
      },
      {
        text: `${markGreen(culprit)} ate the cake!`,
        shapes: [...rows, ...solvedLineup, buildHeldCake(getShape(solvedLineup, culprit))],
      },
    ];
  },
  listMistakes: ({ statements }) =>
    SUSPECTS.map((name) => ({
      answer: name,
      feedback: `Then ${countTrueStatements(statements, name)} animals would be telling the truth, not one.`,
    })),
});
