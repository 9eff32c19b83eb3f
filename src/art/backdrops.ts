import { memoize } from 'es-toolkit';

import { LESSON_FRAME } from '../scene/lesson-frame';
import type { BackdropId } from './backdrop-ids';
import { traceRect } from './path-data';
import type { BackdropColors, BackdropDefinition } from './scenery/backdrop-definition';
import { BEACH } from './scenery/beach';
import { FOREST } from './scenery/forest';
import { MEADOW } from './scenery/meadow';
import { MOUNTAIN } from './scenery/mountain';
import { ORCHARD } from './scenery/orchard';
import { SPACE } from './scenery/space';
import { TOWN } from './scenery/town';
import { WORKSHOP } from './scenery/workshop';
import { buildSvg, defineVerticalGradient, drawPath } from './svg';

/** Both SVGs have the size of LESSON_FRAME. */
export interface BackdropArt extends BackdropColors {
  scenerySvg: string;
  foregroundSvg: string;
}

const FLAT_SKY_BOTTOM = 12;
const HORIZON_Y = 215;
const FLAT_GROUND_TOP = 300;

const DEFINITIONS: Record<BackdropId, BackdropDefinition> = {
  meadow: MEADOW,
  beach: BEACH,
  orchard: ORCHARD,
  town: TOWN,
  workshop: WORKSHOP,
  forest: FOREST,
  mountain: MOUNTAIN,
  space: SPACE,
};

function buildBackdrop(id: BackdropId): BackdropArt {
  const { horizonColor, drawScenery, drawForeground, ...colors } = DEFINITIONS[id];
  const { width, height } = LESSON_FRAME;
  const gradientId = `${id}-sky`;
  const scenerySvg = buildSvg(LESSON_FRAME, [
    defineVerticalGradient({
      id: gradientId,
      topY: FLAT_SKY_BOTTOM,
      topColor: colors.skyColor,
      bottomY: HORIZON_Y,
      bottomColor: horizonColor,
    }),
    drawPath(`url(#${gradientId})`, traceRect(0, 0, width, FLAT_GROUND_TOP)),
    ...drawScenery(),
    drawPath(colors.groundColor, traceRect(0, FLAT_GROUND_TOP, width, height - FLAT_GROUND_TOP)),
  ]);
  return { ...colors, scenerySvg, foregroundSvg: buildSvg(LESSON_FRAME, drawForeground()) };
}

/** Builds the backdrop on the first call with id and caches it. */
export const getBackdrop: (id: BackdropId) => BackdropArt = memoize(buildBackdrop);
