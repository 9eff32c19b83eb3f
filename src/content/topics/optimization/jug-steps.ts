import { chunk } from 'es-toolkit';

import { buildBadge, buildVerdict } from '../../../diagrams/marks';
import { getItem } from '../../../domain/lists';
import { markGreen, sequenceShapes, type Step } from '../../../scene';
import { formatCount } from '../../text';
import { buildMoveLog, getLogX } from './jug-log';
import { EMPTY_VOLUMES, getOtherJug, type JugMove, type Volumes } from './jug-plans';
import { buildJugs, buildMoveFrames, buildTap } from './jugs';

const MOVES_PER_STEP = 2;
const SLOW_LOG_Y = 23;
const BEST_LOG_Y = 58;

export function describeMove({ action, jug }: JugMove): string {
  const textsByAction = {
    fill: `Fill the ${jug} jug.`,
    empty: `Empty the ${jug} jug.`,
    pour: `Pour the ${jug} jug into the ${getOtherJug(jug)} jug.`,
  };
  return textsByAction[action];
}

export function buildTwoPlansStep(capacities: Volumes): Step {
  const jugs = buildJugs(capacities, EMPTY_VOLUMES);
  return {
    text: 'Pouring both ways wastes moves. That leaves only two plans: always fill the small jug, or always fill the big jug.',
    frames: [[...jugs, buildTap('small')]],
    shapes: [...jugs, { ...buildTap('big'), syncWord: 'or' }],
  };
}

/** Plays as many moves of slowMoves as bestMoves has, then bestMoves, and counts them. */
export function buildPlanSteps(
  capacities: Volumes,
  {
    bestMoves,
    slowMoves,
    targetVolume,
  }: { bestMoves: JugMove[]; slowMoves: JugMove[]; targetVolume: number },
): Step[] {
  const moveCount = bestMoves.length;
  const triedMoves = slowMoves.slice(0, moveCount);
  const slowLog = buildMoveLog(capacities, triedMoves, SLOW_LOG_Y);
  const bestLog = buildMoveLog(capacities, bestMoves, BEST_LOG_Y);
  const verdictX = getLogX(moveCount, moveCount);
  const rejectedLog = [
    ...slowLog,
    buildVerdict({ id: 'slow-verdict', isCorrect: false, x: verdictX, y: SLOW_LOG_Y }),
  ];
  const target = formatCount(targetVolume, 'litre');

  const slowStep: Step = {
    text: `Try filling the ${getItem(slowMoves, 0).jug} jug. After ${moveCount} moves, you do not have ${target}.`,
    frames: triedMoves.map((move, index) => [
      ...buildMoveFrames(capacities, move).flowFrame,
      ...slowLog.slice(0, index + 1),
    ]),
    shapes: [...buildJugs(capacities, getItem(triedMoves, -1).volumesAfter), ...rejectedLog],
  };
  const bestSteps = chunk(bestMoves, MOVES_PER_STEP).map((moves, stepIndex): Step => {
    const firstIndex = stepIndex * MOVES_PER_STEP;
    return {
      text: [...(stepIndex === 0 ? ['Try the other plan.'] : []), ...moves.map(describeMove)].join(' '),
      frames: moves.flatMap((move, index) => {
        const { readyFrame, flowFrame } = buildMoveFrames(capacities, move);
        const logs = [...rejectedLog, ...bestLog.slice(0, firstIndex + index + 1)];
        return [
          [...readyFrame, ...logs.slice(0, -1)],
          [...flowFrame, ...logs],
        ];
      }),
      shapes: [
        ...buildJugs(capacities, getItem(moves, -1).volumesAfter),
        ...rejectedLog,
        ...bestLog.slice(0, firstIndex + moves.length),
      ],
    };
  });
  const badges = bestLog.map(({ x, y }, index) =>
    buildBadge({ id: `move-${index}`, text: index + 1, tone: 'green', x, y: y + 28 }),
  );
  const countStep: Step = {
    text: `Now you have ${target}. The quicker plan takes ${markGreen(moveCount)} moves.`,
    shapes: [
      ...getItem(bestSteps, -1).shapes,
      buildVerdict({ id: 'best-verdict', isCorrect: true, x: verdictX, y: BEST_LOG_Y }),
      ...sequenceShapes(badges, { syncWord: 'quicker' }),
    ],
  };
  return [slowStep, ...bestSteps, countStep];
}
