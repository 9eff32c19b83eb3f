import { appendEquation } from '../../../diagrams/equation';
import { listJumps, type Jump } from '../../../diagrams/jump-row';
import { getItem } from '../../../domain/lists';
import { createSprite, markGreen, markTone, type Shape, type Step, type Tone } from '../../../scene';
import type { QuestionContent } from '../../define-template';
import { playFrames } from '../../play-frames';
import { buildSteppingStones, listJumpFrames, type Sequence } from './stepping-stones';

export function buildSequenceQuestion(sequence: Sequence): QuestionContent {
  const labels = sequence.terms.map((term, index) => (index === sequence.unknownIndex ? 'a gap' : term));
  const fish = createSprite({ id: 'fish', name: 'tropical-fish', size: 36, x: 84, y: 52 });
  return {
    text: `The numbers on ${sequence.name}’s stones follow a rule. What is the missing number?`,
    picture: {
      shapes: [...buildSteppingStones(sequence), fish],
      description: `A row of stones: ${labels.join(', ')}.`,
    },
  };
}

/** Lists the jumps between the terms before the unknown. */
export function listKnownJumps({ terms, unknownIndex }: Sequence): Jump[] {
  return listJumps(terms.slice(0, unknownIndex));
}

export function emphasizeJumps(jumps: readonly Jump[]): Jump[] {
  return jumps.map((jump, sequenceIndex) => ({ ...jump, emphasis: 'pulse', sequenceIndex }));
}

/** The stones with the character on the term before the unknown. */
export function buildUnsolvedStones(sequence: Sequence, jumps: readonly Jump[]): Shape[] {
  return buildSteppingStones(sequence, { jumps, characterIndex: sequence.unknownIndex - 1 });
}

export function buildSolvedStones(sequence: Sequence, jumps = listJumps(sequence.terms)): Shape[] {
  return buildSteppingStones(sequence, { jumps, characterIndex: sequence.unknownIndex, isSolved: true });
}

export function buildJumpsStep(sequence: Sequence): Step {
  return playFrames(
    'Hop along the stones, and write down each jump.',
    listJumpFrames(sequence, listKnownJumps(sequence)),
  );
}

/** Shows the known jumps, then asks `prompt` about the jump to the unknown. */
export function buildJumpsHint(sequence: Sequence, prompt: string): Step[] {
  const { unknownIndex } = sequence;
  const unknownJump: Jump = { from: unknownIndex - 1, to: unknownIndex, label: '?', tone: 'purple' };
  return [
    buildJumpsStep(sequence),
    {
      text: prompt,
      shapes: buildUnsolvedStones(sequence, emphasizeJumps([...listKnownJumps(sequence), unknownJump])),
    },
  ];
}

/** Returns "12 + 3", or "12 − 3" for a negative difference. */
export function formatJumpExpression(term: number, difference: number, tone: Tone = 'blue'): string {
  return `${term} ${difference < 0 ? '−' : '+'} ${markTone(tone, Math.abs(difference))}`;
}

/** Returns "adds 3", or "takes away 3" for a negative difference. */
export function describeJump(difference: number, tone: Tone = 'blue'): string {
  return `${difference < 0 ? 'takes away' : 'adds'} ${markTone(tone, Math.abs(difference))}`;
}

export function buildAnswerStep(
  sequence: Sequence,
  expression: string,
  shapes = buildSolvedStones(sequence),
): Step {
  const result = getItem(sequence.terms, sequence.unknownIndex);
  return {
    text: `${expression} = ${markGreen(result)}. That is the missing number.`,
    shapes: appendEquation(shapes, { expression, result }),
  };
}
