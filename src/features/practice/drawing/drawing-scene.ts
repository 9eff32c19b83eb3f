import { chunk, compact } from 'es-toolkit';

import { BORDER_WIDTH, COLORS, RADII } from '../../../components/theme';
import type { Choice, Picture, Question } from '../../../domain/template';
import {
  centerShapes,
  createGroup,
  createRect,
  doBoundsOverlap,
  getBounds,
  getHeight,
  getWidth,
  padBounds,
  scaleShapes,
  SCENE_WIDTH,
  stackHorizontally,
  stackVertically,
  type Shape,
} from '../../../scene';

const PICTURE_ID = 'picture';
/** In scene units: the padding inside a choice's frame, and the gap between frames. */
const CHOICE_SPACING = 6;
/** Choices use two columns when a single row would need a smaller scale. */
const MIN_SINGLE_ROW_SCALE = 0.7;

type QuestionPictures = Pick<Question, 'picture' | 'choices'>;

function buildChoiceGrid(choices: Choice[]): Shape[] {
  const pictures = compact(choices.map(({ shapes }) => shapes && centerShapes(shapes)));
  if (pictures.length === 0) return [];
  const cellBounds = padBounds(getBounds(pictures.flat()), CHOICE_SPACING);
  const frame = createRect({
    id: 'choice-frame',
    width: getWidth(cellBounds),
    height: getHeight(cellBounds),
    radius: RADII.small,
    stroke: COLORS.border,
    strokeWidth: BORDER_WIDTH,
  });
  const cells = pictures.map((shapes, index) => [
    createGroup({ id: `choice-${index}`, children: [frame, ...shapes] }),
  ]);

  const singleRow = stackHorizontally(cells, CHOICE_SPACING);
  const singleRowScale = Math.min(1, SCENE_WIDTH / getWidth(getBounds(singleRow)));
  if (singleRowScale >= MIN_SINGLE_ROW_SCALE) return scaleShapes(singleRow, singleRowScale);
  const rows = chunk(cells, 2).map((rowCells) => stackHorizontally(rowCells, CHOICE_SPACING));
  return stackVertically(rows, CHOICE_SPACING);
}

/** Returns the shapes under the strokes: one group for the picture, and below it one for each picture choice. */
export function buildBackground({ picture, choices }: QuestionPictures): Shape[] {
  const pictureShapes = picture ? [createGroup({ id: PICTURE_ID, x: 0, children: picture.shapes })] : [];
  return stackVertically([pictureShapes, buildChoiceGrid(choices ?? [])]);
}

export function describeStrokes(strokes: readonly Shape[]): string {
  if (strokes.length === 0) return 'Your drawing: empty';
  return `Your drawing: ${strokes.length} ${strokes.length === 1 ? 'mark' : 'marks'}`;
}

/** Returns the picture with the strokes on top. It includes a picture choice only when a stroke overlaps it. */
export function buildAnnotatedPicture(question: QuestionPictures, strokes: Shape[]): Picture | null {
  if (strokes.length === 0) return question.picture;
  const strokeBounds = strokes.map((stroke) => getBounds([stroke]));
  const background = buildBackground(question).filter(
    (group) =>
      group.id === PICTURE_ID || strokeBounds.some((bounds) => doBoundsOverlap(bounds, getBounds([group]))),
  );
  return {
    shapes: [...background, ...strokes],
    description: compact([describeStrokes(strokes), question.picture?.description]).join('. '),
  };
}
