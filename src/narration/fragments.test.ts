import { listFragmentKeys, splitFragments } from './fragments';

describe('listFragmentKeys', () => {
  it('keeps a sentence without variable parts whole', () => {
    expect(listFragmentKeys('Count {blue:each} child once!', [])).toEqual(['count each child once.']);
  });

  it('omits numerals, ordinals, times and operators', () => {
    expect(listFragmentKeys('At 3:05 the 2nd bus has 4 + 3 seats.', [])).toEqual([
      'at',
      'the',
      'bus has',
      'seats.',
    ]);
  });

  it('splits at pauses and keeps their punctuation in the key', () => {
    expect(listFragmentKeys('First, look. Then count', [])).toEqual(['first,', 'look.', 'then count.']);
  });

  it('isolates the denominator of a fraction', () => {
    expect(listFragmentKeys('So 3/4 is blue.', [])).toEqual(['so', 'quarters', 'is blue.']);
  });

  it('isolates a variable word, ignoring case', () => {
    expect(listFragmentKeys('Red is next to red.', ['Red'])).toEqual(['red', 'is next to', 'red.']);
  });

  it('isolates the possessive of a variable word', () => {
    expect(listFragmentKeys('It is Frog’s turn.', ['frog'])).toEqual(['it is', "frog's", 'turn.']);
  });

  it('prefers the longest variable phrase', () => {
    const keys = listFragmentKeys('The polar bear waits.', ['polar', 'bear', 'polar bear']);

    expect(keys).toEqual(['the', 'polar bear', 'waits.']);
  });

  it('does not match a variable word inside a longer word', () => {
    expect(listFragmentKeys('We catch it.', ['cat'])).toEqual(['we catch it.']);
  });

  it('does not match the variable label "A" against the article', () => {
    expect(listFragmentKeys('A dog is at A now.', ['A'])).toEqual(['a dog is at', 'A', 'now.']);
  });
});

describe('splitFragments', () => {
  it('uses the final form of a shared fragment before any pause', () => {
    expect(splitFragments('2 + 2, 2', []).map(({ key }) => key)).toEqual(['two', 'plus', 'two.', 'two.']);
  });
});
