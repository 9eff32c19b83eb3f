import { sortChoices } from '../../../diagrams/choice-review';
import { markBlue } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import { advanceHopper, buildPondChoice, describePond, moveHopper, type Hopper } from './pond';
import { animateHops, buildSequencePicture, buildSolvedSequence, SHOWN_COUNT } from './pond-sequence';

export const nextHop = defineTemplate({
  id: 'figure-patterns/next-hop',
  title: 'Round the pond',
  kind: 'choice',
  params: { stoneIndex: { min: 0, max: 7 }, stride: { min: -3, max: 3 } },
  deriveModel: ({ stoneIndex, stride }) => {
    const frog: Hopper = { name: 'Frog', stoneIndex, stride };
    const end = advanceHopper(frog, SHOWN_COUNT);
    const direction = Math.sign(stride);
    return {
      frog,
      end,
      undershoot: moveHopper(end, -direction),
      overshoots: [moveHopper(end, direction), moveHopper(end, 2 * direction)],
    };
  },
  satisfiesConstraint: ({ stride }) => stride !== 0,
  computeAnswer: ({ end }) => describePond([end]),
  buildQuestion: ({ frog }) => ({
    text: 'Frog hops round the pond in a pattern. Which picture comes next?',
    picture: buildSequencePicture([frog]),
  }),
  buildChoices: ({ end, undershoot, overshoots }) =>
    sortChoices([end, undershoot, ...overshoots].map((frog) => buildPondChoice([frog]))),
  buildHint: ({ frog }) => [
    { text: 'Count the hops from the first picture to the second.', ...animateHops([frog], frog, 0) },
    { text: 'Count again, to the third picture. What will Frog do next?', ...animateHops([frog], frog, 1) },
  ],
  buildExplanation: ({ frog, stride }) => {
    const hops = markBlue(formatCount(Math.abs(stride), 'hop'));
    return [
      { text: `From the first picture to the second, Frog makes ${hops}.`, ...animateHops([frog], frog, 0) },
      { text: `Then Frog makes ${hops} again, the same way round.`, ...animateHops([frog], frog, 1) },
      { text: 'That is the rule! So do it one more time.', ...animateHops([frog], frog, 2) },
      { text: 'Frog lands on this stone in the next picture.', shapes: buildSolvedSequence([frog]) },
    ];
  },
  listMistakes: ({ undershoot, overshoots }) => [
    {
      answer: describePond([undershoot]),
      feedback: 'That is one hop too few. Do not count the stone where Frog starts.',
    },
    ...overshoots.map((frog) => ({
      answer: describePond([frog]),
      feedback: 'That is too far. Frog makes the same number of hops each time.',
    })),
  ],
});
