import type { Template } from '../../../domain/template';
import { chimingTime } from './chiming-time';
import { climbingTime } from './climbing-time';
import { cutsForLength } from './cuts-for-length';
import { piecesOfFoldedRope } from './pieces-of-folded-rope';
import { piecesOfWindingString } from './pieces-of-winding-string';
import { sawingTime } from './sawing-time';
import { slowerClimber } from './slower-climber';
import { stepsBetweenFloors } from './steps-between-floors';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  cutsForLength,
  piecesOfWindingString,
  sawingTime,
  stepsBetweenFloors,
  climbingTime,
  chimingTime,
  slowerClimber,
  piecesOfFoldedRope,
];
