import { getCyclicItem } from '../../../domain/lists';
import { createCircle, createGroup, createLabel, TONES, WHITE, type Shape, type Tone } from '../../../scene';

const DIGIT_TONES: Tone[] = ['blue', 'orange', 'purple', 'red'];

/** Each digit of a block as a round bead, coloured by its index. */
export function buildDigitBeads(digits: readonly number[]): Shape[] {
  return digits.map((text, index) => {
    const disc = createCircle({
      id: 'disc',
      radius: 11,
      fill: TONES[getCyclicItem(DIGIT_TONES, index)].main,
    });
    return createGroup({
      id: `digit-${index}`,
      children: [disc, createLabel({ id: 'text', text, fontSize: 16, color: WHITE })],
    });
  });
}
