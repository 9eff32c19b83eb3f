import type { Canvas } from '@napi-rs/canvas';

import type { Size } from '../../src/scene';

/** Planar YUV 4:2:0, BT.709, limited range. width and height are even. */
export interface YuvImage {
  width: number;
  height: number;
  bytes: Uint8Array;
}

/** `start` is a plane's byte offset per pixel of the image. */
const PLANES = [
  { start: 0, subsampling: 1 },
  { start: 1, subsampling: 2 },
  { start: 1.25, subsampling: 2 },
] as const;

export function createYuvImage({ width, height }: Size): YuvImage {
  return { width, height, bytes: new Uint8Array(width * height * 1.5) };
}

/** ffmpeg would convert every pixel of every frame, although most frames change in a small region only. */
export function convertToYuv(canvas: Canvas): YuvImage {
  const image = createYuvImage(canvas);
  const { width, height, bytes } = image;
  const rgba = canvas.data();
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const bluePlane = bytes.subarray(PLANES[1].start * pixels.length);
  const redPlane = bytes.subarray(PLANES[2].start * pixels.length);
  let chromaIndex = 0;
  for (let blockY = 0; blockY < height; blockY += 2) {
    for (let blockX = 0; blockX < width; blockX += 2) {
      let blueDifference = 0;
      let redDifference = 0;
      for (let corner = 0; corner < 4; corner += 1) {
        const pixelIndex = (blockY + (corner >> 1)) * width + blockX + (corner & 1);
        const pixel = pixels[pixelIndex] ?? 0;
        const red = pixel & 0xff;
        const blue = (pixel >> 16) & 0xff;
        const luma = 0.2126 * red + 0.7152 * ((pixel >> 8) & 0xff) + 0.0722 * blue;
        bytes[pixelIndex] = 16.5 + luma * (219 / 255);
        blueDifference += blue - luma;
        redDifference += red - luma;
      }
      bluePlane[chromaIndex] = 128.5 + blueDifference * (224 / 255 / 1.8556 / 4);
      redPlane[chromaIndex] = 128.5 + redDifference * (224 / 255 / 1.5748 / 4);
      chromaIndex += 1;
    }
  }
  return image;
}

/** Copies patch into frame. left and top are even. */
export function copyYuvImage(
  patch: YuvImage,
  frame: YuvImage,
  { left, top }: { left: number; top: number },
): void {
  for (const { start, subsampling } of PLANES) {
    const source = patch.bytes.subarray(start * patch.width * patch.height);
    const target = frame.bytes.subarray(start * frame.width * frame.height);
    const rowLength = patch.width / subsampling;
    for (let row = 0; row < patch.height / subsampling; row += 1) {
      const targetOffset = ((top / subsampling + row) * frame.width + left) / subsampling;
      target.set(source.subarray(row * rowLength, (row + 1) * rowLength), targetOffset);
    }
  }
}
