import { buildPill } from '../../../diagrams/card';
import {
  createGroup,
  createLabel,
  createRect,
  fitShapes,
  stackHorizontally,
  stackVertically,
  TONES,
} from '../../../scene';
import type { Shape } from '../../../scene';

interface LegendEntry {
  shapes: readonly Shape[];
  caption: string;
}

/** A question's picture: a captioned sample of each kind of item, and a pill for each known total. */
export function buildLegend(entries: readonly LegendEntry[], totals: readonly string[]): Shape[] {
  const panels = entries.map(({ shapes, caption }, index) => [
    createRect({ id: `panel-${index}`, y: 11, width: 140, height: 112, radius: 16, fill: TONES.blue.tint }),
    createGroup({ id: `sample-${index}`, children: fitShapes(shapes, { width: 110, height: 76 }) }),
    createLabel({ id: `caption-${index}`, text: caption, y: 52, fontSize: 17 }),
  ]);
  const pills = totals.map((text, index) => [buildPill({ id: `total-${index}`, text })]);
  return stackVertically([stackHorizontally(panels), stackHorizontally(pills, 8)], 8);
}
