import type { Template } from '../../../domain/template';
import { fewestStrokes } from './fewest-strokes';
import { finishingPoint } from './finishing-point';
import { lineToRemove } from './line-to-remove';
import { linesAtPoint } from './lines-at-point';
import { oddPointCount } from './odd-point-count';
import { oneStrokePicture } from './one-stroke-picture';
import { roundTripPark } from './round-trip-park';
import { startingRoom } from './starting-room';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  linesAtPoint,
  oddPointCount,
  oneStrokePicture,
  finishingPoint,
  roundTripPark,
  lineToRemove,
  startingRoom,
  fewestStrokes,
];
