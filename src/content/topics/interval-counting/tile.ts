import { listCuttingFrames } from '../../../diagrams/cut-bar';
import { getItem } from '../../../domain/lists';
import type { Shape } from '../../../scene';

export const tile: Shape[] = getItem(listCuttingFrames({ material: 'log', pieceCount: 4 }), -1);
