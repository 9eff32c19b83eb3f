import type { Bounds } from '../../src/scene';

export interface YuvFrame {
  width: number;
  height: number;
  /** Planar YUV 4:2:0, BT.709, limited range. */
  bytes: Uint8Array;
}

export function createYuvFrame({ width, height }: { width: number; height: number }): YuvFrame {
  return { width, height, bytes: new Uint8Array((width * height * 3) / 2) };
}

/**
 * Converts the RGBA pixels of one region, whose coordinates are even, into the frame. Most frames change in
 * a small region only, and ffmpeg's own conversion would process every pixel of every frame.
 */
export function updateYuvRegion(frame: YuvFrame, region: Bounds, rgba: Uint8ClampedArray): void {
  const { width, height, bytes } = frame;
  const { left, top, right, bottom } = region;
  const bluePlaneOffset = width * height;
  const redPlaneOffset = (width * height * 5) / 4;
  for (let blockY = top; blockY < bottom; blockY += 2) {
    for (let blockX = left; blockX < right; blockX += 2) {
      let blueDifference = 0;
      let redDifference = 0;
      for (let y = blockY; y < blockY + 2; y += 1) {
        for (let x = blockX; x < blockX + 2; x += 1) {
          const offset = 4 * ((y - top) * (right - left) + x - left);
          const red = rgba[offset] ?? 0;
          const blue = rgba[offset + 2] ?? 0;
          const luma = 0.2126 * red + 0.7152 * (rgba[offset + 1] ?? 0) + 0.0722 * blue;
          bytes[y * width + x] = 16.5 + luma * (219 / 255);
          blueDifference += blue - luma;
          redDifference += red - luma;
        }
      }
      const chromaIndex = (blockY * width) / 4 + blockX / 2;
      bytes[bluePlaneOffset + chromaIndex] = 128.5 + blueDifference * (224 / 255 / 1.8556 / 4);
      bytes[redPlaneOffset + chromaIndex] = 128.5 + redDifference * (224 / 255 / 1.5748 / 4);
    }
  }
}
