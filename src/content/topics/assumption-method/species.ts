import { createCircle, createEllipse, createPolyline, createSprite, INK, TONES, WHITE } from '../../../scene';
import type { Shape } from '../../../scene';

export interface Species {
  singular: string;
  plural: string;
  legCount: number;
  /** The animal without legs, about 48 wide, with the centre of its trunk on (0, 0). */
  buildBody: () => Shape[];
}

function buildTrunk(fill: string): Shape {
  return createEllipse({ id: 'trunk', radiusX: 22, radiusY: 13, fill });
}

export const HEN: Species = {
  singular: 'hen',
  plural: 'hens',
  legCount: 2,
  buildBody: () => [
    createEllipse({ id: 'tail', x: 18, y: -9, radiusX: 5, radiusY: 10, fill: TONES.orange.main }),
    buildTrunk(TONES.orange.bright),
    createEllipse({ id: 'wing', x: 5, y: 2, radiusX: 10, radiusY: 6, fill: TONES.yellow.tint }),
    createSprite({ id: 'head', name: 'chicken', size: 32, x: -9, y: -19 }),
  ],
};

export const RABBIT: Species = {
  singular: 'rabbit',
  plural: 'rabbits',
  legCount: 4,
  buildBody: () => [
    createCircle({ id: 'tail', x: 19, y: -8, radius: 5, fill: WHITE, stroke: '#BFB7C9', strokeWidth: 1.5 }),
    buildTrunk('#A79DB6'),
    createSprite({ id: 'head', name: 'rabbit-face', size: 36, x: -7, y: -17 }),
  ],
};

const BEETLE: Species = {
  singular: 'beetle',
  plural: 'beetles',
  legCount: 6,
  buildBody: () => [
    createEllipse({ id: 'trunk', y: -2, radiusX: 23, radiusY: 16, fill: TONES.red.bright }),
    ...[
      { x: 3, y: -9 },
      { x: 13, y: 0 },
      { x: -1, y: 5 },
    ].map((spot, index) => createCircle({ id: `spot-${index}`, ...spot, radius: 3.5, fill: INK })),
    createPolyline({
      id: 'antennae',
      points: [
        { x: -22, y: -31 },
        { x: -15, y: -16 },
        { x: -8, y: -31 },
      ],
      strokeWidth: 2,
    }),
    createCircle({ id: 'head', x: -15, y: -13, radius: 10, fill: INK }),
    ...[-19, -12].map((x) => createCircle({ id: `eye${x}`, x, y: -15, radius: 2.2, fill: WHITE })),
  ],
};

/** The first species of each pair has fewer legs. */
export const SPECIES_PAIRS = [
  { first: HEN, second: RABBIT },
  { first: HEN, second: BEETLE },
  { first: RABBIT, second: BEETLE },
];
export const SPECIES_WORDS = ['hen', 'hens', 'rabbit', 'rabbits', 'beetle', 'beetles'];
