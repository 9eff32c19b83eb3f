import { expect } from '@playwright/test';

import { enterCorrectAnswer, tapButton, tapButtons } from './support/actions';
import { drawTwoStrokes, getDrawing } from './support/drawing';
import { test } from './support/fixtures';
import { buildSet } from './support/seed';

test('Draw', async ({ page, launchApp }) => {
  await launchApp('/practice', { activeSet: buildSet() });

  await tapButton(page, 'Draw');
  await drawTwoStrokes(page);
  await expect(getDrawing(page)).toHaveAccessibleName('Your drawing: 2 marks');

  await tapButton(page, 'Clear');
  await expect(getDrawing(page)).toHaveAccessibleName('Your drawing: empty');

  await tapButtons(page, ['Undo', 'Undo', 'Done', 'Hint', 'Let me try']);
  await enterCorrectAnswer(page);
  await expect(getDrawing(page)).toHaveAccessibleName(/^Your drawing: 1 mark/);

  await tapButtons(page, ['Submit', 'Next', 'Draw']);
  await expect(getDrawing(page)).toHaveAccessibleName('Your drawing: empty');
});
