import { tapButton, unlockGate } from '../support/actions';
import { buildCourseAttempts } from '../support/seed';
import type { AppState } from './app-state';

const UNLOCKED = { route: '/parent', runActions: unlockGate };
const WITH_HISTORY = { ...UNLOCKED, seed: { attempts: buildCourseAttempts(100) } };

async function editNickname(page, nickname) {
  await unlockGate(page);
  await tapButton(page, 'Settings');
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
}

export const PARENT_STATES: AppState[] = [
  { name: 'gate', route: '/parent', expectedText: 'For grown-ups' },
  { name: 'statistics-empty', isVariant: true, ...UNLOCKED, expectedText: 'No practice yet' },
  { name: 'statistics', ...WITH_HISTORY, expectedText: 'Lessons watched' },
  { name: 'statistics-topics', isVariant: true, ...WITH_HISTORY, expectedText: 'Accuracy by topic' },
  { name: 'settings', isVariant: true, ...UNLOCKED, buttonNames: ['Settings'], expectedText: 'Profile' },
  {
    name: 'settings-invalid-nickname',
    route: '/parent',
    runActions: (page) => editNickname(page, ''),
    buttonNames: ['Save'],
    expectedText: 'Enter a nickname',
  },
  {
    name: 'settings-unsaved-nickname',
    isVariant: true,
    route: '/parent',
    runActions: (page) => editNickname(page, 'Max'),
    buttonNames: ['Back'],
    expectedText: 'Save the new nickname?',
  },
  {
    name: 'settings-reset',
    ...UNLOCKED,
    buttonNames: ['Settings', 'Reset all progress'],
    expectedText: 'Yes, reset',
  },
  {
    name: 'settings-reset-final',
    isVariant: true,
    ...UNLOCKED,
    buttonNames: ['Settings', 'Reset all progress', 'Yes, reset'],
    expectedText: 'Delete forever',
  },
];
