import type { Template } from '../../../domain/template';
import { fillTheHole } from './fill-the-hole';
import { hiddenShape } from './hidden-shape';
import { identicalParts } from './identical-parts';
import { joinTwoPieces } from './join-two-pieces';
import { missingTiles } from './missing-tiles';
import { shadedFraction } from './shaded-fraction';
import { sparePiece } from './spare-piece';
import { wholeAndHalfSquares } from './whole-and-half-squares';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  fillTheHole,
  missingTiles,
  shadedFraction,
  wholeAndHalfSquares,
  hiddenShape,
  joinTwoPieces,
  identicalParts,
  sparePiece,
];
