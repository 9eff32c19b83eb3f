import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildFigureTile, type TileFigure } from '../../../diagrams/figure-tile';
import { buildMirrorLine, buildPin, buildTurnArrow } from '../../../diagrams/rigid-motion';
import { applyMotion, type Shape } from '../../../scene';
import { moveTile, type Move } from './tile-moves';

export const TILE_SIZE = 116;
const HISTORY_Y = 112;

export interface Task {
  figures: TileFigure[];
  moves: Move[];
}

export function buildGuide(move: Move): Shape[] {
  if (move === 'turn') return [buildPin({ id: 'pin' }), ...buildTurnArrow('arrow', 94)];
  return [buildMirrorLine({ id: move, orientation: move, length: 146 })];
}

/** The large tile after moveCount moves, above a row of its positions so far. */
export function buildProgress({ figures, moves }: Task, moveCount: number): Shape[] {
  const history = range(moveCount + 1).map((count) => {
    const tile = moveTile(
      buildFigureTile({ id: `history-${count}`, figures, size: 52 }),
      moves.slice(0, count),
    );
    const x = (count - 1.5) * 84;
    const arrow =
      count === 0
        ? []
        : buildArrow({
            id: `next-${count}`,
            from: { x: x - 52, y: HISTORY_Y },
            to: { x: x - 33, y: HISTORY_Y },
          });
    return applyMotion([...arrow, { ...tile, x, y: HISTORY_Y }], { sequenceIndex: 3 });
  });
  return [
    ...history.flat(),
    moveTile(buildFigureTile({ id: 'tile', figures, size: TILE_SIZE }), moves.slice(0, moveCount)),
  ];
}
