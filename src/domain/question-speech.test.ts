import { listSpokenTexts } from './question-speech';

const question = { text: 'Who is first?', clues: ['Cat is last.'] };

it('lists the text, the clues and the text choices in that order', () => {
  const choices = [
    { id: 'dog', label: 'Dog' },
    { id: 'cat', label: 'Cat' },
  ];
  expect(listSpokenTexts(question, choices)).toEqual(['Who is first?', 'Cat is last.', 'Dog', 'Cat']);
});

it('omits the labels of picture choices', () => {
  const choices = [{ id: 'dog', label: 'Dog', shapes: [] }];
  expect(listSpokenTexts(question, choices)).toEqual(['Who is first?', 'Cat is last.']);
});
