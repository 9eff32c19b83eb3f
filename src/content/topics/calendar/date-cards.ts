import {
  createGroup,
  createLabel,
  createRect,
  stackHorizontally,
  TONES,
  WHITE,
  type Shape,
  type Tone,
} from '../../../scene';

const CARD_WIDTH = 114;

interface DateCard {
  heading: string;
  text: string;
  tone: Tone;
}

/** One sheet of a tear-off calendar. */
export function buildDateCard({ heading, text, tone }: DateCard): Shape {
  const color = TONES[tone].main;
  const children = [
    createRect({
      id: 'sheet',
      width: CARD_WIDTH,
      height: 104,
      radius: 12,
      fill: WHITE,
      stroke: color,
      strokeWidth: 2,
    }),
    createRect({ id: 'header', y: -36, width: CARD_WIDTH, height: 32, radius: 11, fill: color }),
    ...[-42, 42].map((x) =>
      createRect({ id: `ring${x}`, x, y: -53, width: 7, height: 14, radius: 4, fill: TONES.yellow.bright }),
    ),
    createLabel({ id: 'heading', text: heading, y: -35, fontSize: 16, color: WHITE }),
    createLabel({ id: 'text', text, y: 15, fontSize: text.length > 4 ? 18 : 38, color }),
  ];
  return createGroup({ id: `${tone}-card`, children });
}

/** Two cards of different tones with an illustration between them. */
export function buildDateCardPair(first: DateCard, illustration: Shape, second: DateCard): Shape[] {
  return stackHorizontally([[buildDateCard(first)], [illustration], [buildDateCard(second)]], 8);
}
