import { arrangeRow } from '../../../diagrams/token-row';
import type { Shape } from '../../../scene';
import { buildDressedPig } from './clothes';

export const tile: Shape[] = arrangeRow(
  [0, 1, 2].map((index) =>
    buildDressedPig({ hatIndex: index, scarfIndex: index }, { id: `pig-${index}`, size: 50 }),
  ),
);
