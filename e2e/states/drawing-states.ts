import type { Page } from '@playwright/test';

import { tapButton } from '../support/actions';
import { hasPictureChoices, hasTextChoices } from '../support/content';
import { drawTwoStrokes } from '../support/drawing';
import { buildSet } from '../support/seed';
import type { AppState } from './app-state';

async function openAndDraw(page: Page) {
  await tapButton(page, 'Draw');
  await drawTwoStrokes(page);
}

const seed = { activeSet: buildSet() };
const EMPTY_DRAWING = { route: '/practice', buttonNames: ['Draw'], expectedText: 'Draw with your finger' };
const WITH_STROKES = { isVariant: true, seed, route: '/practice', runActions: openAndDraw };

export const DRAWING_STATES: AppState[] = [
  { name: 'drawing-empty', seed, ...EMPTY_DRAWING },
  { name: 'drawing-strokes', ...WITH_STROKES, expectedText: 'Done' },
  { name: 'drawing-done', ...WITH_STROKES, buttonNames: ['Done', '7'], expectedText: 'Hint' },
  {
    name: 'drawing-picture-choices',
    isVariant: true,
    matchesQuestion: hasPictureChoices,
    ...EMPTY_DRAWING,
  },
  {
    name: 'drawing-text-choices',
    isVariant: true,
    matchesQuestion: hasTextChoices,
    ...EMPTY_DRAWING,
  },
  {
    name: 'drawing-clues',
    isVariant: true,
    matchesQuestion: ({ clues }) => clues.length >= 3,
    ...EMPTY_DRAWING,
  },
];
