import { range } from 'es-toolkit';

import { buildLineFigure } from '../../../diagrams/line-figure';
import { cutPolygon, listTriangles } from '../../../diagrams/polygon-regions';
import { interpolatePoint } from '../../../scene';
import { formatCount } from '../../text';
import { createRegionTally } from './region-tally';
import type { Tally } from './tally';

const LEFT_CORNER = { x: -70, y: 140 };
const RIGHT_CORNER = { x: 70, y: 140 };
/** Crossbars divide this lower fraction of the sail, so that the top pieces stay large. */
const CROSSBAR_SPAN = 0.8;

interface Sail {
  stripeCount: number;
  crossbarCount?: number;
  apexX?: number;
  /** Offset of each crossbar end, as a fraction of the side's length. */
  tilt?: number;
}

/** A triangle divided by lines from its apex and by crossbars, tallied by width in stripes. */
export function createSailTally({ stripeCount, crossbarCount = 0, apexX = 0, tilt = 0 }: Sail): Tally {
  const apex = { x: apexX, y: 0 };
  const outline = [apex, RIGHT_CORNER, LEFT_CORNER];
  const rays = range(1, stripeCount).map((index) => ({
    from: apex,
    to: interpolatePoint(LEFT_CORNER, RIGHT_CORNER, index / stripeCount),
  }));
  const crossbars = range(1, crossbarCount + 1).map((index) => {
    const fraction = (CROSSBAR_SPAN * index) / (crossbarCount + 1);
    return {
      from: interpolatePoint(LEFT_CORNER, apex, fraction + tilt),
      to: interpolatePoint(RIGHT_CORNER, apex, fraction - tilt),
    };
  });
  const cuts = [...rays, ...crossbars];
  return createRegionTally({
    noun: 'triangles',
    figure: [buildLineFigure({ id: 'figure', pieces: cutPolygon(outline, cuts) })],
    regions: listTriangles(outline, cuts),
    getSize: (region) => region.pieces.filter((piece) => piece.includes(apex)).length,
    describeSize: (size) =>
      `that are ${formatCount(size, 'stripe')} wide${crossbarCount > 0 ? ', short or tall' : ''}`,
  });
}
