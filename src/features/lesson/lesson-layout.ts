import { LESSON_FRAME, OVERLAY_BOUNDS, TEACHER_BOUNDS } from '../../scene';

const MIN_HEADER_HEIGHT = 56;
const MIN_PANEL_HEIGHTS = { 'two-rows': 140, 'one-row': 64 } as const;
const MIN_BUBBLE_WIDTH = 200;
const MIN_BUBBLE_HEIGHT = 88;
const MIN_OVERLAY_CONTROLS_HEIGHT = 56;
const GAP = 4;
const MIN_OVERLAY_HEIGHT = MIN_BUBBLE_HEIGHT + MIN_OVERLAY_CONTROLS_HEIGHT + 2 * GAP;
/** Fractions of the height left over after the video, header and panel. The panel gets the remainder. */
const SPARE_FRACTIONS = { sky: 0.35, ground: 0.25 } as const;
const SIDE_MARGIN_UNITS = 8;
const BUBBLE_MARGIN_UNITS = 6;
const OVERLAY_CONTROLS_UNITS = 36;

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Viewport {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

/** The controls are in a panel below the video, or beside the teacher ('overlay') when no panel fits. */
type ControlsMode = keyof typeof MIN_PANEL_HEIGHTS | 'overlay';

/** All rectangles are in dp, relative to the screen. */
export interface LessonLayout {
  mode: ControlsMode;
  /** dp per video unit. */
  scale: number;
  header: Rect;
  video: Rect;
  /** The part of the video that holds teaching content. */
  content: Rect;
  bubble: Rect;
  /** Excludes the bottom inset. */
  controls: Rect;
}

function selectMode(freeHeight: number): ControlsMode {
  if (freeHeight >= MIN_PANEL_HEIGHTS['two-rows']) return 'two-rows';
  return freeHeight >= MIN_PANEL_HEIGHTS['one-row'] ? 'one-row' : 'overlay';
}

/** The video has the full width unless the teacher, or the bubble and controls beside her, would not fit. */
function getVideoScale(width: number, heightBelowHeader: number): number {
  return Math.min(
    width / LESSON_FRAME.width,
    heightBelowHeader / TEACHER_BOUNDS.bottom,
    (heightBelowHeader - MIN_OVERLAY_HEIGHT) / OVERLAY_BOUNDS.top,
  );
}

/** Returns the minimum distance from the top of the video to the bottom inset. */
function getRequiredHeight(mode: ControlsMode, scale: number): number {
  if (mode !== 'overlay') return LESSON_FRAME.height * scale + MIN_PANEL_HEIGHTS[mode];
  return Math.max(TEACHER_BOUNDS.bottom * scale, OVERLAY_BOUNDS.top * scale + MIN_OVERLAY_HEIGHT);
}

/** True when the video is narrower than the screen. */
export function isVideoInset({ video }: LessonLayout): boolean {
  return video.left >= 1;
}

export function getLessonLayout({ width, height, insets }: Viewport): LessonLayout {
  const safeBottom = height - insets.bottom;
  const heightBelowHeader = safeBottom - insets.top - MIN_HEADER_HEIGHT;
  const scale = getVideoScale(width, heightBelowHeader);
  const videoSize = { width: LESSON_FRAME.width * scale, height: LESSON_FRAME.height * scale };
  const mode = selectMode(heightBelowHeader - videoSize.height);
  const spareHeight = Math.max(0, heightBelowHeader - getRequiredHeight(mode, scale));

  const headerHeight = MIN_HEADER_HEIGHT + Math.floor(spareHeight * SPARE_FRACTIONS.sky);
  const margin = SIDE_MARGIN_UNITS * scale;
  const header = { left: margin, top: insets.top, width: width - 2 * margin, height: headerHeight };
  const video = { left: (width - videoSize.width) / 2, top: header.top + header.height, ...videoSize };
  const content = {
    left: video.left + margin,
    top: video.top,
    width: video.width - 2 * margin,
    height: TEACHER_BOUNDS.top * scale,
  };
  const columnLeft = video.left + (OVERLAY_BOUNDS.left + BUBBLE_MARGIN_UNITS) * scale;
  const columnRight = Math.min(
    width - margin,
    Math.max(content.left + content.width, columnLeft + MIN_BUBBLE_WIDTH),
  );
  const column = {
    left: columnLeft,
    top: video.top + OVERLAY_BOUNDS.top * scale,
    width: columnRight - columnLeft,
  };

  if (mode === 'overlay') {
    const gap = GAP * Math.max(1, scale);
    const controlsHeight = Math.max(MIN_OVERLAY_CONTROLS_HEIGHT, OVERLAY_CONTROLS_UNITS * scale);
    const controls = { ...column, top: safeBottom - gap - controlsHeight, height: controlsHeight };
    return {
      mode,
      scale,
      header,
      video,
      content,
      controls,
      bubble: { ...column, height: controls.top - gap - column.top },
    };
  }
  const panelTop = video.top + video.height + spareHeight * SPARE_FRACTIONS.ground;
  const controls = { left: 0, top: panelTop, width, height: safeBottom - panelTop };
  const bubbleBottom = Math.min(video.top + video.height, panelTop - BUBBLE_MARGIN_UNITS * scale);
  const bubble = { ...column, height: bubbleBottom - column.top };
  return { mode, scale, header, video, content, controls, bubble };
}
