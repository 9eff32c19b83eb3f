import { buildFigureTile, type TileFigure } from '../../../diagrams/figure-tile';
import { flipShape, rotateShape, type MirrorOrientation } from '../../../diagrams/rigid-motion';
import { getItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import type { Shape } from '../../../scene';

/** A clockwise quarter turn, or a flip over a line with this orientation. */
export type Move = 'turn' | MirrorOrientation;

/** For each corner in reading order, the corner whose figure arrives there. */
const SOURCE_CORNERS: Record<Move, number[]> = {
  turn: [2, 0, 3, 1],
  vertical: [1, 0, 3, 2],
  horizontal: [2, 3, 0, 1],
};

export function moveFigures(figures: TileFigure[], moves: readonly Move[]): TileFigure[] {
  return moves.reduce(
    (current, move) => SOURCE_CORNERS[move].map((index) => getItem(current, index)),
    figures,
  );
}

export function moveTile(tile: Shape, moves: readonly Move[]): Shape {
  return moves.reduce(
    (current, move) => (move === 'turn' ? rotateShape(current, 1) : flipShape(current, move)),
    tile,
  );
}

export function describeTile(figures: TileFigure[], moves: readonly Move[] = []): string {
  const corners = moveFigures(figures, moves);
  return `Top: ${corners.slice(0, 2).join(', ')}. Bottom: ${corners.slice(2).join(', ')}.`;
}

/** The id of the choice is describeTile(figures, moves). */
export function buildTileChoice(figures: TileFigure[], moves: readonly Move[]): Choice {
  const description = describeTile(figures, moves);
  return {
    id: description,
    label: description,
    shapes: [moveTile(buildFigureTile({ id: 'tile', figures, size: 66 }), moves)],
  };
}
