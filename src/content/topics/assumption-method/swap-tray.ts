import { range } from 'es-toolkit';

import { getCenteredOffset } from '../../../diagrams/spacing';
import { arrangeArray } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  centerShapes,
  createGroup,
  createLabel,
  createRect,
  DIMMED_OPACITY,
  TONES,
  WHITE,
} from '../../../scene';
import type { Shape } from '../../../scene';

const TRAY_STYLE = { width: 316, height: 42, radius: 12, fill: TONES.pink.tint };
const CELL_ROW = { x: 46, width: 216 };
const CELL_STYLE = { height: 34, radius: 7, fill: WHITE };
const MAX_CELL_PITCH = 52;
const CELL_GAP = 3;
const PART_PITCH = 9.4;
const MAX_PART_ROW_COUNT = 3;

interface Tray {
  /** The tray, its cells and a faint copy of every part. */
  background: Shape[];
  /** The parts at their positions in the cells, in order. */
  parts: Shape[];
}

function arrangeInCell(parts: readonly Shape[], cell: Shape): Shape[] {
  const columnCount = Math.max(2, Math.ceil(parts.length / MAX_PART_ROW_COUNT));
  const unscaledParts = parts.map((part) => ({ ...part, scaleX: 1, scaleY: 1 }));
  return centerShapes(arrangeArray(unscaledParts, { columnCount, pitch: PART_PITCH }), cell);
}

/** A labelled tray centred on (0, y), with one cell for the parts of each swap. */
export function buildTray(label: string, partsBySwap: readonly Shape[][], y: number): Tray {
  const pitch = Math.min(MAX_CELL_PITCH, CELL_ROW.width / partsBySwap.length);
  const cells = range(partsBySwap.length).map((index) => {
    const x = CELL_ROW.x + getCenteredOffset(index, partsBySwap.length, pitch);
    return createRect({ id: `cell-${index}`, x, y, width: pitch - CELL_GAP, ...CELL_STYLE });
  });
  const parts = cells.flatMap((cell, index) => arrangeInCell(getItem(partsBySwap, index), cell));
  const background = [
    createRect({ id: 'tray', y, ...TRAY_STYLE, entrance: 'fade' }),
    createLabel({ id: 'tray-label', text: label, x: -110, y, fontSize: 15, color: TONES.pink.main }),
    createGroup({ id: 'tray-cells', children: cells, entrance: 'fade' }),
    createGroup({ id: 'tray-slots', children: parts, opacity: DIMMED_OPACITY, entrance: 'fade' }),
  ];
  return { background, parts };
}
