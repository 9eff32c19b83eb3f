import type { Certificate } from './content-schema';

/** In order of cost. The media build copies these into assets/content.json, which is what the app reads. */
export const CERTIFICATES: Certificate[] = [
  {
    id: 'bright-beginner',
    title: 'Bright Beginner',
    description: 'For a brave first step.',
    cost: 50,
    artAsset: 'bright-beginner',
  },
  {
    id: 'number-explorer',
    title: 'Number Explorer',
    description: 'For trying new puzzles.',
    cost: 100,
    artAsset: 'number-explorer',
  },
  {
    id: 'puzzle-solver',
    title: 'Puzzle Solver',
    description: 'For never giving up.',
    cost: 200,
    artAsset: 'puzzle-solver',
  },
  {
    id: 'logic-star',
    title: 'Logic Star',
    description: 'For thinking step by step.',
    cost: 400,
    artAsset: 'logic-star',
  },
  {
    id: 'math-wizard',
    title: 'Math Wizard',
    description: 'For making hard look easy.',
    cost: 700,
    artAsset: 'math-wizard',
  },
  {
    id: 'grand-champion',
    title: 'Grand Champion',
    description: 'For thinking like a champion.',
    cost: 1000,
    artAsset: 'grand-champion',
  },
];
