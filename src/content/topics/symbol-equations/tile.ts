import type { Shape } from '../../../scene';
import { buildBoard } from './equation-board';

export const tile: Shape[] = buildBoard([{ text: 'circle + circle = 8' }, { text: 'circle + heart = 9' }]);
