import { range } from 'es-toolkit';

import { TOPIC_SET_SIZE } from '../../src/domain/practice-set';
import { splitWords } from '../../src/scene/rich-text';
import { submitCorrectAnswer, submitNumber, tapButton } from '../support/actions';
import { getQuestion, hasPictureChoices, hasTextChoices, TOPIC } from '../support/content';
import { getButton } from '../support/locators';
import { expectPlayback, findVoicePlayer, setPlaybackRate } from '../support/media';
import { buildAttempt, buildSet } from '../support/seed';
import { readCurrentQuestion } from '../support/storage';
import type { AppState } from './app-state';

const activeSet = buildSet();
const [knownMistake] = getQuestion(activeSet.questions[0]).mistakes;
const NUMBER_QUESTION = { seed: { activeSet }, route: '/practice' };
const PICTURE_QUESTION = { matchesQuestion: hasPictureChoices, route: '/practice' };

function buildSummary(correctCount, attempts = []) {
  const overrides = range(TOPIC_SET_SIZE).map((index) => {
    const correct = index < correctCount;
    return { result: { givenAnswer: '0', correct, coins: correct ? 10 : 0 } };
  });
  return {
    seed: { activeSet: buildSet(overrides, TOPIC_SET_SIZE), attempts },
    route: '/practice',
    expectedText: 'Another set',
  };
}

async function playClipToEnd(page, buttonName) {
  await tapButton(page, buttonName);
  const player = await findVoicePlayer(page);
  await expectPlayback(player);
  await setPlaybackRate(player, 16);
  await getButton(page, 'Play').waitFor();
}

async function selectWrongChoice(page) {
  const { answer, choices } = getQuestion(await readCurrentQuestion(page));
  const choiceIndex = choices.findIndex(({ id }) => id !== answer);
  await page.getByRole('radio').nth(choiceIndex).tap();
}

export const PRACTICE_STATES: AppState[] = [
  { name: 'question-number', isVariant: true, ...NUMBER_QUESTION, buttonNames: ['7'], expectedText: 'Hint' },
  {
    name: 'question-invalid-input',
    ...NUMBER_QUESTION,
    buttonNames: ['Submit'],
    expectedText: 'Enter a number',
    isTransient: true,
  },
  {
    name: 'question-hint-used-sound-off',
    isVariant: true,
    seed: { activeSet: buildSet([{ hintUsed: true }]), profile: { soundOn: false } },
    route: '/practice',
    expectedText: /I don.t know/,
  },
  {
    name: 'question-picture-choices',
    ...PICTURE_QUESTION,
    runActions: selectWrongChoice,
    expectedText: 'Submit',
  },
  {
    name: 'question-text-choices',
    matchesQuestion: hasTextChoices,
    route: '/practice',
    runActions: selectWrongChoice,
    expectedText: 'Submit',
  },
  {
    name: 'question-no-selection',
    isVariant: true,
    matchesQuestion: (question) => hasPictureChoices(question) && question.picture === null,
    route: '/practice',
    buttonNames: ['Submit'],
    expectedText: 'Pick an answer',
    isTransient: true,
  },
  {
    name: 'question-long',
    isVariant: true,
    matchesQuestion: ({ text, picture }) => picture !== null && splitWords(text).length >= 32,
    route: '/practice',
    expectedText: 'Hint',
  },
  {
    name: 'question-clues',
    matchesQuestion: ({ clues, picture }) => clues.length >= 3 && picture !== null,
    route: '/practice',
    expectedText: 'Hint',
  },
  {
    name: 'hint',
    ...NUMBER_QUESTION,
    runActions: (page) => playClipToEnd(page, 'Hint'),
    expectedText: 'Let me try',
  },
  {
    name: 'hint-failed',
    injectFault: (page) => page.route('**/narration*.mp3', (route) => route.fulfill({ status: 404 })),
    expectedErrorPattern: /404/,
    ...NUMBER_QUESTION,
    buttonNames: ['Hint'],
    expectedText: 'This part could not load',
  },
  {
    name: 'explanation',
    isVariant: true,
    ...NUMBER_QUESTION,
    runActions: async (page) => {
      await submitCorrectAnswer(page);
      await playClipToEnd(page, 'Watch explanation');
    },
    expectedText: 'Got it',
  },
  {
    name: 'explanation-seven-steps-sound-off',
    isVariant: true,
    seed: { profile: { soundOn: false } },
    matchesQuestion: ({ explanation }) => explanation.length === 7,
    route: '/practice',
    runActions: async (page) => {
      await submitCorrectAnswer(page);
      await tapButton(page, 'Watch explanation');
      await page.getByRole('tab', { name: 'Step 7 of 7' }).tap();
      await getButton(page, 'Play').waitFor();
    },
    expectedText: 'Got it',
  },
  { name: 'result-correct', ...NUMBER_QUESTION, runActions: submitCorrectAnswer, expectedText: 'Correct!' },
  {
    name: 'result-wrong',
    ...NUMBER_QUESTION,
    runActions: (page) => submitNumber(page, Number(knownMistake.answer)),
    expectedText: 'Not quite',
  },
  {
    name: 'result-wrong-picture',
    isVariant: true,
    ...PICTURE_QUESTION,
    runActions: selectWrongChoice,
    buttonNames: ['Submit'],
    expectedText: 'Not quite',
  },
  { name: 'summary-0-of-5', ...buildSummary(0) },
  { name: 'summary-3-of-5', isVariant: true, ...buildSummary(3) },
  {
    name: 'summary-5-of-5-new-star',
    ...buildSummary(
      5,
      [0, 0, 1, 1, 2, 2].map((index) => buildAttempt(TOPIC.templateIds[index], true)),
    ),
  },
];
