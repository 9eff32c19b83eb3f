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
import { buildSvg, defineVerticalGradient, drawGroup, drawPath } from './svg';

/** Both SVGs have the size of LESSON_FRAME. */
export interface BackdropArt extends BackdropColors {
  scenerySvg: string;
  foregroundSvg: string;
}

const FLAT_SKY_BOTTOM = 12;
const HORIZON_Y = 215;
const FLAT_GROUND_TOP = 300;
/** The strip of the scenery that holds its landmarks. */
const BANNER = { top: 149, width: LESSON_FRAME.width, height: 100 };
export const BANNER_ASPECT_RATIO = BANNER.width / BANNER.height;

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

function drawBackground(id: BackdropId): string[] {
  const { skyColor, horizonColor, groundColor, drawScenery } = DEFINITIONS[id];
  const { width, height } = LESSON_FRAME;
  const gradientId = `${id}-sky`;
  return [
    defineVerticalGradient({
      id: gradientId,
      topY: FLAT_SKY_BOTTOM,
      topColor: skyColor,
      bottomY: HORIZON_Y,
      bottomColor: horizonColor,
    }),
    drawPath(`url(#${gradientId})`, traceRect(0, 0, width, FLAT_GROUND_TOP)),
    ...drawScenery(),
    drawPath(groundColor, traceRect(0, FLAT_GROUND_TOP, width, height - FLAT_GROUND_TOP)),
  ];
}

/** Draws nothing, unlike getBackdrop. */
export function getBackdropColors(id: BackdropId): BackdropColors {
  const { skyColor, groundColor, accentColor, isDark } = DEFINITIONS[id];
  return { skyColor, groundColor, accentColor, isDark };
}

function buildBackdrop(id: BackdropId): BackdropArt {
  return {
    ...getBackdropColors(id),
    scenerySvg: buildSvg(LESSON_FRAME, drawBackground(id)),
    foregroundSvg: buildSvg(LESSON_FRAME, DEFINITIONS[id].drawForeground()),
  };
}

export function buildBannerSvg(id: BackdropId): string {
  return buildSvg(BANNER, [drawGroup({ x: 0, y: -BANNER.top }, drawBackground(id))]);
}

/** Builds the backdrop on the first call with id and caches it. */
export const getBackdrop: (id: BackdropId) => BackdropArt = memoize(buildBackdrop);
