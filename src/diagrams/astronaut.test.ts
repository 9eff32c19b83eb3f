import { getBounds } from '../scene';
import { buildAstronaut } from './astronaut';
import { buildCharacter } from './character';

describe('buildAstronaut', () => {
  it('has the same baseline as the character without a helmet', () => {
    const props = { id: 'Panda', name: 'Panda', size: 80, y: -30 } as const;

    expect(getBounds([buildAstronaut(props)]).bottom).toBeCloseTo(getBounds([buildCharacter(props)]).bottom);
  });
});
