import { uniqBy } from 'es-toolkit';

import type { Choice, Mistake, ParamRange, Params, Picture, Question, Template } from '../domain/template';
import type { Step } from '../scene';

export interface QuestionContent {
  text: string;
  clues?: string[];
  picture?: Picture;
}

interface CommonDefinition<Name extends string, Derived, Answer, Model = Record<Name, number> & Derived> {
  id: string;
  title: string;
  params: Record<Name, ParamRange>;
  variableWords?: readonly string[];
  /** Computes values once. The other functions receive them merged with the params. */
  deriveModel?: (params: Record<Name, number>) => Derived;
  satisfiesConstraint?: (model: Model) => boolean;
  computeAnswer: (model: Model) => Answer;
  buildQuestion: (model: Model) => QuestionContent;
  buildHint: (model: Model) => Step[];
  buildExplanation: (model: Model) => Step[];
  /** An entry is ignored when its answer equals the correct answer or that of an earlier entry. */
  listMistakes: (model: Model) => Mistake<Answer>[];
}

interface NumberDefinition<Name extends string, Derived> extends CommonDefinition<Name, Derived, number> {
  kind: 'number';
}

interface ChoiceDefinition<Name extends string, Derived> extends CommonDefinition<Name, Derived, string> {
  kind: 'choice';
  /** A choice is ignored when its id equals that of an earlier choice. */
  buildChoices: (model: Record<Name, number> & Derived) => Choice[];
}

export function defineTemplate<Name extends string, Derived extends object = object>(
  definition: NumberDefinition<Name, Derived> | ChoiceDefinition<Name, Derived>,
): Template {
  function buildModel(params: Params): Record<Name, number> & Derived {
    const derived = definition.deriveModel?.(params as Record<Name, number>);
    return { ...params, ...derived } as Record<Name, number> & Derived;
  }

  function createQuestion(params: Params): Question {
    const model = buildModel(params);
    const { text, clues = [], picture = null } = definition.buildQuestion(model);
    const answer = String(definition.computeAnswer(model));

    function listMistakes(): Mistake[] {
      const mistakes = definition
        .listMistakes(model)
        .map((mistake) => ({ answer: String(mistake.answer), feedback: mistake.feedback }))
        .filter((mistake) => mistake.answer !== answer);
      return uniqBy(mistakes, (mistake) => mistake.answer);
    }

    return {
      text,
      clues,
      picture,
      choices: definition.kind === 'choice' ? uniqBy(definition.buildChoices(model), ({ id }) => id) : null,
      answer,
      listMistakes,
      buildHint: () => definition.buildHint(model),
      buildExplanation: () => definition.buildExplanation(model),
    };
  }

  const { id, title, kind, variableWords = [] } = definition;
  return {
    id,
    title,
    kind,
    params: definition.params,
    variableWords,
    satisfiesConstraint: (params) => definition.satisfiesConstraint?.(buildModel(params)) ?? true,
    createQuestion,
  };
}
