import { clamp } from 'es-toolkit';

import type { TeacherPose } from '../../src/art/teacher';
import type { ExampleSection, LessonScript, LessonSection } from '../../src/content/lesson-script';
import { getBounds, getCenter, getHeight } from '../../src/scene';
import type { Point, Shape, Step } from '../../src/scene';
import { BOARD_TOP, buildHeader, CENTER_X, MAX_BOARD_BOTTOM, type BoardHeader } from './board';
import { fitSteps, groupStepsByCamera, type CameraGroup } from './camera';

const STORY_GROUND_Y = 320;
const PICTURE_MARGIN = 11;
const PICTURE_PADDING = 16;
const MIN_BOARD_BOTTOM = 210;
/** The board resizes within a section only when it would otherwise have this much empty height. */
const MAX_UNUSED_HEIGHT = 60;
/** An example's question is removed from the board when it would shrink the solution below this scale. */
const MIN_SOLUTION_SCALE = 1;

interface StepLayout {
  step: Step;
  /** Maps the step's coordinates to the frame: scale first, then translate by (x, y). */
  camera: Point & { scale: number };
  /** In frame coordinates. */
  headerShapes: Shape[];
  /** BOARD_TOP when the board is hidden. */
  boardBottom: number;
  /** The largest boardBottom of the steps around this one. It positions the scenery. */
  maxBoardBottom: number;
}

/** A step of a lesson with everything that surrounds it in the video frame. */
export interface LessonStep extends StepLayout {
  teacherPose: TeacherPose;
  endsAtCue: boolean;
  endsSection: boolean;
}

function getPictureTop(header: BoardHeader): number {
  return getBounds(buildHeader(header)).bottom + PICTURE_MARGIN;
}

function getMaxPictureHeight(header: BoardHeader): number {
  return MAX_BOARD_BOTTOM - PICTURE_MARGIN - getPictureTop(header);
}

function getFittedBoardBottom({ bounds, scale }: CameraGroup, pictureTop: number): number {
  const bottom = pictureTop + getHeight(bounds) * scale + PICTURE_PADDING + PICTURE_MARGIN;
  return clamp(bottom, MIN_BOARD_BOTTOM, MAX_BOARD_BOTTOM);
}

/** The board is only as tall as its pictures, so that the scenery fills the rest of the frame. */
function layOutBoard(header: BoardHeader, steps: readonly Step[]): StepLayout[] {
  const top = getPictureTop(header);
  const groups = groupStepsByCamera(steps, getMaxPictureHeight(header));
  const maxBoardBottom = Math.max(...groups.map((group) => getFittedBoardBottom(group, top)));
  return groups.flatMap((group) => {
    const { bounds, scale } = group;
    const fittedBottom = getFittedBoardBottom(group, top);
    const boardBottom = maxBoardBottom - fittedBottom > MAX_UNUSED_HEIGHT ? fittedBottom : maxBoardBottom;
    const centerY = (top + boardBottom - PICTURE_MARGIN) / 2;
    const center = getCenter(bounds);
    const camera = { x: CENTER_X - center.x * scale, y: centerY - center.y * scale, scale };
    return group.steps.map((step) => ({
      step,
      camera,
      headerShapes: buildHeader(header),
      boardBottom,
      maxBoardBottom,
    }));
  });
}

function layOutExample({ question, steps }: ExampleSection, exampleNumber: number): StepLayout[] {
  const solutionHeader: BoardHeader = { kind: 'example', heading: `Example ${exampleNumber}` };
  const questionHeader: BoardHeader = { ...solutionHeader, questionText: question.text };
  const maxHeight = getMaxPictureHeight(questionHeader);
  if (steps.every((step) => fitSteps([step], maxHeight).scale >= MIN_SOLUTION_SCALE)) {
    return layOutBoard(questionHeader, [question, ...steps]);
  }
  return [...layOutBoard(questionHeader, [question]), ...layOutBoard(solutionHeader, steps)];
}

function layOutSection(section: LessonSection, script: LessonScript): StepLayout[] {
  if (section.kind === 'example') {
    const examples = script.filter((candidate) => candidate.kind === 'example');
    return layOutExample(section, examples.indexOf(section) + 1);
  }
  if (section.kind !== 'story') {
    return layOutBoard({ kind: section.kind, heading: section.heading }, section.steps);
  }
  const camera = { x: CENTER_X, y: STORY_GROUND_Y, scale: 1 };
  return section.steps.map((step) => ({
    step,
    camera,
    headerShapes: [],
    boardBottom: BOARD_TOP,
    maxBoardBottom: BOARD_TOP,
  }));
}

function selectTeacherPose(
  { kind }: LessonSection,
  isFirstOrLastStep: boolean,
  endsSection: boolean,
): TeacherPose {
  if (isFirstOrLastStep) return 'wave';
  if (endsSection && (kind === 'example' || kind === 'recap')) return 'cheer';
  return kind === 'story' ? 'idle' : 'talk';
}

export function composeLesson(script: LessonScript): LessonStep[] {
  return script.flatMap((section, sectionIndex) =>
    layOutSection(section, script).map((layout, stepIndex, layouts) => {
      const endsSection = stepIndex === layouts.length - 1;
      const startsLesson = sectionIndex === 0 && stepIndex === 0;
      const endsLesson = sectionIndex === script.length - 1 && endsSection;
      const teacherPose = selectTeacherPose(section, startsLesson || endsLesson, endsSection);
      return {
        ...layout,
        teacherPose,
        endsSection,
        endsAtCue: section.kind === 'example' && stepIndex === 0,
      };
    }),
  );
}
