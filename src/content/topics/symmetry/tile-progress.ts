import { range } from 'es-toolkit';

import { buildArrow } from '../../../diagrams/arrow';
import { buildFigureTile, type TileFigure } from '../../../diagrams/figure-tile';
import { buildMirrorLine, buildPin, buildTurnArrow } from '../../../diagrams/rigid-motion';
import { applyMotion, centerShapes, createPath, TONES, type Shape } from '../../../scene';
import { moveTile, type Move } from './tile-moves';

export const TILE_SIZE = 116;
const HISTORY_Y = 112;
const QUESTION_TILE_SIZE = 96;
const QUESTION_ARROW_DATA = 'M62 -38A48 48 0 0 1 110 10V18M96 4L110 20L124 4';

export interface Task {
  figures: TileFigure[];
  moves: Move[];
}

export function buildGuide(move: Move): Shape[] {
  if (move === 'turn') return [buildPin({ id: 'pin' }), ...buildTurnArrow('arrow', 94)];
  return [buildMirrorLine({ id: move, orientation: move, length: 146 })];
}

/** The clockwise arrow is beside the tile, so that the tile gets the full height of the picture. */
export function buildQuestionTile(figures: TileFigure[]): Shape[] {
  return centerShapes([
    buildFigureTile({ id: 'tile', figures, size: QUESTION_TILE_SIZE }),
    createPath({ id: 'arrow', data: QUESTION_ARROW_DATA, stroke: TONES.purple.main, strokeWidth: 8 }),
  ]);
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
