import { buildChoiceCards } from '../diagrams/choice-cards';
import { findParamsError } from '../domain/params';
import type { Params, Template } from '../domain/template';
import { sequenceShapes, stackVertically } from '../scene';
import type { ExampleSection } from './lesson-script';

/** A lesson example from a template: its question, its choices in their built order, and its explanation. */
export function buildExample(template: Template, params: Params): ExampleSection {
  const paramsError = findParamsError(template, params);
  if (paramsError) throw new Error(paramsError);
  const { text, clues, picture, choices, buildExplanation } = template.createQuestion(params);
  const choiceCards = choices ? sequenceShapes(buildChoiceCards(choices)) : [];
  return {
    kind: 'example',
    question: {
      text: [text, ...clues].join('\n'),
      shapes: stackVertically([picture?.shapes ?? [], choiceCards]),
    },
    steps: buildExplanation(),
  };
}
