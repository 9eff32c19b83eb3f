import { sortBy, without } from 'es-toolkit';

import { buildChoiceGrid } from '../../../diagrams/choice-review';
import { buildHighlight } from '../../../diagrams/marks';
import { getItem, getPermutation } from '../../../domain/lists';
import { markGreen, sequenceShapes, translateShapes, type Step, type Tone } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildTrail, buildTrailRows, listEdges, type Trail } from './trail';

const CELL_SIZE = 24;
const TRAIL_TONES: Tone[] = ['blue', 'pink', 'green', 'orange'];
const LONGEST_PATTERNS = ['03301', '30032', '13003', '20330', '03003', '30330'];
const SECOND_PATTERNS = ['03300', '20220', '13113', '30003'];
const THIRD_PATTERNS = ['03311', '22033', '13310', '00231'];
/** The shortest trails have the most bends. */
const SHORTEST_PATTERNS = ['12121', '21012', '01232', '32121'];

function buildOverviewStep(trails: Trail[]): Step {
  const entries = trails.map((trail) => {
    const { grid, edges } = buildTrail(trail, CELL_SIZE);
    return { shapes: [...grid, ...sequenceShapes(edges)] };
  });
  return {
    text: 'Each side of a small square is one step. Count steps, not bends.',
    shapes: translateShapes(buildChoiceGrid(entries, 100, 150), { y: 30 }),
  };
}

export const longestTrail = defineTemplate({
  id: 'measurement/longest-trail',
  title: 'The longest trail',
  kind: 'choice',
  params: {
    longestIndex: { min: 0, max: 5 },
    secondIndex: { min: 0, max: 3 },
    shortIndex: { min: 0, max: 3 },
    toneOrder: { min: 0, max: 23 },
  },
  variableWords: TRAIL_TONES,
  deriveModel: ({ longestIndex, secondIndex, shortIndex, toneOrder }) => {
    const patterns = [
      getItem(LONGEST_PATTERNS, longestIndex),
      getItem(SECOND_PATTERNS, secondIndex),
      getItem(THIRD_PATTERNS, shortIndex),
      getItem(SHORTEST_PATTERNS, shortIndex),
    ];
    const trails = getPermutation(TRAIL_TONES, toneOrder).map((tone, index) => ({
      tone,
      pattern: getItem(patterns, index),
    }));
    return { trails: sortBy(trails, ['tone']), longest: getItem(trails, 0), shortest: getItem(trails, -1) };
  },
  computeAnswer: ({ longest }) => longest.tone,
  buildQuestion: () => ({
    text: 'Four crabs leave trails along the lines of a grid. Which trail is the longest?',
  }),
  buildChoices: ({ trails }) =>
    trails.map((trail) => {
      const { grid, edges } = buildTrail(trail, CELL_SIZE);
      return { id: trail.tone, label: `The ${trail.tone} trail`, shapes: [...grid, ...edges] };
    }),
  buildHint: ({ trails, shortest }) => {
    const orderedTrails = [shortest, ...without(trails, shortest)];
    return [
      buildOverviewStep(trails),
      {
        text: 'Here is one trail, pulled straight. How many steps do the other trails have?',
        frames: [buildTrailRows(orderedTrails, 0).flat()],
        shapes: buildTrailRows(orderedTrails, 1).flat(),
      },
    ];
  },
  buildExplanation: ({ trails, longest }) => {
    const rows = buildTrailRows(trails, trails.length);
    const highlight = buildHighlight({
      id: 'longest',
      around: getItem(rows, trails.indexOf(longest)),
      padding: 4,
    });
    return [
      buildOverviewStep(trails),
      {
        text: 'Pull each trail straight. Its length stays the same.',
        frames: trails.map((_, count) => buildTrailRows(trails, count).flat()),
        shapes: rows.flat(),
      },
      {
        text: `The ${longest.tone} trail is the longest, with ${markGreen(listEdges(longest).length)} steps.`,
        shapes: [highlight, ...rows.flat()],
      },
    ];
  },
  listMistakes: ({ shortest }) => [
    {
      answer: shortest.tone,
      feedback: 'That trail has many bends, but its parts are short. Count the steps.',
    },
  ],
});
