import { defineTemplate } from '../../src/content/define-template';
import { collectTopicFragments, listTemplateTexts } from './collect-fragments';

const NAMES = ['Mia', 'Leo'];
const TEMPLATE = defineTemplate({
  id: 'parity/example',
  title: 'Example',
  kind: 'choice',
  params: { nameIndex: { min: 0, max: 1 } },
  variableWords: NAMES,
  computeAnswer: () => 'odd',
  buildQuestion: ({ nameIndex }) => ({
    text: `Look. ${NAMES[nameIndex]} has 121 red pens.`,
    clues: ['Clue.'],
  }),
  buildChoices: () => [
    { id: 'odd', label: 'Odd' },
    { id: 'even', label: 'Picture', shapes: [] },
  ],
  buildHint: () => [{ text: 'Hint.', shapes: [] }],
  buildExplanation: () => [{ text: 'Explanation.', shapes: [] }],
  listMistakes: () => [{ answer: 'even', feedback: 'Feedback.' }],
});

describe('listTemplateTexts', () => {
  it('lists the question, clues, text choices, hint, explanation and feedback', () => {
    expect(listTemplateTexts(TEMPLATE, { nameIndex: 1 })).toEqual([
      'Look. Leo has 121 red pens.',
      'Clue.',
      'Odd',
      'Hint.',
      'Explanation.',
      'Feedback.',
    ]);
  });
});

describe('collectTopicFragments', () => {
  it('lists each topic fragment of every parameter set once', () => {
    expect(collectTopicFragments([TEMPLATE]).map(({ key }) => key)).toEqual([
      'look.',
      'mia',
      'has',
      'red pens.',
      'clue.',
      'odd.',
      'hint.',
      'explanation.',
      'feedback.',
      'leo',
    ]);
  });

  it('locates a fragment by its spoken words in the first sentence that contains it', () => {
    expect(collectTopicFragments([TEMPLATE])).toContainEqual({
      key: 'red pens.',
      sentence: 'mia has one hundred twenty one red pens.',
      startWordIndex: 6,
      endWordIndex: 8,
    });
  });
});
