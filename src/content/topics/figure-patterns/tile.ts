import { arrangeRow } from '../../../diagrams/token-row';
import type { Shape } from '../../../scene';
import { buildFlag, firstFlags } from './lesson-flags';
import { buildUnknownPanel } from './panel';

export const tile: Shape[] = arrangeRow(
  [...firstFlags.slice(0, 3).map(buildFlag), buildUnknownPanel({ id: 'gap' }, 48)],
  5,
);
