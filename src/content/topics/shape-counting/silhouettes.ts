import { getItem } from '../../../domain/lists';
import type { Point } from '../../../scene';

const UNIT_LENGTH = 32;

/** Each pair of digits is the column and row of a corner, in clockwise order. */
const CORNER_PATTERNS = {
  tent: '40 72 84 04 12',
  kite: '20 82 24 02',
  gem: '20 60 82 64 24 02',
  flag: '10 80 62 84 14',
  arrow: '01 51 50 82 54 53 03',
  hut: '40 82 62 64 24 22 02',
  crown: '00 22 40 62 80 74 14',
  fish: '00 21 50 82 54 23 04',
  boat: '03 33 30 62 42 43 83 74 14',
  castle: '00 20 22 32 40 52 62 60 80 84 04',
  bow: '00 31 51 80 84 53 33 04',
  bottle: '00 40 51 81 83 53 44 04',
  rocket: '00 20 31 61 82 63 33 24 04 12',
};

export const SILHOUETTE_NAMES = Object.keys(CORNER_PATTERNS);

export function listSilhouetteCorners(silhouetteIndex: number): Point[] {
  return getItem(Object.values(CORNER_PATTERNS), silhouetteIndex)
    .split(' ')
    .map(([column, row]) => ({ x: (Number(column) - 4) * UNIT_LENGTH, y: Number(row) * UNIT_LENGTH }));
}
