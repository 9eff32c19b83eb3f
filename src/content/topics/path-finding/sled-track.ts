import { range } from 'es-toolkit';

import { buildPill } from '../../../diagrams/card';
import { buildBadge } from '../../../diagrams/marks';
import { buildRouteTrace, getTurnDeg } from '../../../diagrams/route-trace';
import { getItem } from '../../../domain/lists';
import {
  createPolyline,
  createSprite,
  getShape,
  markBlue,
  markPink,
  markTone,
  TONES,
  WHITE,
} from '../../../scene';
import type { Point, Shape, Step } from '../../../scene';
import { buildSled, SIDE_TONES, type Side } from './sled';

export const TRACK_COLOR = '#B9DDFB';

function getTurnSide(track: readonly Point[], pointIndex: number): Side {
  return getTurnDeg(track, pointIndex) > 0 ? 'right' : 'left';
}

/** Lists the indices of the points at which the track turns to `side`. */
export function listTurnIndices(track: readonly Point[], side: Side): number[] {
  return range(1, track.length - 1).filter((pointIndex) => getTurnSide(track, pointIndex) === side);
}

/** The sled on track[sledIndex], with an L or an R on each corner before it. */
export function buildSledTrack(track: readonly Point[], sledIndex: number): Shape[] {
  const finish = getItem(track, -1);
  const badges = range(1, sledIndex).map((pointIndex) => {
    const side = getTurnSide(track, pointIndex);
    const text = side === 'right' ? 'R' : 'L';
    return buildBadge({
      id: `turn-${pointIndex}`,
      text,
      tone: SIDE_TONES[side],
      ...getItem(track, pointIndex),
    });
  });
  const trace = {
    id: 'sled-line',
    points: track,
    marker: buildSled({ id: 'sled' }),
    isMarkerRotated: true,
    color: WHITE,
    strokeWidth: 4,
    background: [
      createPolyline({
        id: 'track-border',
        points: track,
        stroke: TONES.blue.bright,
        strokeWidth: 17,
        entrance: 'fade',
      }),
      createPolyline({ id: 'track', points: track, stroke: TRACK_COLOR, strokeWidth: 13, entrance: 'fade' }),
    ],
    foreground: [
      ...badges,
      createSprite({ id: 'flag', name: 'triangular-flag', size: 30, x: finish.x + 8, y: finish.y - 10 }),
    ],
  };
  return buildRouteTrace(trace, sledIndex);
}

/** Moves the sled from track[fromIndex] to track[toIndex], one edge per frame. */
export function animateSled(track: readonly Point[], fromIndex: number, toIndex: number): Omit<Step, 'text'> {
  return {
    frames: range(fromIndex + 1, toIndex).map((pointIndex) => buildSledTrack(track, pointIndex)),
    shapes: buildSledTrack(track, toIndex),
  };
}

/** A large sled heading up, with a label beside each mitten. */
export function buildMittenStep(): Step {
  return {
    text: `We see Panda’s back. The ${markPink('right')} mitten is pink. The ${markBlue('left')} one is blue.`,
    shapes: [
      buildSled({ id: 'sled', scale: 3 }),
      buildPill({
        id: 'right',
        text: 'right',
        tone: SIDE_TONES.right,
        fontSize: 22,
        x: 120,
        y: -24,
        syncWord: 'right',
      }),
      buildPill({
        id: 'left',
        text: 'left',
        tone: SIDE_TONES.left,
        fontSize: 22,
        x: -120,
        y: -24,
        syncWord: 'left',
      }),
    ],
  };
}

/** The sled on track[pointIndex], with the next edge highlighted in the tone of its side. */
export function buildTurnStep(track: readonly Point[], pointIndex: number): Step {
  const side = getTurnSide(track, pointIndex);
  const tone = SIDE_TONES[side];
  const shapes = buildSledTrack(track, pointIndex);
  const nextEdge = createPolyline({
    id: `next-edge-${pointIndex}`,
    points: track.slice(pointIndex, pointIndex + 2),
    stroke: TONES[tone].bright,
    strokeWidth: 13,
    entrance: 'draw',
    syncWord: 'bends',
  });
  return {
    text: `Here the track bends to the ${tone} mitten: a ${markTone(tone, side)} turn.`,
    shapes: [...shapes.slice(0, -1), nextEdge, getShape(shapes, 'sled')],
  };
}
