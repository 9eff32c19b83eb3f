import { LESSON_FRAME } from '../scene/lesson-frame';
import type { Bounds } from '../scene/shape';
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
import { buildCroppedSvg, buildSvg, defineVerticalGradient, drawPath } from './svg';

/** Both SVGs have the size of LESSON_FRAME. */
interface BackdropArt extends BackdropColors {
  scenerySvg: string;
  foregroundSvg: string;
}

const FLAT_SKY_BOTTOM = 12;
const HORIZON_Y = 215;
const FLAT_GROUND_TOP = 300;
/** The scenery above its flat ground. */
export const LANDSCAPE_BOUNDS: Bounds = {
  left: 0,
  top: 0,
  right: LESSON_FRAME.width,
  bottom: FLAT_GROUND_TOP,
};
/** The strip of the scenery that holds its landmarks. */
export const BANNER_BOUNDS: Bounds = { ...LANDSCAPE_BOUNDS, top: 149, bottom: 249 };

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

/** Draws nothing, unlike buildBackdrop. */
export function getBackdropColors(id: BackdropId): BackdropColors {
  const { skyColor, groundColor, accentColor, isDark } = DEFINITIONS[id];
  return { skyColor, groundColor, accentColor, isDark };
}

export function buildBackdrop(id: BackdropId): BackdropArt {
  return {
    ...getBackdropColors(id),
    scenerySvg: buildSvg(LESSON_FRAME, drawBackground(id)),
    foregroundSvg: buildSvg(LESSON_FRAME, DEFINITIONS[id].drawForeground()),
  };
}

export function buildScenerySvg(id: BackdropId, bounds: Bounds): string {
  return buildCroppedSvg(bounds, drawBackground(id));
}
