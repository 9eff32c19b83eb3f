import type { Choice, Question } from './template';

/** The texts that "Read to me" speaks, in order. `choices` is in display order. */
export function listSpokenTexts(question: Question, choices: readonly Choice[]): string[] {
  const textChoices = choices.filter((choice) => !choice.shapes);
  return [question.text, ...question.clues, ...textChoices.map((choice) => choice.label)];
}
