import { parseNumberAnswer } from './grading';
import type { Random } from './random';

const MIN_FACTOR = 12;
const MAX_FACTOR = 19;

export interface GateQuestion {
  leftFactor: number;
  rightFactor: number;
}

function computeProduct({ leftFactor, rightFactor }: GateQuestion): number {
  return leftFactor * rightFactor;
}

/** Returns a question whose product differs from that of previousQuestion. */
export function createGateQuestion(random: Random, previousQuestion: GateQuestion | null): GateQuestion {
  const question = {
    leftFactor: random.drawInteger(MIN_FACTOR, MAX_FACTOR),
    rightFactor: random.drawInteger(MIN_FACTOR, MAX_FACTOR),
  };
  const isRepeated =
    previousQuestion !== null && computeProduct(question) === computeProduct(previousQuestion);
  return isRepeated ? createGateQuestion(random, previousQuestion) : question;
}

export function isGateAnswerCorrect(question: GateQuestion, input: string): boolean {
  return parseNumberAnswer(input) === String(computeProduct(question));
}
