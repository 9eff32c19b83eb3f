import type { Template } from '../../../domain/template';
import { anglesInFan } from './angles-in-fan';
import { crossingLines } from './crossing-lines';
import { oneKindOfShape } from './one-kind-of-shape';
import { rectanglesWithStar } from './rectangles-with-star';
import { segmentsOnLine } from './segments-on-line';
import { sidesAndCorners } from './sides-and-corners';
import { squaresInGrid } from './squares-in-grid';
import { trianglesInSail } from './triangles-in-sail';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  oneKindOfShape,
  sidesAndCorners,
  segmentsOnLine,
  anglesInFan,
  trianglesInSail,
  squaresInGrid,
  rectanglesWithStar,
  crossingLines,
];
