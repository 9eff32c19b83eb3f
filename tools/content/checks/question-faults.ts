import { uniqBy } from 'es-toolkit';

import { parseNumberAnswer } from '../../../src/domain/grading';
import type { Choice, Question } from '../../../src/domain/template';
import {
  centerShapes,
  listFrames,
  MAX_SCENE_HEIGHT,
  SCENE_WIDTH,
  stripMarks,
  type Step,
} from '../../../src/scene';
import { findFrameFaults, findSizeFaults, findSyncWordFaults } from './shape-faults';
import { findLabelTextFaults, findSentenceFaults } from './text-faults';

const MAX_QUESTION_WORD_COUNT = 42;
export const MAX_STEP_WORD_COUNT = 22;
const MAX_CLUE_COUNT = 4;
const MAX_CHOICE_LENGTH = 30;
const MAX_STEP_SIZE = { width: SCENE_WIDTH, height: MAX_SCENE_HEIGHT };
const MAX_PICTURE_SIZE = { width: SCENE_WIDTH, height: 200 };
const MAX_CHOICE_SIZE = { width: 136, height: 100 };

export function prefixFaults(prefix: string, faults: readonly string[]): string[] {
  return faults.map((fault) => `${prefix} ${fault}`);
}

export function includesNumber(richText: string, number: string): boolean {
  return stripMarks(richText).split(/\D+/).includes(number);
}

function serializeAppearance({ label, shapes }: Choice): string {
  if (!shapes) return stripMarks(label);
  const serializedShapes = centerShapes(shapes).map((shape) =>
    JSON.stringify(shape, (key, value: unknown) => (key === 'id' ? undefined : value)),
  );
  return serializedShapes.sort().join();
}

function findChoiceFaults({ label, shapes }: Choice): string[] {
  if (shapes) {
    return [
      ...findLabelTextFaults(label),
      ...findFrameFaults(shapes),
      ...findSizeFaults(shapes, MAX_CHOICE_SIZE),
    ];
  }
  const lengthFaults =
    stripMarks(label).length > MAX_CHOICE_LENGTH
      ? [`label exceeds ${MAX_CHOICE_LENGTH} characters: "${label}"`]
      : [];
  return [...findSentenceFaults(label, MAX_STEP_WORD_COUNT), ...lengthFaults];
}

function findAnswerFaults({ answer, choices, listMistakes }: Question): string[] {
  if (!choices) {
    return parseNumberAnswer(answer) === answer ? [] : [`answer is not an integer in [0, 9999]: "${answer}"`];
  }
  const faults = prefixFaults('choice', choices.flatMap(findChoiceFaults));
  const choiceIds = choices.map((choice) => choice.id);
  if (choices.length < 2 || choices.length > 4) {
    faults.push(`choice count is ${choices.length}, outside [2, 4]`);
  }
  if (!choiceIds.includes(answer)) faults.push(`no choice has the answer id "${answer}"`);
  if (uniqBy(choices, serializeAppearance).length < choices.length) {
    faults.push('two choices render identically');
  }
  if (uniqBy(choices, (choice) => choice.label).length < choices.length) {
    faults.push('two choices have the same label');
  }
  const unknownMistake = listMistakes().find((mistake) => !choiceIds.includes(mistake.answer));
  if (unknownMistake) faults.push(`no choice has the mistake id "${unknownMistake.answer}"`);
  return faults;
}

function findPromptFaults({ text, clues, picture }: Question): string[] {
  const faults = [
    ...findSentenceFaults(text, MAX_QUESTION_WORD_COUNT),
    ...clues.flatMap((clue) => findSentenceFaults(clue, MAX_STEP_WORD_COUNT)),
  ];
  if (clues.length > MAX_CLUE_COUNT) faults.push(`clue count is ${clues.length}, above ${MAX_CLUE_COUNT}`);
  if (!picture) return faults;
  return [
    ...faults,
    ...findLabelTextFaults(picture.description),
    ...findFrameFaults(picture.shapes),
    ...findSizeFaults(picture.shapes, MAX_PICTURE_SIZE),
  ];
}

function findClipFaults(steps: readonly Step[], stepCount: { min: number; max: number }): string[] {
  const frames = steps.flatMap(listFrames);
  const faults = [
    ...steps.flatMap((step) => findSentenceFaults(step.text, MAX_STEP_WORD_COUNT)),
    ...frames.flatMap((shapes) => findFrameFaults(shapes)),
    ...findSizeFaults(frames.flat(), MAX_STEP_SIZE),
    ...findSyncWordFaults(steps),
  ];
  if (steps.length < stepCount.min || steps.length > stepCount.max) {
    faults.push(`step count is ${steps.length}, outside [${stepCount.min}, ${stepCount.max}]`);
  }
  return faults;
}

export function findQuestionFaults(question: Question): string[] {
  const explanation = question.buildExplanation();
  const endsOnAnswer =
    question.choices !== null || includesNumber(explanation.at(-1)?.text ?? '', question.answer);
  return [
    ...prefixFaults('question', findPromptFaults(question)),
    ...findAnswerFaults(question),
    ...prefixFaults('hint', findClipFaults(question.buildHint(), { min: 2, max: 3 })),
    ...prefixFaults('explanation', findClipFaults(explanation, { min: 3, max: 7 })),
    ...(endsOnAnswer ? [] : ['explanation does not end on the answer']),
    ...prefixFaults(
      'mistake',
      question.listMistakes().flatMap(({ feedback }) => findSentenceFaults(feedback, MAX_STEP_WORD_COUNT)),
    ),
  ];
}
