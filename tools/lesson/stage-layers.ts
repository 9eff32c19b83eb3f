import { clamp } from 'es-toolkit';

import type { BackdropId } from '../../src/art/backdrop-ids';
import { getBackdrop } from '../../src/art/backdrops';
import { getBounds, LESSON_FRAME, VIDEO_PIXEL_RATIO, type Bounds } from '../../src/scene';
import { drawShape } from '../render/draw-shape';
import { rasterizeSvg } from '../render/images';
import { getAnimatedValue } from './animate-value';
import { BOARD_TOP, buildBoard } from './board';
import type { FrameLayer, LayerSource } from './frame-layer';
import type { TimedLessonStep } from './lesson-timing';

const { width, height } = LESSON_FRAME;
export const FRAME_BOUNDS: Bounds = { left: 0, top: 0, right: width, bottom: height };
/** The scenery slides down until this row of it meets the bottom of the board. */
const LANDMARK_TOP = 160;
const MAX_SCENERY_OFFSET = 170;

function getSceneryOffset({ boardBottom }: TimedLessonStep): number {
  return clamp(boardBottom - LANDMARK_TOP, 0, MAX_SCENERY_OFFSET);
}

/** The backdrop and the board that unrolls over it. */
export async function createStageLayers(
  steps: readonly TimedLessonStep[],
  backdropId: BackdropId,
): Promise<LayerSource> {
  const { skyColor, scenerySvg, foregroundSvg } = getBackdrop(backdropId);
  const scenery = await rasterizeSvg(scenerySvg, width * VIDEO_PIXEL_RATIO, height * VIDEO_PIXEL_RATIO);
  const foreground = await rasterizeSvg(foregroundSvg, scenery.width, scenery.height);

  return (timeSec) => {
    const offsetPx = Math.round(getAnimatedValue(steps, timeSec, getSceneryOffset) * VIDEO_PIXEL_RATIO);
    const backdropLayer: FrameLayer = {
      key: `backdrop ${offsetPx}`,
      bounds: FRAME_BOUNDS,
      draw: ({ context }) => {
        context.fillStyle = skyColor;
        context.fillRect(0, 0, width, height);
        context.drawImage(scenery, 0, offsetPx / VIDEO_PIXEL_RATIO, width, height);
        context.drawImage(foreground, 0, 0, width, height);
      },
    };
    const boardBottom = getAnimatedValue(steps, timeSec, (step) => step.boardBottom);
    if (boardBottom <= BOARD_TOP + 1) return [backdropLayer];
    const board = buildBoard(boardBottom);
    return [
      backdropLayer,
      {
        key: `board ${boardBottom}`,
        bounds: getBounds([board]),
        draw: (surface) => drawShape(surface, board),
      },
    ];
  };
}
