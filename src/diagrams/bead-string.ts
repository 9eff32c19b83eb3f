import { chunk, range } from 'es-toolkit';

import { getCyclicItem, getItem } from '../domain/lists';
import {
  createLabel,
  createPath,
  createPolyline,
  createRect,
  interpolatePoint,
  scaleShapes,
  SCENE_WIDTH,
  TONES,
} from '../scene';
import type { Shape } from '../scene';
import { getCenteredOffset } from './spacing';

/** Beads are passed in at this size, and scaled to fill the scene. */
export const BEAD_SIZE = 21;

const BEAD_PITCH = 24;
const BLOCK_GAP = 7;
const ROW_PITCH = 54;
const BOX_HEIGHT = 31;
const LABEL_OFFSET = 26;
const MAX_SCALE = 1.15;
const NECKLACE_HALF_WIDTH = 148;
const NECKLACE_SAG = 34;
const STRING_STYLE = { stroke: TONES.grey.main, strokeWidth: 1.5, entrance: 'fade' } as const;

/** Repeats the shapes of a block until there are `count`, with the ids `${id}-0`, `${id}-1` and so on. */
export function repeatBeads(block: readonly Shape[], count: number, id = 'bead'): Shape[] {
  return range(count).map((index) => ({ ...getCyclicItem(block, index), id: `${id}-${index}` }));
}

/** Beads on a hanging string that has a knot at its start and an ellipsis at its end. */
export function buildNecklace(beads: readonly Shape[]): Shape[] {
  const pitch = (2 * NECKLACE_HALF_WIDTH) / (beads.length + 0.6);
  const scale = pitch / BEAD_PITCH;
  const data = `M${-NECKLACE_HALF_WIDTH} 0Q0 ${2 * NECKLACE_SAG} ${NECKLACE_HALF_WIDTH} 0`;
  return [
    createPath({ id: 'necklace', data, ...STRING_STYLE }),
    createRect({
      id: 'knot',
      x: -NECKLACE_HALF_WIDTH,
      width: 8,
      height: 8,
      radius: 4,
      fill: TONES.grey.main,
    }),
    createLabel({ id: 'ellipsis', text: '…', x: NECKLACE_HALF_WIDTH, y: -14, fontSize: 24 }),
    ...beads.map((bead, index) => {
      const x = getCenteredOffset(index, beads.length, pitch);
      return {
        ...bead,
        x,
        y: NECKLACE_SAG * (1 - (x / NECKLACE_HALF_WIDTH) ** 2),
        scaleX: scale,
        scaleY: scale,
      };
    }),
  ];
}

interface BeadBlocksProps {
  beads: readonly Shape[];
  blockSize: number;
  /** Text below each full block, by index. */
  labels?: readonly (string | number)[];
}

function buildBox(block: readonly Shape[], blockIndex: number, label?: string | number): Shape[] {
  const { x, y } = interpolatePoint(getItem(block, 0), getItem(block, -1), 0.5);
  const { main, bright, tint } = TONES.purple;
  const props = { id: `block-${blockIndex}`, x, y, sequenceIndex: blockIndex };
  const size = { width: block.length * BEAD_PITCH + 3, height: BOX_HEIGHT, radius: 9 };
  const box = createRect({ ...props, ...size, fill: tint, stroke: bright, strokeWidth: 1.5 });
  if (label === undefined) return [box];
  return [
    box,
    createLabel({
      ...props,
      id: `${box.id}-label`,
      text: label,
      y: y + LABEL_OFFSET,
      fontSize: 16,
      color: main,
    }),
  ];
}

/** Rows of beads with a box around each full block. A row holds whole blocks only. */
export function buildBeadBlocks({ beads, blockSize, labels = [] }: BeadBlocksProps): Shape[] {
  const blockPitch = blockSize * BEAD_PITCH + BLOCK_GAP;
  const blocksPerRow = Math.floor(SCENE_WIDTH / blockPitch);
  const rowWidth = blocksPerRow * blockPitch;
  const firstX = (BEAD_PITCH + BLOCK_GAP - rowWidth) / 2;
  const rows = chunk(beads, blocksPerRow * blockSize).map((row, rowIndex) =>
    row.map((bead, index) => ({
      ...bead,
      x: firstX + index * BEAD_PITCH + Math.floor(index / blockSize) * BLOCK_GAP,
      y: rowIndex * ROW_PITCH,
    })),
  );
  const strings = rows.map((row, index) => {
    const { x, y } = getItem(row, -1);
    const points = [
      { x: -rowWidth / 2, y },
      { x: x + (BEAD_PITCH + BLOCK_GAP) / 2, y },
    ];
    return createPolyline({ id: `string-${index}`, points, ...STRING_STYLE });
  });
  const boxes = chunk(rows.flat(), blockSize)
    .filter((block) => block.length === blockSize)
    .flatMap((block, index) => buildBox(block, index, labels[index]));
  return scaleShapes(
    [...strings, ...boxes, ...rows.flat()],
    Math.min(MAX_SCALE, (SCENE_WIDTH - 4) / rowWidth),
  );
}
