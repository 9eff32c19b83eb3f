import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import type { Mistake } from '../../../domain/template';
import { markGreen, markPurple, markTone, type Shape, type Step } from '../../../scene';
import type { QuestionContent } from '../../define-template';
import { buildBagPicture, buildDrawScene, type BagSetup } from './bag-scene';
import { countBalls, formatBalls, type BallGroup } from './balls';

/** The order of picks that reaches a goal as late as possible. */
export interface WorstCase extends BagSetup {
  /** The question's first sentence. Defaults to a list of the groups in the bag. */
  bagText?: string;
  /** Completes "to be sure of getting". */
  goal: string;
  failingPicks: readonly BallGroup[];
  /** The picks after failingPicks that reach the goal. */
  finalPick: BallGroup;
  hintText: string;
  failingPicksText: string;
  /** Completes "That is 7 balls, and". */
  failureText: string;
  finalText: string;
}

export function countRequiredPicks({ failingPicks, finalPick }: WorstCase): number {
  return countBalls(failingPicks) + finalPick.count;
}

export function buildWorstCaseQuestion(worstCase: WorstCase): QuestionContent {
  const { picker, goal, bag, bagText = `A bag has ${formatBalls(bag)}.` } = worstCase;
  return {
    text: `${bagText} ${picker} takes some without looking. What is the smallest number ${picker} must take to be sure of getting ${goal}?`,
    picture: buildBagPicture(worstCase),
  };
}

function buildScene(
  worstCase: WorstCase,
  picks: readonly BallGroup[],
  finalPicks?: readonly BallGroup[],
): Shape[] {
  return buildDrawScene({ ...worstCase, pickCount: countRequiredPicks(worstCase) }, picks, finalPicks);
}

/** Returns "4 + 2 = 6", or only the total when there is one group or one ball per group. */
function formatTotal(groups: readonly BallGroup[]): string {
  const total = markPurple(countBalls(groups));
  if (groups.length === 1 || groups.length === countBalls(groups)) return total;
  return `${groups.map(({ color, count }) => markTone(color, count)).join(' + ')} = ${total}`;
}

function buildOpeningStep(worstCase: WorstCase): Step {
  return {
    text: 'To be sure, plan for the worst luck.',
    shapes: appendNote(buildScene(worstCase, []), { text: 'Worst luck first', syncWord: 'worst' }),
  };
}

export function listWorstCaseHintSteps(worstCase: WorstCase): Step[] {
  const firstPick = { ...getItem(worstCase.failingPicks, 0), count: 1 };
  return [
    buildOpeningStep(worstCase),
    {
      text: worstCase.hintText,
      shapes: appendNote(buildScene(worstCase, [firstPick]), { text: 'Keep being unlucky…' }),
    },
  ];
}

export function listWorstCaseSteps(worstCase: WorstCase): Step[] {
  const { picker, failingPicks, finalPick } = worstCase;
  const failingCount = countBalls(failingPicks);
  const failingScene = buildScene(worstCase, failingPicks);
  const finalScene = buildScene(worstCase, failingPicks, [finalPick]);
  const expression = `${markPurple(failingCount)} + ${finalPick.count}`;
  const result = countRequiredPicks(worstCase);
  return [
    buildOpeningStep(worstCase),
    { text: worstCase.failingPicksText, shapes: appendNote(failingScene, { text: 'Worst luck first' }) },
    {
      text: `That is ${formatTotal(failingPicks)} balls, and ${worstCase.failureText}.`,
      shapes: appendNote(failingScene, { text: `${failingCount} is not enough` }),
    },
    {
      text: worstCase.finalText,
      shapes: appendNote(finalScene, { text: `Then ${finalPick.count} more`, tone: 'green' }),
    },
    {
      text: `So ${picker} must take ${expression} = ${markGreen(result)} balls.`,
      shapes: appendEquation(finalScene, { expression, result }),
    },
  ];
}

/** The answers for the best case, for failingPicks alone and for the whole bag. */
export function listWorstCaseMistakes(worstCase: WorstCase, bestCaseCount: number): Mistake<number>[] {
  return [
    {
      answer: bestCaseCount,
      feedback: 'That works only with good luck. To be sure, plan for the worst luck.',
    },
    {
      answer: countBalls(worstCase.failingPicks),
      feedback: 'That counts only the unlucky picks. You are not sure yet.',
    },
    { answer: countBalls(worstCase.bag), feedback: 'The whole bag works, but a smaller number is enough.' },
  ];
}
