import { sortBy } from 'es-toolkit';

import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { listSides } from '../../../diagrams/segments';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem, getPermutation } from '../../../domain/lists';
import { centerShapes, createGroup, scaleShapes, TONES, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import {
  buildGate,
  buildOutlineShape,
  buildSegments,
  describeSegment,
  isSlanted,
  listMissingSegments,
  OUTLINE_COLUMNS,
  parseOutline,
} from './lattice-drawing';
import type { LatticeSegment, Outline } from './lattice-drawing';

const FIGURES = [
  { id: 'house', digits: '158763' },
  { id: 'flag', digits: '01248763' },
  { id: 'leaf', digits: '125763' },
  { id: 'crown', digits: '04258763' },
  { id: 'boot', digits: '01458763' },
  { id: 'shield', digits: '012573' },
  { id: 'arrow', digits: '015764' },
  { id: 'slide', digits: '0148763' },
];

/** A figure at the position where the fewest of its sides are missing. */
interface BestFit {
  id: string;
  outline: Outline;
  missingSegments: LatticeSegment[];
}

function findBestFit(
  { id, digits }: (typeof FIGURES)[number],
  lineDescriptions: ReadonlySet<string>,
): BestFit {
  const fits = OUTLINE_COLUMNS.map((column) => {
    const outline = parseOutline(digits, column);
    return { id, outline, missingSegments: listMissingSegments(outline, lineDescriptions) };
  });
  return getItem(sortBy(fits, [({ missingSegments }) => missingSegments.length]), 0);
}

function buildSlantStep(lines: LatticeSegment[]): Step {
  const slants = buildSegments(lines.filter(isSlanted), {
    id: 'slants',
    stroke: TONES.purple.main,
    strokeWidth: 7,
    syncWord: 'slanting',
  });
  return {
    text: 'Every side of the hidden shape lies on a line. Start with the slanting lines.',
    shapes: [...buildGate(lines), slants],
  };
}

function buildMismatches(lines: LatticeSegment[], mismatches: BestFit[]): Shape[] {
  return mismatches.flatMap(({ id, outline, missingSegments }, index) => {
    const gaps = buildSegments(missingSegments, { id: 'gaps', stroke: TONES.red.bright, strokeWidth: 14 });
    const children = scaleShapes([...buildGate(lines), buildOutlineShape(outline), gaps], 0.33);
    const x = getCenteredOffset(index, mismatches.length, 106);
    return attachVerdict(
      [createGroup({ id, x, y: 116, children, sequenceIndex: index })],
      false,
      `${id}-verdict`,
    );
  });
}

export const hiddenShape = defineTemplate({
  id: 'dissection/hidden-shape',
  title: 'Hide and seek',
  kind: 'choice',
  params: { column: { min: 0, max: 2 }, figureOrder: { min: 0, max: 40_319 } },
  deriveModel: ({ column, figureOrder }) => {
    // The first figure is the answer. The next two only add lines, and are not among the choices.
    const figures = getPermutation(FIGURES, figureOrder);
    const { id, digits } = getItem(figures, 0);
    const hidden = { id, outline: parseOutline(digits, column) };
    const distractorColumns = OUTLINE_COLUMNS.filter((other) => other !== column);
    const distractors = distractorColumns.map((distractorColumn, index) =>
      parseOutline(getItem(figures, index + 1).digits, distractorColumn),
    );
    const lines = [hidden.outline, ...distractors].flatMap(listSides);
    const lineDescriptions = new Set(lines.map(describeSegment));
    const bestFits = figures
      .slice(OUTLINE_COLUMNS.length)
      .map((figure) => findBestFit(figure, lineDescriptions));
    return {
      hidden,
      lines,
      lineDescriptions,
      mismatches: bestFits.filter(({ missingSegments }) => missingSegments.length > 0).slice(0, 3),
    };
  },
  satisfiesConstraint: ({ mismatches }) => mismatches.length === 3,
  computeAnswer: ({ hidden }) => hidden.id,
  buildQuestion: ({ lines, lineDescriptions }) => ({
    text: 'Which shape is hiding in the lines of this gate? It is as tall as the gate, and not turned. Other lines may cross it.',
    picture: {
      shapes: scaleShapes(buildGate(lines), 0.76),
      description: `A gate on a grid of points from A1 to E3, with these lines: ${[...lineDescriptions].sort().join(', ')}.`,
    },
  }),
  buildChoices: ({ hidden, mismatches }) =>
    sortChoices(
      [hidden, ...mismatches].map(({ id, outline }) => ({
        id,
        label: `The ${id} shape`,
        shapes: centerShapes(scaleShapes([buildOutlineShape(outline)], 0.46)),
      })),
    ),
  buildHint: ({ lines, mismatches }) => [
    buildSlantStep(lines),
    {
      text: 'Slide each shape along the gate. This one needs a line that is not there.',
      shapes: [...buildGate(lines), ...buildMismatches(lines, mismatches.slice(0, 1))],
    },
  ],
  buildExplanation: ({ lines, hidden, mismatches }) => {
    const checkedGate = [...buildGate(lines), ...buildMismatches(lines, mismatches)];
    const shape = buildOutlineShape(hidden.outline);
    return [
      buildSlantStep(lines),
      { text: 'Wherever these three shapes go, they need a line that is not there.', shapes: checkedGate },
      {
        text: 'Slide this shape along. Every side lands on a line. Found it!',
        frames: [[...checkedGate, { ...shape, x: shape.x < 0 ? 80 : -80 }]],
        shapes: [...checkedGate, ...attachVerdict([shape], true)],
      },
    ];
  },
  listMistakes: ({ mismatches }) =>
    mismatches.map(({ id }) => ({
      answer: id,
      feedback: 'Only some sides of that shape are in the gate. Check every side.',
    })),
});
