import { range } from 'es-toolkit';

import { buildBeadBlocks, repeatBeads } from '../../../diagrams/bead-string';
import { buildOutline } from '../../../diagrams/marks';
import {
  createCircle,
  fitShapes,
  getBounds,
  getShape,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';

const ENLARGED_SIZE = { width: 312, height: 130 };

/** The first `count` items of an endless repetition of `block`. */
export interface Cycle {
  block: Shape[];
  count: number;
  blockCount: number;
  /** The number of items in full blocks. */
  fullCount: number;
  remainder: number;
}

export function createCycle(block: Shape[], count: number): Cycle {
  const remainder = count % block.length;
  return {
    block,
    count,
    blockCount: Math.floor(count / block.length),
    fullCount: count - remainder,
    remainder,
  };
}

interface CycleView {
  /** Shown below every full block, instead of the running item count. */
  blockLabel?: string;
  /** Draws the items after the last full block as empty slots. */
  hidesRemainder?: boolean;
}

export function buildCycle({ block, count, blockCount, fullCount }: Cycle, view: CycleView = {}): Shape[] {
  const beads = repeatBeads(block, count).map((bead, index) => {
    const sequenceIndex = Math.floor(index / block.length);
    if (index < fullCount || !view.hidesRemainder) return { ...bead, sequenceIndex };
    return createCircle({
      id: bead.id,
      radius: 9.5,
      fill: WHITE,
      stroke: TONES.pink.main,
      strokeWidth: 2,
      sequenceIndex,
    });
  });
  const labels = range(1, blockCount + 1).map((blockNumber) => view.blockLabel ?? blockNumber * block.length);
  return buildBeadBlocks({ beads, blockSize: block.length, labels });
}

/** The first blockCount blocks, enlarged to the width of the scene. */
export function buildEnlargedBlocks(block: Shape[], blockCount: number, view: CycleView = {}): Shape[] {
  const shapes = buildCycle(createCycle(block, blockCount * block.length), view);
  const enlargedShapes = fitShapes(shapes, ENLARGED_SIZE);
  return translateShapes(enlargedShapes, { y: getBounds(shapes).top - getBounds(enlargedShapes).top });
}

/** The cycle with an outline around its last item. */
export function buildSolvedCycle(cycle: Cycle): Shape[] {
  const shapes = buildCycle(cycle);
  const around = [getShape(shapes, `bead-${cycle.count - 1}`)];
  return [...shapes, buildOutline({ id: 'answer', around, tone: 'green', padding: 3 })];
}
