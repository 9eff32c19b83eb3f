import { bindEquations } from '../../src/components/bind-equations';
import type { LessonSection } from '../../src/content/lesson-script';
import {
  createGroup,
  createLabel,
  createRect,
  createSprite,
  getBounds,
  INK,
  LESSON_FRAME,
  SCENE_WIDTH,
  stackVertically,
  TONES,
  WHITE,
} from '../../src/scene';
import type { Shape, SpriteName, Tone } from '../../src/scene';

export const BOARD_TOP = 6;
const BOARD_WIDTH = 344;
export const MAX_BOARD_BOTTOM = 344;
export const CENTER_X = LESSON_FRAME.width / 2;
const TEXT_LEFT = CENTER_X - SCENE_WIDTH / 2;
const HEADING_Y = 32;
const QUESTION_FONT_SIZE = 19;
const LONG_QUESTION_FONT_SIZE = 16;
const MAX_LARGE_QUESTION_HEIGHT = 95;

const HEADING_STYLES: Record<BoardHeader['kind'], { text: string; tone: Tone; sprite: SpriteName }> = {
  idea: { text: 'The big idea', tone: 'blue', sprite: 'light-bulb' },
  example: { text: 'Example', tone: 'purple', sprite: 'pencil' },
  mistake: { text: 'Watch out!', tone: 'red', sprite: 'warning' },
  recap: { text: 'Remember', tone: 'green', sprite: 'star' },
};

export interface BoardHeader {
  kind: Exclude<LessonSection['kind'], 'story'>;
  heading?: string;
  questionText?: string;
}

function buildHeading({ kind, heading }: BoardHeader): Shape {
  const { text, tone, sprite } = HEADING_STYLES[kind];
  const { main, tint } = TONES[tone];
  const y = HEADING_Y;
  const label = createLabel({
    id: 'text',
    text: heading ?? text,
    x: TEXT_LEFT + 33,
    y,
    align: 'left',
    fontSize: 16,
    color: main,
  });
  const width = getBounds([label]).right + 12 - TEXT_LEFT;
  const children = [
    createRect({ id: 'background', x: TEXT_LEFT + width / 2, y, width, height: 30, radius: 13, fill: tint }),
    createSprite({ id: 'icon', name: sprite, x: TEXT_LEFT + 18, y, size: 20 }),
    label,
  ];
  return createGroup({ id: `heading-${heading ?? text}`, children, sequenceIndex: 1 });
}

function buildQuestionLabel(text: string): Shape {
  const props = {
    id: text,
    text,
    x: TEXT_LEFT + 2,
    align: 'left',
    maxWidth: SCENE_WIDTH - 2,
    entrance: 'fade',
    sequenceIndex: 1,
  } as const;
  const largeLabel = createLabel({ ...props, fontSize: QUESTION_FONT_SIZE });
  if (largeLabel.localBounds.bottom <= MAX_LARGE_QUESTION_HEIGHT) return largeLabel;
  return createLabel({ ...props, fontSize: LONG_QUESTION_FONT_SIZE });
}

export function buildHeader(header: BoardHeader): Shape[] {
  const question = header.questionText ? [buildQuestionLabel(bindEquations(header.questionText))] : [];
  return stackVertically([[buildHeading(header)], question], 9);
}

export function buildBoard(bottom: number): Shape {
  const y = (BOARD_TOP + bottom) / 2;
  const outline = { x: CENTER_X, width: BOARD_WIDTH, height: bottom - BOARD_TOP, radius: 24 };
  const children = [
    createRect({ id: 'shadow', ...outline, y: y + 5, fill: INK, opacity: 0.13 }),
    createRect({ id: 'face', ...outline, y, fill: WHITE }),
  ];
  return createGroup({ id: 'board', children });
}
