import { partition, range } from 'es-toolkit';

import { attachVerdict } from '../../../diagrams/choice-review';
import { buildPill } from '../../../diagrams/card';
import { buildHighlight } from '../../../diagrams/marks';
import { arrangeArray } from '../../../diagrams/token-row';
import type { Picture } from '../../../domain/template';
import {
  createGroup,
  createLabel,
  createPolyline,
  scaleShapes,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, Step } from '../../../scene';
import { formatCount } from '../../text';
import { buildUnknownPanel } from './panel';
import { advanceHopper, buildPond, describePond, getStoneCenter, moveHopper, type Hopper } from './pond';

/** The number of pictures that a question shows, which is also the index of the missing picture. */
export const SHOWN_COUNT = 3;

function listPictures(hoppers: readonly Hopper[], count: number): Hopper[][] {
  return range(count).map((index) => hoppers.map((hopper) => advanceHopper(hopper, index)));
}

function buildStrip(hoppers: readonly Hopper[], isSolved = false): Shape[] {
  const ponds = listPictures(hoppers, SHOWN_COUNT + 1).map((picture, index) =>
    index < SHOWN_COUNT || isSolved
      ? createGroup({ id: `pond-${index}`, children: buildPond(picture) })
      : buildUnknownPanel({ id: 'unknown' }),
  );
  return arrangeArray(ponds, { columnCount: ponds.length, pitch: 80 });
}

function enlargePond(shapes: Shape[]): Shape[] {
  return translateShapes(scaleShapes(shapes, 2), { y: 126 });
}

export function buildSequencePicture(hoppers: readonly Hopper[]): Picture {
  const strip = buildStrip(hoppers);
  const numbers = strip.map(({ x }, index) =>
    createLabel({ id: `number-${index}`, text: index + 1, x, y: 50, fontSize: 17 }),
  );
  const descriptions = listPictures(hoppers, SHOWN_COUNT).map(
    (picture, index) => `Picture ${index + 1}: ${describePond(picture)}.`,
  );
  return { shapes: [...strip, ...numbers], description: descriptions.join(' ') };
}

/** On a large pond below the strip, `hopper` hops stone by stone from pictureIndex to the next picture. */
export function animateHops(
  hoppers: readonly Hopper[],
  hopper: Hopper,
  pictureIndex: number,
): Omit<Step, 'text'> {
  const strip = buildStrip(hoppers);
  const highlight = buildHighlight({
    id: 'highlight',
    around: strip.slice(pictureIndex, pictureIndex + 2),
    padding: 4,
  });
  const start = advanceHopper(hopper, pictureIndex);
  const direction = Math.sign(hopper.stride);

  function buildFrame(hopCount: number): Shape[] {
    const pond = buildPond([moveHopper(start, direction * hopCount)]);
    const trail = range(hopCount).map((index) => {
      const points = [index, index + 1].map((offset) =>
        getStoneCenter(start.stoneIndex + direction * offset),
      );
      return createPolyline({
        id: `trail-${index}`,
        points,
        stroke: TONES.blue.main,
        strokeWidth: 2.5,
        entrance: 'draw',
      });
    });
    const counter =
      hopCount === 0
        ? []
        : [buildPill({ id: 'counter', text: formatCount(hopCount, 'hop'), tone: 'blue', x: 119, y: 126 })];
    const [markers, ground] = partition(pond, ({ id }) => id === hopper.name);
    return [highlight, ...strip, ...enlargePond([...ground, ...trail, ...markers]), ...counter];
  }

  const hopCount = Math.abs(hopper.stride);
  return { frames: range(hopCount).map(buildFrame), shapes: buildFrame(hopCount) };
}

export function buildSolvedSequence(hoppers: readonly Hopper[]): Shape[] {
  const lastPond = buildPond(hoppers.map((hopper) => advanceHopper(hopper, SHOWN_COUNT)));
  return [...buildStrip(hoppers, true), ...attachVerdict(enlargePond(lastPond), true)];
}
