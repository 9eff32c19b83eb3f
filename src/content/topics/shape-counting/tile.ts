import { getItem } from '../../../domain/lists';
import { createGroup, stackHorizontally, type Shape } from '../../../scene';
import { createSailTally } from './sail';

const { figure, rows } = createSailTally({ stripeCount: 3 });

export const tile: Shape[] = stackHorizontally(
  rows
    .slice(0, 2)
    .map((row, index) => [
      createGroup({ id: row.tone, children: [...figure, getItem(row.highlightedShapes, index)] }),
    ]),
);
