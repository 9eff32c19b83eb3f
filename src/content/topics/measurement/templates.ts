import type { Template } from '../../../domain/template';
import { gluedStrips } from './glued-strips';
import { longestTrail } from './longest-trail';
import { mixedUnits } from './mixed-units';
import { readTheScale } from './read-the-scale';
import { rulerOffset } from './ruler-offset';
import { sharedRoad } from './shared-road';
import { staircasePerimeter } from './staircase-perimeter';
import { tilePerimeter } from './tile-perimeter';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  readTheScale,
  rulerOffset,
  mixedUnits,
  longestTrail,
  gluedStrips,
  sharedRoad,
  tilePerimeter,
  staircasePerimeter,
];
