import type { Topic, Unit } from './content-schema';

export type TopicOutline = Omit<Topic, 'unitId' | 'order' | 'lessonId' | 'templateIds'>;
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
        idea: 'A digit’s value depends on its position, so the 4 in 47 is worth forty.',
        classicMistake: 'Children often start the smallest number with 0, though 058 has only two digits.',
        tone: 'blue',
      },
      {
        id: 'mental-arithmetic',
        title: 'Friendly Numbers',
        subject: 'Mental arithmetic',
        tagline: 'Make tens and hundreds first.',
        idea: 'A sum gets easier when you first pair numbers that make a ten or a hundred, like 37 and 63.',
        classicMistake:
          'To subtract 98, children often take away 100 and then 2 more, instead of giving 2 back.',
        tone: 'pink',
      },
      {
        id: 'figure-patterns',
        title: 'Picture Patterns',
        subject: 'Visual patterns',
        tagline: 'Watch one thing at a time.',
        idea: 'A picture pattern is solved by following one feature at a time: shape, colour, number or position.',
        classicMistake:
          'Children often pick the first picture that fits one feature and never check the others.',
        tone: 'green',
      },
      {
        id: 'comparison',
        title: 'More and Fewer',
        subject: 'Comparing amounts',
        tagline: 'Line them up to see the gap.',
        idea: 'Drawing two amounts as bars, one under the other, shows which is larger and by how much.',
        classicMistake:
          'Children often add whenever they read “more”, even when the question asks for the smaller amount.',
        tone: 'yellow',
      },
      {
        id: 'queue-positions',
        title: 'Standing in Line',
        subject: 'Positions in a line',
        tagline: 'Draw the line. Count everyone once.',
        idea: 'A quick sketch of the line makes sure that everyone in it is counted exactly once.',
        classicMistake:
          'For 4th from the front and 3rd from the back, children often say 7, counting one child twice.',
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
        idea: 'Writing down the jump from each number to the next reveals the rule of a sequence.',
        classicMistake: 'Children often guess the rule from the first jump and don’t test it on the rest.',
        tone: 'orange',
      },
      {
        id: 'shape-counting',
        title: 'Shape Hunt',
        subject: 'Counting figures',
        tagline: 'Small ones first, then bigger ones.',
        idea: 'Counting by size, from single pieces up to the whole figure, finds every shape exactly once.',
        classicMistake:
          'Children often count the small shapes and miss the larger ones that those make together.',
        tone: 'blue',
      },
      {
        id: 'parity',
        title: 'Odd and Even',
        subject: 'Parity',
        tagline: 'Pair them up. Is one left over?',
        idea: 'An even number splits into pairs and an odd one leaves 1 over, which settles many puzzles without adding.',
        classicMistake:
          'Children often expect two odd numbers to have an odd sum, but the two leftovers make a pair.',
        tone: 'green',
      },
      {
        id: 'symmetry',
        title: 'Flip, Fold and Turn',
        subject: 'Symmetry and rotation',
        tagline: 'Mirrors swap sides. Turns do not.',
        idea: 'A mirror swaps a shape’s two sides, while a turn keeps its parts in the same order.',
        classicMistake:
          'Children often take a mirror image for a turned copy, though no turn will make it match.',
        tone: 'pink',
      },
      {
        id: 'measurement',
        title: 'Measure It',
        subject: 'Length and scales',
        tagline: 'Check where it starts and where it ends.',
        idea: 'A length is the distance from start to end, and lengths add up only in the same unit.',
        classicMistake:
          'Children often read the ruler where the object ends, even when it doesn’t start at 0.',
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
        idea: 'Multiplying counts equal groups in one step, and groups can be split or joined to make it easier.',
        classicMistake: 'Children often read “3 times as many” as “3 more”, and add instead of multiplying.',
        tone: 'purple',
      },
      {
        id: 'division',
        title: 'Shares and Leftovers',
        subject: 'Division and remainders',
        tagline: 'Share fairly and see what is left.',
        idea: 'Dividing makes equal groups, and what is left over is always too little for another group.',
        classicMistake: 'For 14 riders in boats of 4, children often say 3 boats and leave 2 riders behind.',
        tone: 'blue',
      },
      {
        id: 'periodicity',
        title: 'Round and Round',
        subject: 'Repeating patterns',
        tagline: 'Skip the full blocks. Look at the rest.',
        idea: 'To look far along a repeating pattern, skip the complete repeats and count only what is left.',
        classicMistake:
          'When nothing is left over, children often pick the first item of the repeat instead of the last.',
        tone: 'pink',
      },
      {
        id: 'fencepost-counting',
        title: 'Trees and Gaps',
        subject: 'Posts and intervals',
        tagline: 'Count the gaps, then check the ends.',
        idea: 'A row with a tree at each end has one more tree than gaps, while a ring has as many of each.',
        classicMistake: 'Children often treat 5 trees in a row as 5 gaps, when there are only 4.',
        tone: 'green',
      },
      {
        id: 'dissection',
        title: 'Cut and Fit',
        subject: 'Area and fitting shapes',
        tagline: 'Move the pieces. The amount stays.',
        idea: 'Cutting a shape and moving its pieces changes its outline, but not how much it covers.',
        classicMistake:
          'Children often call any one of four pieces a quarter, even when the pieces differ in size.',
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
        idea: 'Time is easiest to count in two steps: up to the next full hour, then on from there.',
        classicMistake:
          'Children often calculate as if an hour had 100 minutes, so 2:50 to 3:10 becomes 60 instead of 20.',
        tone: 'purple',
      },
      {
        id: 'calendar',
        title: 'Calendar Secrets',
        subject: 'Days and dates',
        tagline: 'Every 7 days, the same day is back.',
        idea: 'Weekdays repeat every 7 days, so you can skip whole weeks and count only the extra days.',
        classicMistake: 'Children often count today as the first day after today, and land one day early.',
        tone: 'orange',
      },
      {
        id: 'money',
        title: 'Coin Shop',
        subject: 'Money',
        tagline: 'Count what the coins are worth.',
        idea: 'An amount of money depends on what each coin is worth, and can be paid in several ways.',
        classicMistake: 'Children often think that more coins must mean more money.',
        tone: 'blue',
      },
      {
        id: 'interval-counting',
        title: 'Cuts, Stairs and Chimes',
        subject: 'Counting intervals',
        tagline: 'The work happens in between.',
        idea: 'Cuts, flights of stairs and pauses lie between things, so 5 pieces of a log take only 4 cuts.',
        classicMistake:
          'Children often count 4 flights of stairs from floor 1 to floor 4, when there are only 3.',
        tone: 'green',
      },
      {
        id: 'balance-scales',
        title: 'Balance the Scales',
        subject: 'Weight and equality',
        tagline: 'Do the same to both sides.',
        idea: 'Scales stay level when you take the same from both sides or swap things of equal weight.',
        classicMistake:
          'If a melon balances 2 pears and a pear 3 plums, children often add to get 5 plums instead of 6.',
        tone: 'pink',
      },
    ],
  },
];
