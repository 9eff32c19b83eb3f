import { buildLogicTable } from '../../../diagrams/logic-table';
import { createSprite, stackHorizontally, type Shape } from '../../../scene';
import { buildHeads, buildSnacks } from './cast';

const table = buildLogicTable(
  {
    rowHeadings: buildHeads(['Cat', 'Pig'], 34),
    columnHeadings: buildSnacks(['carrot', 'cookie'], 30),
    cellSize: 36,
  },
  [
    { row: 0, column: 0, isTick: false },
    { row: 0, column: 1, isTick: true },
    { row: 1, column: 0, isTick: true },
    { row: 1, column: 1, isTick: false },
  ],
);
const magnifier = createSprite({ id: 'magnifier', name: 'magnifying-glass-tilted-left', size: 92 });

export const tile: Shape[] = stackHorizontally([table, [magnifier]], 6);
