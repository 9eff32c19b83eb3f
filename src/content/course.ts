import type { Topic, Unit } from './content-schema';

export type TopicOutline = Pick<Topic, 'id' | 'title' | 'subject' | 'tagline' | 'tone'>;
export type UnitOutline = Omit<Unit, 'order'> & { topics: TopicOutline[] };

/**
 * The course in order. The media build copies each topic that has a directory under topics/ into
 * assets/content.json, which is what the app reads.
 */
export const COURSE: UnitOutline[] = [
  {
    id: 'first-steps',
    title: 'First Steps',
    backdropId: 'meadow',
    topics: [
      {
        id: 'place-value',
        title: 'Digit Detectives',
        subject: 'Place value',
        tagline: 'Where a digit stands tells its worth.',
        tone: 'blue',
      },
      {
        id: 'mental-arithmetic',
        title: 'Friendly Numbers',
        subject: 'Mental arithmetic',
        tagline: 'Make tens and hundreds first.',
        tone: 'pink',
      },
      {
        id: 'figure-patterns',
        title: 'Picture Patterns',
        subject: 'Visual patterns',
        tagline: 'Watch one thing at a time.',
        tone: 'green',
      },
      {
        id: 'comparison',
        title: 'More and Fewer',
        subject: 'Comparing amounts',
        tagline: 'Line them up to see the gap.',
        tone: 'yellow',
      },
      {
        id: 'queue-positions',
        title: 'Standing in Line',
        subject: 'Positions in a line',
        tagline: 'Draw the line. Count everyone once.',
        tone: 'purple',
      },
    ],
  },
  {
    id: 'look-closely',
    title: 'Look Closely',
    backdropId: 'beach',
    topics: [
      {
        id: 'number-sequences',
        title: 'Number Patterns',
        subject: 'Number sequences',
        tagline: 'The jumps give the rule away.',
        tone: 'orange',
      },
      {
        id: 'shape-counting',
        title: 'Shape Hunt',
        subject: 'Counting figures',
        tagline: 'Small ones first, then bigger ones.',
        tone: 'blue',
      },
      {
        id: 'parity',
        title: 'Odd and Even',
        subject: 'Parity',
        tagline: 'Pair them up. Is one left over?',
        tone: 'green',
      },
      {
        id: 'symmetry',
        title: 'Flip, Fold and Turn',
        subject: 'Symmetry and rotation',
        tagline: 'Mirrors swap sides. Turns do not.',
        tone: 'pink',
      },
      {
        id: 'measurement',
        title: 'Measure It',
        subject: 'Length and scales',
        tagline: 'Check where it starts and where it ends.',
        tone: 'yellow',
      },
    ],
  },
  {
    id: 'equal-groups-equal-parts',
    title: 'Equal Groups, Equal Parts',
    backdropId: 'orchard',
    topics: [
      {
        id: 'multiplication',
        title: 'Clever Times',
        subject: 'Multiplication',
        tagline: 'Count equal groups all at once.',
        tone: 'purple',
      },
      {
        id: 'division',
        title: 'Shares and Leftovers',
        subject: 'Division and remainders',
        tagline: 'Share fairly and see what is left.',
        tone: 'blue',
      },
      {
        id: 'periodicity',
        title: 'Round and Round',
        subject: 'Repeating patterns',
        tagline: 'Skip the full blocks. Look at the rest.',
        tone: 'pink',
      },
      {
        id: 'fencepost-counting',
        title: 'Trees and Gaps',
        subject: 'Posts and intervals',
        tagline: 'Count the gaps, then check the ends.',
        tone: 'green',
      },
      {
        id: 'dissection',
        title: 'Cut and Fit',
        subject: 'Area and fitting shapes',
        tagline: 'Move the pieces. The amount stays.',
        tone: 'yellow',
      },
    ],
  },
  {
    id: 'everyday-puzzles',
    title: 'Everyday Puzzles',
    backdropId: 'town',
    topics: [
      {
        id: 'clock-time',
        title: 'Clock Puzzles',
        subject: 'Time',
        tagline: 'Jump to the full hour first.',
        tone: 'purple',
      },
      {
        id: 'calendar',
        title: 'Calendar Secrets',
        subject: 'Days and dates',
        tagline: 'Every 7 days, the same day is back.',
        tone: 'orange',
      },
      {
        id: 'money',
        title: 'Coin Shop',
        subject: 'Money',
        tagline: 'Count what the coins are worth.',
        tone: 'blue',
      },
      {
        id: 'interval-counting',
        title: 'Cuts, Stairs and Chimes',
        subject: 'Counting intervals',
        tagline: 'The work happens in between.',
        tone: 'green',
      },
      {
        id: 'balance-scales',
        title: 'Balance the Scales',
        subject: 'Weight and equality',
        tagline: 'Do the same to both sides.',
        tone: 'pink',
      },
    ],
  },
];
