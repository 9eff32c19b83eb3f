import { clamp } from 'es-toolkit';

import type { TeacherPose } from '../../src/art/teacher';
import type { ExampleSection, LessonScript, LessonSection } from '../../src/content/lesson-script';
import { getBounds, getCenter, getHeight } from '../../src/scene';
import type { Point, Shape, Step } from '../../src/scene';
import { BOARD_TOP, buildHeader, CENTER_X, MAX_BOARD_BOTTOM, type BoardHeader } from './board';
import { fitSteps, groupStepsByCamera } from './camera';

const STORY_GROUND_Y = 320;
const PICTURE_MARGIN = 11;
const PICTURE_SLACK = 16;
const MIN_BOARD_BOTTOM = 230;
/** An example's question leaves the board when it would shrink the solution below this scale. */
const MIN_SOLUTION_SCALE = 1;

interface StepLayout {
  step: Step;
  /** Maps the step's coordinates to the frame: scale first, then translate by (x, y). */
  camera: Point & { scale: number };
  /** In frame coordinates. */
  headerShapes: Shape[];
  /** BOARD_TOP when the board is rolled up. */
  boardBottom: number;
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

/** The board is only as tall as its pictures, so that the scenery fills the rest of the frame. */
function layOutBoard(header: BoardHeader, steps: readonly Step[]): StepLayout[] {
  const top = getPictureTop(header);
  const groups = groupStepsByCamera(steps, getMaxPictureHeight(header));
  const pictureHeight = Math.max(...groups.map(({ bounds, scale }) => getHeight(bounds) * scale));
  const boardBottom = clamp(
    top + pictureHeight + PICTURE_SLACK + PICTURE_MARGIN,
    MIN_BOARD_BOTTOM,
    MAX_BOARD_BOTTOM,
  );
  const centerY = (top + boardBottom - PICTURE_MARGIN) / 2;
  return groups.flatMap(({ steps: groupSteps, bounds, scale }) => {
    const center = getCenter(bounds);
    const camera = { x: CENTER_X - center.x * scale, y: centerY - center.y * scale, scale };
    return groupSteps.map((step) => ({ step, camera, headerShapes: buildHeader(header), boardBottom }));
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
  if (section.kind !== 'story')
    return layOutBoard({ kind: section.kind, heading: section.heading }, section.steps);
  const camera = { x: CENTER_X, y: STORY_GROUND_Y, scale: 1 };
  return section.steps.map((step) => ({ step, camera, headerShapes: [], boardBottom: BOARD_TOP }));
}

function selectTeacherPose(
  { kind }: LessonSection,
  startsLesson: boolean,
  endsSection: boolean,
): TeacherPose {
  if (startsLesson) return 'wave';
  if (endsSection && (kind === 'example' || kind === 'recap')) return 'cheer';
  return kind === 'story' ? 'idle' : 'talk';
}

export function composeLesson(script: LessonScript): LessonStep[] {
  return script.flatMap((section, sectionIndex) =>
    layOutSection(section, script).map((layout, stepIndex, layouts) => {
      const endsSection = stepIndex === layouts.length - 1;
      const teacherPose = selectTeacherPose(section, sectionIndex === 0 && stepIndex === 0, endsSection);
      return {
        ...layout,
        teacherPose,
        endsSection,
        endsAtCue: section.kind === 'example' && stepIndex === 0,
      };
    }),
  );
}
