import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import type { Mistake } from '../../../domain/template';
import { markGreen, markTone, type Step } from '../../../scene';
import type { QuestionContent } from '../../define-template';
import { buildBagPicture, buildDrawScene, type Draw } from './bag-scene';
import { countBalls, formatBalls, type BallGroup } from './balls';

/** The order of picks that reaches a goal as late as possible. */
export interface WorstCase extends Draw {
  /** Completes "to be sure of getting". */
  goal: string;
  unluckyPicks: readonly BallGroup[];
  /** The picks after unluckyPicks that reach the goal. */
  finalPick: BallGroup;
  hintText: string;
  unluckyText: string;
  /** Completes "That is 7 balls, and". */
  failureText: string;
  finalText: string;
}

export function countSurePicks({ unluckyPicks, finalPick }: WorstCase): number {
  return countBalls(unluckyPicks) + finalPick.count;
}

export function buildWorstCaseQuestion(
  worstCase: WorstCase,
  bagText = `A bag has ${formatBalls(worstCase.bag)}.`,
): QuestionContent {
  const { picker, goal } = worstCase;
  return {
    text: `${bagText} ${picker} takes some without looking. What is the smallest number ${picker} must take to be sure of getting ${goal}?`,
    picture: buildBagPicture(worstCase),
  };
}

function buildOpeningStep(worstCase: WorstCase): Step {
  return {
    text: 'To be sure, plan for the worst luck.',
    shapes: appendNote(buildDrawScene(worstCase, []), { text: 'Worst luck first', syncWord: 'worst' }),
  };
}

export function listWorstCaseHintSteps(worstCase: WorstCase): Step[] {
  const firstPick = { ...getItem(worstCase.unluckyPicks, 0), count: 1 };
  return [
    buildOpeningStep(worstCase),
    {
      text: worstCase.hintText,
      shapes: appendNote(buildDrawScene(worstCase, [firstPick]), { text: 'Keep being unlucky…' }),
    },
  ];
}

export function listWorstCaseSteps(worstCase: WorstCase): Step[] {
  const { picker, unluckyPicks, finalPick } = worstCase;
  const unluckyCount = countBalls(unluckyPicks);
  const unluckyScene = buildDrawScene(worstCase, unluckyPicks);
  const finalScene = buildDrawScene(worstCase, unluckyPicks, [finalPick]);
  const expression = `${markTone('purple', unluckyCount)} + ${finalPick.count}`;
  const result = countSurePicks(worstCase);
  return [
    buildOpeningStep(worstCase),
    { text: worstCase.unluckyText, shapes: unluckyScene },
    {
      text: `That is ${markTone('purple', unluckyCount)} balls, and ${worstCase.failureText}.`,
      shapes: appendNote(unluckyScene, { text: `${unluckyCount} is not enough` }),
    },
    { text: worstCase.finalText, shapes: finalScene },
    {
      text: `So ${picker} must take ${expression} = ${markGreen(result)} balls.`,
      shapes: appendEquation(finalScene, { expression, result }),
    },
  ];
}

/** The answers for the best case, for the unlucky picks alone and for the whole bag. */
export function listWorstCaseMistakes(worstCase: WorstCase, bestCaseCount: number): Mistake<number>[] {
  return [
    {
      answer: bestCaseCount,
      feedback: 'That works only with good luck. To be sure, plan for the worst luck.',
    },
    {
      answer: countBalls(worstCase.unluckyPicks),
      feedback: 'That counts only the unlucky picks. You are not sure yet.',
    },
    { answer: countBalls(worstCase.bag), feedback: 'The whole bag works, but a smaller number is enough.' },
  ];
}
