import type { Template } from '../../../domain/template';
import { blockedGridRoutes } from './blocked-grid-routes';
import { compassWalk } from './compass-walk';
import { gridRoutes } from './grid-routes';
import { mazeExit } from './maze-exit';
import { quickestTrip } from './quickest-trip';
import { routesViaStop } from './routes-via-stop';
import { turnCount } from './turn-count';
import { wordFromCodes } from './word-from-codes';

/** Ordered from easy to hard. */
export const templates: Template[] = [
  wordFromCodes,
  mazeExit,
  compassWalk,
  turnCount,
  quickestTrip,
  routesViaStop,
  gridRoutes,
  blockedGridRoutes,
];
