import '../../../test/mock-course';

import { createDisk, readStoredAttempts } from '../../../test/fixtures/disk';
import {
  answerQuestions,
  loadCurrentQuestion,
  submitCorrectAnswer,
} from '../../../test/fixtures/practice-actions';
import { selectActiveSet, selectUnfinishedSet } from '../selectors/practice';
import { hintOpened, questionReplaced, resultDismissed, setExited, setStarted } from '../slices/practice';
import { createAppStore } from '../store';
import { giveUpQuestion, openTopicSet, submitAnswer } from './practice';
import { replaceInvalidQuestion } from './replace-question';

let disk;
let store;
const getActiveSet = () => selectActiveSet(store.getState());

beforeEach(() => {
  disk = createDisk();
  store = createAppStore(disk);
  store.dispatch(openTopicSet('sums'));
});

describe('openTopicSet', () => {
  it('returns false for an unknown topic', () => {
    expect(store.dispatch(openTopicSet('constructor'))).toBe(false);
  });

  it('starts the next set with the templates answered wrongly', () => {
    const { questions } = getActiveSet();
    answerQuestions(store, [true, true, true, false, true]);
    store.dispatch(openTopicSet('sums'));
    expect(getActiveSet().questions[0].templateId).toBe(questions[3].templateId);
  });

  it('continues an unfinished set after practice in another topic', () => {
    answerQuestions(store, [true, false]);
    const expectedSet = getActiveSet();
    store.dispatch(openTopicSet('words'));
    store.dispatch(openTopicSet('sums'));
    expect(getActiveSet()).toEqual(expectedSet);
  });

  it('deletes finished sets', () => {
    answerQuestions(store, [true, true, true, true, true]);
    store.dispatch(openTopicSet('words'));
    expect(Object.keys(store.getState().practice.sets)).toEqual(['topic/words']);
  });
});

describe('submitAnswer', () => {
  it('pays once when called twice', () => {
    submitCorrectAnswer(store);
    submitCorrectAnswer(store);
    expect(store.getState().profile.coins).toBe(10);
  });

  it('stores hintUsed and 5 coins after hintOpened', () => {
    store.dispatch(hintOpened());
    submitCorrectAnswer(store);
    expect(readStoredAttempts(disk.image)).toMatchObject([{ topicId: 'sums', hintUsed: true, coins: 5 }]);
  });

  it('ignores leading zeros', () => {
    expect(store.dispatch(submitAnswer(`00${loadCurrentQuestion(store).answer}`)).correct).toBe(true);
  });

  it('grades a choice by its id', () => {
    store.dispatch(openTopicSet('words'));
    expect(store.dispatch(submitAnswer('even')).correct).toBe(true);
  });

  it.each([
    ['sums', ''],
    ['sums', '10000'],
    ['words', ''],
    ['words', '4'],
  ])('records no attempt in %s for input %j', (topicId, input) => {
    store.dispatch(openTopicSet(topicId));
    store.dispatch(submitAnswer(input));
    expect(readStoredAttempts(disk.image)).toEqual([]);
  });
});

describe('giveUpQuestion', () => {
  it('is rejected before the hint is opened', () => {
    expect(store.dispatch(giveUpQuestion())).toBeNull();
  });

  it('stores a wrong attempt with an empty answer', () => {
    store.dispatch(hintOpened());
    store.dispatch(giveUpQuestion());
    expect(readStoredAttempts(disk.image)).toMatchObject([
      { givenAnswer: '', correct: false, hintUsed: true },
    ]);
  });
});

it('advances one question when resultDismissed is dispatched twice', () => {
  submitCorrectAnswer(store);
  store.dispatch(resultDismissed());
  store.dispatch(resultDismissed());
  expect(getActiveSet().questionIndex).toBe(1);
});

it('keeps the set unfinished but inactive after setExited', () => {
  const expectedSet = getActiveSet();
  store.dispatch(setExited());
  expect(getActiveSet()).toBeUndefined();
  expect(selectUnfinishedSet(store.getState(), expectedSet.scope)).toEqual(expectedSet);
});

describe('replaceInvalidQuestion', () => {
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  it.each([{ templateId: 'sums/removed' }, { params: { left: 99, right: 1 } }, { choiceIds: ['removed'] }])(
    'draws a valid question in place of one with %j',
    (overrides) => {
      store.dispatch(questionReplaced({ ...getActiveSet().questions[0], ...overrides }));
      store.dispatch(replaceInvalidQuestion());
      expect(getActiveSet().questions[0]).not.toMatchObject(overrides);
      expect(loadCurrentQuestion(store)).not.toBeNull();
    },
  );

  it('advances past an invalid question that is already graded', () => {
    submitCorrectAnswer(store);
    store.dispatch(questionReplaced({ ...getActiveSet().questions[0], templateId: 'sums/removed' }));
    store.dispatch(replaceInvalidQuestion());
    expect(getActiveSet().questionIndex).toBe(1);
  });

  it('discards the set of a removed topic', () => {
    const set = getActiveSet();
    const questions = [{ ...set.questions[0], templateId: 'removed/template' }];
    store.dispatch(setStarted({ ...set, scope: { kind: 'topic', topicId: 'removed' }, questions }));
    store.dispatch(replaceInvalidQuestion());
    expect(selectUnfinishedSet(store.getState(), { kind: 'topic', topicId: 'removed' })).toBeUndefined();
  });
});
