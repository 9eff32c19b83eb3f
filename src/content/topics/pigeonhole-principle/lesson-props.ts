import { createCircle, createPath, scaleShapes, TONES, translateShapes } from '../../../scene';
import { buildBall } from './balls';
import { buildRocket } from './rockets';
import { buildSack } from './sack';

export const rocket = buildRocket({ id: 'rocket', x: -118, scaleX: 1.4, scaleY: 1.4, entrance: 'drop' });

export const bag = translateShapes(
  scaleShapes(
    [
      buildSack({ width: 92, height: 70 }),
      ...[-13, 13].map((x, index) => buildBall('red', { id: `red-${index}`, x, y: -13 })),
      ...[-26, 0, 26].map((x, index) => buildBall('blue', { id: `blue-${index}`, x, y: 11 })),
    ],
    1.36,
  ),
  { x: 5, y: -48 },
);

export const bubbles = [
  { x: -58, y: -104, radius: 14 },
  { x: -24, y: -142, radius: 22 },
  { x: -48, y: -204, radius: 26 },
  { x: 26, y: -212, radius: 32 },
  { x: -10, y: -272, radius: 20 },
].map((bubble, index) =>
  createCircle({
    id: `bubble-${index}`,
    ...bubble,
    fill: TONES.blue.bright,
    stroke: TONES.blue.tint,
    opacity: 0.7,
  }),
);

export const flame = createPath({
  id: 'flame',
  data: 'M-16 0Q-24 30 0 62Q24 30 16 0Z',
  x: rocket.x,
  y: 30,
  fill: TONES.yellow.bright,
  stroke: TONES.orange.bright,
  strokeWidth: 5,
});
