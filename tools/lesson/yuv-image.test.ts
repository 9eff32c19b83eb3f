import { createCanvas } from '@napi-rs/canvas';

import { convertToYuv, copyYuvImage, createYuvImage } from './yuv-image';

it.each([
  ['#FFFFFF', [235, 235, 235, 235, 128, 128]],
  ['#FF0000', [63, 63, 63, 63, 102, 240]],
  ['#0000FF', [32, 32, 32, 32, 240, 118]],
])('convertToYuv maps %s to its BT.709 limited-range values', (color, expectedBytes) => {
  const canvas = createCanvas(2, 2);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, 2, 2);

  expect([...convertToYuv(canvas).bytes]).toEqual(expectedBytes);
});

it('copyYuvImage writes each plane at the given position', () => {
  const frame = createYuvImage({ width: 4, height: 2 });

  copyYuvImage({ width: 2, height: 2, bytes: Uint8Array.of(1, 2, 3, 4, 5, 6) }, frame, { left: 2, top: 0 });

  expect([...frame.bytes]).toEqual([0, 0, 1, 2, 0, 0, 3, 4, 0, 5, 0, 6]);
});
