import { sortChoices } from '../../../diagrams/choice-review';
import { animateLogicTable, buildLogicTable } from '../../../diagrams/logic-table';
import { getItem, getPermutation } from '../../../domain/lists';
import { markGreen, markPurple, markTone, scaleShapes } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { PERMUTATION_OF_3_RANGE, PERMUTATION_OF_4_RANGE } from './permutation-ranges';
import { listPilotDeductions, listRocketClues, listSnackClues, type Pilot } from './pilot-clues';
import {
  buildRocketWithSnack,
  CARGO_SNACKS,
  createRocketTable,
  PILOT_NAMES,
  ROCKET_COLORS,
} from './rocket-table';

function formatChoiceId({ color, snack }: Omit<Pilot, 'name'>): string {
  return `${color}-${snack}`;
}

export const matchTwoFeatures = defineTemplate({
  id: 'logical-deduction/match-two-features',
  title: 'Matching two features',
  kind: 'choice',
  params: {
    nameOrderIndex: PERMUTATION_OF_3_RANGE,
    colorOrderIndex: PERMUTATION_OF_3_RANGE,
    snackOrderIndex: PERMUTATION_OF_3_RANGE,
    snackDeductionIndex: PERMUTATION_OF_3_RANGE,
    clueOrderIndex: PERMUTATION_OF_4_RANGE,
    askedIndex: { min: 1, max: 2 },
  },
  variableWords: [...PILOT_NAMES, ...ROCKET_COLORS, ...CARGO_SNACKS],
  deriveModel: ({ nameOrderIndex, colorOrderIndex, snackOrderIndex, snackDeductionIndex, askedIndex }) => {
    const colors = getPermutation(ROCKET_COLORS, colorOrderIndex);
    const snacks = getPermutation(CARGO_SNACKS, snackOrderIndex);
    const pilots = getPermutation(PILOT_NAMES, nameOrderIndex).map((name, index) => ({
      name,
      color: getItem(colors, index),
      snack: getItem(snacks, index),
    }));
    const pilotsBySnack = getPermutation(pilots, snackDeductionIndex);
    // The options combine the two colours and the two snacks that are deduced last.
    const options = pilots
      .slice(1)
      .flatMap(({ color }) => pilotsBySnack.slice(1).map(({ snack }) => ({ color, snack })));
    const clues = [...listRocketClues(pilots), ...listSnackClues(pilotsBySnack)];
    return { clues, options, pilot: getItem(pilots, askedIndex) };
  },
  satisfiesConstraint: ({ options, pilot }) => options.some(({ snack }) => snack === pilot.snack),
  computeAnswer: ({ pilot }) => formatChoiceId(pilot),
  buildChoices: ({ options }) =>
    sortChoices(
      options.map((option) => ({
        id: formatChoiceId(option),
        label: `${option.color} rocket and ${option.snack}`,
        shapes: buildRocketWithSnack(option.color, option.snack),
      })),
    ),
  buildQuestion: ({ clues, clueOrderIndex, pilot }) => ({
    text: `Each pilot has a different rocket and snack. Which rocket and snack does ${markPurple(pilot.name)} have?`,
    clues: getPermutation(clues, clueOrderIndex).map(({ clue }) => clue),
    picture: {
      shapes: scaleShapes(buildLogicTable(createRocketTable()), 0.66),
      description:
        'An empty table. Pilots: Cat, Dog and Pig. Rockets: red, blue and yellow. Snacks: carrot, cookie and pear.',
    },
  }),
  buildHint: ({ clues }) =>
    animateLogicTable(createRocketTable(), [
      { text: 'Match the rockets first, and then the snacks.' },
      ...listPilotDeductions(clues.slice(0, 1)),
    ]),
  buildExplanation: ({ clues, pilot: { name, color, snack } }) => {
    const conclusion = {
      text: `The table shows that ${name} has the ${markTone(color, `${color} rocket`)} and the ${markGreen(snack)}.`,
      outlinedRow: PILOT_NAMES.indexOf(name),
    };
    return animateLogicTable(createRocketTable(), [...listPilotDeductions(clues), conclusion]);
  },
  listMistakes: ({ options, pilot }) =>
    options.map((option) => ({
      answer: formatChoiceId(option),
      feedback: `That fits only some clues. The ${option.color === pilot.color ? option.snack : `${option.color} rocket`} belongs to another pilot.`,
    })),
});
