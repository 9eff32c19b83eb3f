import type { Shape } from '../../../scene';
import { SIGNS } from './expression';
import { buildRowWithTray } from './sign-tray';

export const tile: Shape[] = buildRowWithTray(
  { numbers: [6, 2, 12], signs: ['?', '='] },
  { signs: SIGNS, solutionSigns: ['×'] },
);
