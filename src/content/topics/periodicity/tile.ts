import { buildArrow } from '../../../diagrams/arrow';
import { buildBeadBlocks, repeatBeads } from '../../../diagrams/bead-string';
import { centerShapes, getShape, type Shape } from '../../../scene';
import { buildBead, createBlock } from './beads';

const ARROW_Y = -24;

const blocks = buildBeadBlocks({
  beads: repeatBeads(createBlock([0, 2], 0).map(buildBead), 4),
  blockSize: 2,
});
const from = { x: getShape(blocks, 'block-0').x, y: ARROW_Y };
const to = { x: getShape(blocks, 'block-1').x, y: ARROW_Y };

export const tile: Shape[] = centerShapes([...blocks, ...buildArrow({ id: 'repeat', from, to, bend: 14 })]);
