import { getItem } from '../../../domain/lists';
import type { Shape } from '../../../scene';
import { buildRow, ROW_PATTERNS } from './shape-row';

const HOUSE_PATTERN_INDEX = 2;

export const tile: Shape[] = buildRow({ pattern: getItem(ROW_PATTERNS, HOUSE_PATTERN_INDEX), shapeCount: 3 });
