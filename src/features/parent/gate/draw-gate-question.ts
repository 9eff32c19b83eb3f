import { createGateQuestion, type GateQuestion } from '../../../domain/parent-gate';
import { createSeededRandom } from '../../../store/seeded-random';

// Module scope, because the gate unmounts between two visits.
let previousQuestion: GateQuestion | null = null;

/** Returns a question whose answer differs from that of the previous call. */
export function drawGateQuestion(): GateQuestion {
  previousQuestion = createGateQuestion(createSeededRandom(), previousQuestion);
  return previousQuestion;
}
