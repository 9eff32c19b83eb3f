import { range } from 'es-toolkit';

import { buildCounterArray } from '../../../diagrams/counter-array';
import { buildBadge } from '../../../diagrams/marks';
import { createGroup, createRect, createSprite, sequenceShapes, TONES, WHITE } from '../../../scene';
import type { Shape } from '../../../scene';

export interface Garden {
  rowCount: number;
  columnCount: number;
  hiddenRowCount: number;
  hiddenColumnCount: number;
}
interface GardenParts {
  berries: Shape;
  blanket: Shape;
  hiddenBerries: Shape;
  rowBadges: Shape[];
  columnBadges: Shape[];
}

const PITCH = 27;

function buildBlanket(width: number, height: number): Shape {
  const children = [
    createRect({ id: 'cloth', width, height, radius: 7, fill: TONES.purple.bright }),
    createRect({
      id: 'hem',
      width: width - 10,
      height: height - 10,
      radius: 4,
      stroke: WHITE,
      strokeWidth: 2,
      isDashed: true,
    }),
    createSprite({ id: 'motif', name: 'star', size: 28 }),
  ];
  return createGroup({ id: 'blanket', children });
}

export function buildGarden({
  rowCount,
  columnCount,
  hiddenRowCount,
  hiddenColumnCount,
}: Garden): GardenParts {
  const width = hiddenColumnCount * PITCH;
  const height = hiddenRowCount * PITCH;
  const left = (columnCount * PITCH) / 2 - width;
  const top = (rowCount * PITCH) / 2 - height;
  const center = { x: left + width / 2, y: top + height / 2 };
  const style = { pitch: PITCH, sprite: 'strawberry' } as const;
  const rowBadges = range(hiddenRowCount).map((index) =>
    buildBadge({ id: `row-${index}`, text: index + 1, x: left - PITCH / 2, y: top + (index + 0.5) * PITCH }),
  );
  const columnBadges = range(hiddenColumnCount).map((index) =>
    buildBadge({
      id: `column-${index}`,
      text: index + 1,
      tone: 'pink',
      x: left + (index + 0.5) * PITCH,
      y: top - PITCH / 2,
    }),
  );
  return {
    berries: buildCounterArray({ id: 'berries', rowCount, columnCount, tone: 'green', ...style }),
    blanket: { ...buildBlanket(width, height), ...center },
    hiddenBerries: buildCounterArray({
      id: 'hidden',
      rowCount: hiddenRowCount,
      columnCount: hiddenColumnCount,
      tone: 'yellow',
      entrance: 'fade',
      ...style,
      ...center,
    }),
    rowBadges: sequenceShapes(rowBadges),
    columnBadges: sequenceShapes(columnBadges),
  };
}
