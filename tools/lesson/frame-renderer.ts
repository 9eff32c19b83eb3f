import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { clamp, partition, xorBy } from 'es-toolkit';

import type { BackdropId } from '../../src/art/backdrop-ids';
import {
  doBoundsOverlap,
  getHeight,
  getPointBounds,
  getWidth,
  LESSON_FRAME,
  listFrames,
  padBounds,
  VIDEO_PIXEL_RATIO,
} from '../../src/scene';
import type { Bounds } from '../../src/scene';
import { loadSpriteImages } from '../render/images';
import type { MouthShape } from '../voice/mouth-shapes';
import type { FrameLayer } from './frame-layer';
import type { TimedLessonStep } from './lesson-timing';
import { createShapeLayers } from './shape-layers';
import { createStageLayers } from './stage-layers';
import { createTeacherLayers } from './teacher-layers';

export const VIDEO_SIZE = {
  width: LESSON_FRAME.width * VIDEO_PIXEL_RATIO,
  height: LESSON_FRAME.height * VIDEO_PIXEL_RATIO,
};
/** Covers anti-aliasing and the descenders of text. */
const BOUNDS_PADDING = 8;
/** Changes above and below this row are redrawn separately, because the teacher often moves alone. */
const REGION_SPLIT_Y = 330;

interface FramePatch {
  /** In pixels, with even coordinates. */
  region: Bounds;
  /** Equal for two patches that have the same pixels. */
  key: string;
  render: () => Canvas;
}

export interface FrameRenderer {
  renderFrame: (timeSec: number) => Canvas;
  /** Lists the regions that differ from the frame of the previous call. */
  listPatches: (timeSec: number) => FramePatch[];
}

function convertToEvenPixels(coordinate: number, maxPixels: number): number {
  return clamp(2 * Math.round((coordinate * VIDEO_PIXEL_RATIO) / 2), 0, maxPixels);
}

function getPixelRegion(layers: readonly FrameLayer[]): Bounds {
  const corners = layers.flatMap(({ bounds }) => [
    { x: bounds.left, y: bounds.top },
    { x: bounds.right, y: bounds.bottom },
  ]);
  const { left, top, right, bottom } = padBounds(getPointBounds(corners), BOUNDS_PADDING);
  return {
    left: convertToEvenPixels(left, VIDEO_SIZE.width),
    top: convertToEvenPixels(top, VIDEO_SIZE.height),
    right: convertToEvenPixels(right, VIDEO_SIZE.width),
    bottom: convertToEvenPixels(bottom, VIDEO_SIZE.height),
  };
}

export async function createFrameRenderer(
  steps: readonly TimedLessonStep[],
  backdropId: BackdropId,
  mouthShapes: readonly MouthShape[],
): Promise<FrameRenderer> {
  const spriteImages = await loadSpriteImages(
    steps.flatMap(({ step, headerShapes }) => [...listFrames(step).flat(), ...headerShapes]),
  );
  const sources = [
    await createStageLayers(steps, backdropId),
    createShapeLayers(steps),
    await createTeacherLayers(steps, mouthShapes),
  ];
  let previousLayers: FrameLayer[] = [];

  function listLayers(timeSec: number): FrameLayer[] {
    return sources.flatMap((source) => source(timeSec));
  }

  function renderRegion(layers: readonly FrameLayer[], region: Bounds): Canvas {
    const canvas = createCanvas(getWidth(region), getHeight(region));
    const context = canvas.getContext('2d');
    context.translate(-region.left, -region.top);
    context.scale(VIDEO_PIXEL_RATIO, VIDEO_PIXEL_RATIO);
    for (const layer of layers) layer.draw({ context, spriteImages });
    return canvas;
  }

  function renderFrame(timeSec: number): Canvas {
    const layers = listLayers(timeSec);
    return renderRegion(layers, getPixelRegion(layers));
  }

  function listPatches(timeSec: number): FramePatch[] {
    const layers = listLayers(timeSec);
    const changedLayers = xorBy(previousLayers, layers, (layer) => layer.key);
    previousLayers = layers;
    return partition(changedLayers, (layer) => layer.bounds.top < REGION_SPLIT_Y)
      .filter((group) => group.length > 0)
      .map(getPixelRegion)
      .filter((region) => getWidth(region) > 0 && getHeight(region) > 0)
      .map((region) => {
        const regionLayers = layers.filter((layer) => doBoundsOverlap(getPixelRegion([layer]), region));
        const key = JSON.stringify([region, regionLayers.map((layer) => layer.key)]);
        return { region, key, render: () => renderRegion(regionLayers, region) };
      });
  }

  return { renderFrame, listPatches };
}
