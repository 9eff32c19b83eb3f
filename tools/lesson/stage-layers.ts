import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { clamp } from 'es-toolkit';

import type { BackdropId } from '../../src/art/backdrop-ids';
import { buildBackdrop } from '../../src/art/backdrops';
import { LESSON_FRAME, VIDEO_PIXEL_RATIO, type Bounds } from '../../src/scene';
import { drawShape } from '../render/draw-shape';
import { rasterizeSvg } from '../render/images';
import { getAnimatedValue } from './animate-value';
import { BOARD_TOP, buildBoard } from './board';
import type { FrameLayer, LayerSource } from './frame-layer';
import type { TimedLessonStep } from './lesson-timing';

const { width, height } = LESSON_FRAME;
const FRAME_BOUNDS: Bounds = { left: 0, top: 0, right: width, bottom: height };
/** The scenery is offset downwards to align this row of it with maxBoardBottom. */
const LANDMARK_TOP = 160;
const MAX_SCENERY_OFFSET = 170;

function getSceneryOffset({ maxBoardBottom }: TimedLessonStep): number {
  return clamp(maxBoardBottom - LANDMARK_TOP, 0, MAX_SCENERY_OFFSET);
}

/** The backdrop, and the board in front of it with an animated height. */
export async function createStageLayers(
  steps: readonly TimedLessonStep[],
  backdropId: BackdropId,
): Promise<LayerSource> {
  const { skyColor, scenerySvg, foregroundSvg } = buildBackdrop(backdropId);
  const scenery = await rasterizeSvg(scenerySvg, width * VIDEO_PIXEL_RATIO, height * VIDEO_PIXEL_RATIO);
  const foreground = await rasterizeSvg(foregroundSvg, scenery.width, scenery.height);

  let cachedLayer: FrameLayer | undefined;

  function renderStage(sceneryOffsetPx: number, boardBottom: number): Canvas {
    const canvas = createCanvas(scenery.width, scenery.height);
    const context = canvas.getContext('2d');
    context.fillStyle = skyColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(scenery, 0, sceneryOffsetPx);
    context.drawImage(foreground, 0, 0);
    context.scale(VIDEO_PIXEL_RATIO, VIDEO_PIXEL_RATIO);
    if (boardBottom > BOARD_TOP + 1) drawShape({ context, spriteImages: new Map() }, buildBoard(boardBottom));
    return canvas;
  }

  return (timeSec) => {
    const sceneryOffsetPx = Math.round(
      getAnimatedValue(steps, timeSec, getSceneryOffset) * VIDEO_PIXEL_RATIO,
    );
    const boardBottom = getAnimatedValue(steps, timeSec, (step) => step.boardBottom);
    const key = `stage ${sceneryOffsetPx} ${boardBottom}`;
    if (cachedLayer?.key !== key) {
      const image = renderStage(sceneryOffsetPx, boardBottom);
      cachedLayer = {
        key,
        bounds: FRAME_BOUNDS,
        draw: ({ context }) => context.drawImage(image, 0, 0, width, height),
      };
    }
    return [cachedLayer];
  };
}
