import { range } from 'es-toolkit';

import type { Dealing } from '../../../diagrams/counter-rings';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createGroup,
  createLabel,
  createPath,
  createRect,
  createSprite,
  TONES,
  type Shape,
} from '../../../scene';

const BAG_DATA = 'M-9 -26L-16 -40H16L9 -26Q28 -14 28 18Q28 36 12 36H-12Q-28 36 -28 18Q-28 -14 -9 -26Z';

/** One closed bag per ring, labelled with ringCapacity. */
export function buildBags({ ringCount, ringCapacity, sprite }: Dealing): Shape[] {
  const { main, tint } = TONES.blue;
  const children = [
    createPath({ id: 'cloth', data: BAG_DATA, fill: tint, stroke: main, strokeWidth: 2 }),
    createRect({ id: 'tie', y: -26, width: 25, height: 6, radius: 3, fill: TONES.yellow.bright }),
    createSprite({ id: 'logo', name: sprite, y: -5, size: 24 }),
    createLabel({ id: 'size', text: ringCapacity, y: 21, fontSize: 22, color: main }),
  ];
  return arrangeRow(
    range(ringCount).map((index) => createGroup({ id: `bag-${index}`, children })),
    6,
  );
}
