import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { getItem, getPermutation } from '../../../domain/lists';
import { dimShapes, scaleShapes, stackHorizontally, translateShapes, type Shape } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  buildChange,
  buildNestedFigure,
  describeNestedFigure,
  removeTones,
  swapShapes,
  swapTones,
} from './nested-figure';
import type { NestedFigure } from './nested-figure';
import { PATTERN_TONES } from './panel';

const FIGURES = ['circle', 'triangle', 'square', 'heart'] as const;

/** A figure before the change, after the change of shapes, and after the change of tones too. */
interface Stages {
  source: NestedFigure;
  reshaped: NestedFigure;
  result: NestedFigure;
}

function stackChanges(example: Shape[], task: Shape[]): Shape[] {
  return scaleShapes([...example, ...translateShapes(task, { y: 86 })], 1.35);
}

export const sameChange = defineTemplate({
  id: 'figure-patterns/same-change',
  title: 'The same change',
  kind: 'choice',
  params: { ruleIndex: { min: 0, max: 2 }, figureOrder: { min: 0, max: 23 }, toneOrder: { min: 0, max: 5 } },
  deriveModel: ({ ruleIndex, figureOrder, toneOrder }) => {
    const swapsShapes = ruleIndex !== 0;
    const swapsTones = ruleIndex !== 1;
    const names = getPermutation(FIGURES, figureOrder);
    const tones = getPermutation(PATTERN_TONES, toneOrder);
    function createStages(nameIndex: number): Stages {
      const source = {
        outerName: getItem(names, nameIndex),
        innerName: getItem(names, nameIndex + 1),
        outerTone: getItem(tones, 0),
        innerTone: getItem(tones, 1),
      };
      const reshaped = swapsShapes ? swapShapes(source) : source;
      return { source, reshaped, result: swapsTones ? swapTones(reshaped) : reshaped };
    }
    const example = createStages(0);
    return {
      swapsShapes,
      swapsTones,
      example,
      task: createStages(2),
      exampleRow: buildChange('example', example.source, example.result),
    };
  },
  computeAnswer: ({ task }) => describeNestedFigure(task.result),
  buildQuestion: ({ example, task, exampleRow }) => ({
    text: 'Each arrow changes a picture in the same way. Which picture is missing?',
    picture: {
      shapes: scaleShapes(stackHorizontally([exampleRow, buildChange('task', task.source)], 30), 0.83),
      description: `${describeNestedFigure(example.source)} becomes: ${describeNestedFigure(example.result)}. ${describeNestedFigure(task.source)} becomes the missing picture.`,
    },
  }),
  buildChoices: ({ task: { source } }) =>
    sortChoices(
      [source, swapShapes(source), swapTones(source), swapTones(swapShapes(source))].map((figure) => ({
        id: describeNestedFigure(figure),
        label: describeNestedFigure(figure),
        shapes: buildNestedFigure(figure),
      })),
    ),
  buildHint: ({ example, task, exampleRow }) => {
    const greySource = removeTones(example.source);
    const taskRow = dimShapes(buildChange('task', task.source));
    return [
      {
        text: 'Watch only the shapes. Do they swap places?',
        frames: [stackChanges(buildChange('example', greySource, greySource), taskRow)],
        shapes: stackChanges(buildChange('example', greySource, removeTones(example.reshaped)), taskRow),
      },
      {
        text: 'Now watch only the colours. Which colour ends up outside?',
        shapes: stackChanges(exampleRow, buildChange('task', task.source)),
      },
    ];
  },
  buildExplanation: ({ swapsShapes, swapsTones, task, exampleRow }) => {
    const resultRow = buildChange('task', task.source, task.result);
    return [
      {
        text: 'The top pair shows the rule. Change one thing at a time.',
        shapes: stackChanges(exampleRow, buildChange('task', task.source, task.source)),
      },
      {
        text: swapsShapes
          ? 'In the top pair, the shapes swap places. So swap our shapes too.'
          : 'In the top pair, the shapes stay in their places. So ours stay too.',
        shapes: stackChanges(exampleRow, buildChange('task', task.source, task.reshaped)),
      },
      {
        text: swapsTones
          ? 'The inside colour moves to the outside. So swap our colours too.'
          : 'The outside colour stays outside. So our colours stay too.',
        shapes: stackChanges(exampleRow, attachVerdict(resultRow, true)),
      },
    ];
  },
  listMistakes: ({ task: { result } }) => [
    {
      answer: describeNestedFigure(swapTones(result)),
      feedback: 'Those shapes are right, but the wrong colour is outside.',
    },
    {
      answer: describeNestedFigure(swapShapes(result)),
      feedback: 'Those colours are right, but the wrong shape is outside.',
    },
    {
      answer: describeNestedFigure(swapTones(swapShapes(result))),
      feedback: 'That picture has the wrong shape and the wrong colour outside.',
    },
  ],
});
