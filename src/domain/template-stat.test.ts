import { createAttempt } from '../../test/fixtures/records';
import { getTemplateStat, updateTemplateStat } from './template-stat';

const OUTCOMES = {
  correct: { correct: true, hintUsed: false },
  hintedCorrect: { correct: true, hintUsed: true },
  wrong: { correct: false, hintUsed: false },
  hintedWrong: { correct: false, hintUsed: true },
};

function applyOutcomes(names) {
  const attempts = names.map((name) => createAttempt(OUTCOMES[name]));
  return attempts.reduce(updateTemplateStat, getTemplateStat({}, 'sums/level-0'));
}

it.each([
  [[], 'new'],
  [['correct'], 'learning'],
  [['hintedCorrect'], 'learning'],
  [['wrong'], 'wrong'],
  [['hintedWrong'], 'struggling'],
  [['correct', 'correct'], 'mastered'],
  [['correct', 'hintedCorrect', 'correct'], 'learning'],
  [['correct', 'wrong', 'correct'], 'learning'],
  [['hintedWrong', 'correct'], 'learning'],
  [['hintedWrong', 'wrong'], 'wrong'],
  [['wrong', 'correct', 'correct'], 'mastered'],
  [['correct', 'correct', 'hintedCorrect'], 'mastered'],
  [['correct', 'correct', 'wrong'], 'wrong'],
  [['correct', 'correct', 'hintedWrong'], 'struggling'],
])('moves a new template through %j to state %s', (outcomes, expectedState) => {
  expect(applyOutcomes(outcomes).state).toBe(expectedState);
});

it('records the counts and the latest attempt', () => {
  expect(applyOutcomes(['wrong', 'hintedCorrect', 'correct'])).toMatchObject({
    tries: 3,
    correctCount: 2,
    consecutiveCorrectCount: 1,
    lastCorrect: true,
    lastAt: '2027-01-09T10:00:00.000Z',
    lastParams: { left: 5, right: 2 },
  });
});
