import { appendNote } from '../../../diagrams/note';
import { getItem } from '../../../domain/lists';
import { markPurple, markTone, type Step } from '../../../scene';
import { buildDrawScene, type Draw } from './bag-scene';
import { formatGroups, type BallGroup } from './balls';

/** The best or the worst result of a draw from a bag of two colours. */
interface ExtremeCase {
  heading: 'Best luck' | 'Worst luck';
  picks: readonly BallGroup[];
}

/** Takes pickCount balls, and starts on `second` only when `first` is exhausted. */
export function pickInOrder(pickCount: number, first: BallGroup, second: BallGroup): BallGroup[] {
  if (pickCount <= first.count) return [{ ...first, count: pickCount }];
  return [first, { ...second, count: pickCount - first.count }];
}

function describeOrder({ heading, picks }: ExtremeCase): string {
  const { color } = getItem(picks, 0);
  return `With the ${heading.toLowerCase()}, the ${markTone(color, color)} balls come first.`;
}

/** Shows only the first pick. */
export function buildCaseHintStep(draw: Draw, extremeCase: ExtremeCase): Step {
  const firstPick = { ...getItem(extremeCase.picks, 0), count: 1 };
  return {
    text: `${describeOrder(extremeCase)} Which ${markPurple(draw.pickCount)} balls does ${draw.picker} get then?`,
    frames: [buildDrawScene(draw, [])],
    shapes: appendNote(buildDrawScene(draw, [firstPick]), { text: extremeCase.heading }),
  };
}

export function buildCaseStep(draw: Draw, extremeCase: ExtremeCase): Step {
  return {
    text: `${describeOrder(extremeCase)} ${draw.picker} gets ${formatGroups(extremeCase.picks)}.`,
    frames: [buildDrawScene(draw, [])],
    shapes: appendNote(buildDrawScene(draw, extremeCase.picks), { text: extremeCase.heading }),
  };
}
