import { EMPTY_ANSWER } from '../../../domain/grading';
import { getCyclicItem } from '../../../domain/lists';
import type { PreparedQuestion } from '../../../domain/prepare-question';
import type { QuestionResult } from '../../../domain/records';
import type { Choice, Question } from '../../../domain/template';

/** Indexed by questionIndex. */
const CORRECT_MESSAGES = [
  'You worked it out!',
  'That was clever thinking.',
  'You solved it by yourself!',
  'Nice, careful work.',
  'What a strong finish!',
];

export interface ResultText {
  title: string;
  message: string;
  /** The feedback for a known mistake, which has narration. Empty otherwise. */
  spokenTexts: string[];
}

/** Returns the choice whose id is `answer`, or a text choice that represents a number or EMPTY_ANSWER. */
export function getAnswerDisplay({ choices }: Pick<Question, 'choices'>, answer: string): Choice {
  if (answer === EMPTY_ANSWER) return { id: answer, label: '“I don’t know”' };
  return choices?.find(({ id }) => id === answer) ?? { id: answer, label: answer };
}

export function findMistakeFeedback({ mistakes }: PreparedQuestion, givenAnswer: string): string | undefined {
  return mistakes.find(({ answer }) => answer === givenAnswer)?.feedback;
}

export function getResultText(
  question: PreparedQuestion,
  { correct, givenAnswer }: QuestionResult,
  { hintUsed, questionIndex }: { hintUsed: boolean; questionIndex: number },
): ResultText {
  if (correct) {
    const message = hintUsed ? 'You used the hint well.' : getCyclicItem(CORRECT_MESSAGES, questionIndex);
    return { title: 'Correct!', message, spokenTexts: [] };
  }
  if (givenAnswer === EMPTY_ANSWER) {
    return { title: 'Not yet', message: "That's okay. Let's work it out together.", spokenTexts: [] };
  }
  const { label, shapes } = getAnswerDisplay(question, givenAnswer);
  const feedback = findMistakeFeedback(question, givenAnswer);
  const advice = feedback ?? "Let's see how it works.";
  return {
    title: 'Not quite',
    message: shapes ? advice : `You said ${label.replace(/\.$/, '')}. ${advice}`,
    spokenTexts: feedback ? [feedback] : [],
  };
}
