import { range } from 'es-toolkit';

import { sortChoices } from '../../../diagrams/choice-review';
import { markBlue } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { formatCount } from '../../text';
import { advanceHopper, buildPondChoice, describePond, isSameStone, moveHopper, type Hopper } from './pond';
import { animateHops, buildSequencePicture, buildSolvedSequence, SHOWN_COUNT } from './pond-sequence';

function formatRule({ name, stride }: Hopper): string {
  return `Watch only ${name}. Each time, ${name} makes ${markBlue(formatCount(Math.abs(stride), 'hop'))}.`;
}

export const twoHoppers = defineTemplate({
  id: 'figure-patterns/two-hoppers',
  title: 'Two hoppers',
  kind: 'choice',
  params: {
    frogIndex: { min: 0, max: 7 },
    frogStride: { min: 1, max: 3 },
    rabbitIndex: { min: 0, max: 7 },
    rabbitStride: { min: -2, max: 3 },
  },
  deriveModel: ({ frogIndex, frogStride, rabbitIndex, rabbitStride }) => {
    const frog: Hopper = { name: 'Frog', stoneIndex: frogIndex, stride: frogStride };
    const rabbit: Hopper = { name: 'Rabbit', stoneIndex: rabbitIndex, stride: rabbitStride };
    const frogEnd = advanceHopper(frog, SHOWN_COUNT);
    const rabbitEnd = advanceHopper(rabbit, SHOWN_COUNT);
    // A wrong position results from making the last move with the other animal's stride.
    const wrongFrog = moveHopper(frogEnd, rabbitStride - frogStride);
    const wrongRabbit = moveHopper(rabbitEnd, frogStride - rabbitStride);
    const options = [frogEnd, wrongFrog].flatMap((first) =>
      [rabbitEnd, wrongRabbit].map((second) => ({ first, second })),
    );
    return { frog, rabbit, hoppers: [frog, rabbit], frogEnd, rabbitEnd, wrongFrog, wrongRabbit, options };
  },
  satisfiesConstraint: ({ frog, rabbit, options }) =>
    rabbit.stride !== 0 &&
    Math.abs(rabbit.stride) !== frog.stride &&
    range(SHOWN_COUNT).every(
      (index) => !isSameStone(advanceHopper(frog, index), advanceHopper(rabbit, index)),
    ) &&
    options.every(({ first, second }) => !isSameStone(first, second)),
  computeAnswer: ({ frogEnd, rabbitEnd }) => describePond([frogEnd, rabbitEnd]),
  buildQuestion: ({ hoppers }) => ({
    text: 'Frog and Rabbit each hop in their own pattern. Which picture comes next?',
    picture: buildSequencePicture(hoppers),
  }),
  buildChoices: ({ options }) =>
    sortChoices(options.map(({ first, second }) => buildPondChoice([first, second]))),
  buildHint: ({ hoppers, frog, rabbit }) => [
    { text: 'Watch only Frog. Count the hops between two pictures.', ...animateHops(hoppers, frog, 0) },
    { text: 'Watch only Rabbit. How far does Rabbit go, and which way?', ...animateHops(hoppers, rabbit, 0) },
  ],
  buildExplanation: ({ hoppers, frog, rabbit }) => [
    { text: formatRule(frog), ...animateHops(hoppers, frog, 1) },
    { text: 'Frog does that once more, and lands here.', ...animateHops(hoppers, frog, 2) },
    {
      text: rabbit.stride < 0 ? `${formatRule(rabbit)} Rabbit goes the other way!` : formatRule(rabbit),
      ...animateHops(hoppers, rabbit, 1),
    },
    { text: 'Rabbit does that once more, and lands here.', ...animateHops(hoppers, rabbit, 2) },
    { text: 'Put them together. That is the next picture.', shapes: buildSolvedSequence(hoppers) },
  ],
  listMistakes: ({ frogEnd, rabbitEnd, wrongFrog, wrongRabbit }) => [
    {
      answer: describePond([frogEnd, wrongRabbit]),
      feedback: 'Frog is on the correct stone, but Rabbit does not hop like Frog.',
    },
    {
      answer: describePond([wrongFrog, rabbitEnd]),
      feedback: 'Rabbit is on the correct stone, but Frog does not hop like Rabbit.',
    },
    {
      answer: describePond([wrongFrog, wrongRabbit]),
      feedback: 'That mixes up the two patterns. Follow one animal at a time.',
    },
  ],
});
