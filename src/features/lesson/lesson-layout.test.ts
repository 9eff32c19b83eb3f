import { createLabel, getHeight, OVERLAY_BOUNDS, TEACHER_BOUNDS } from '../../scene';
import { getBubbleMetrics } from './bubble-metrics';
import { getLessonLayout, type Rect } from './lesson-layout';

const TOLERANCE = 0.001;
const LONG_CAPTION =
  'Count everyone from the front, then count everyone from the back, and take one away again.';

const FULL_WIDTH_VIEWPORTS = [
  { width: 320, height: 568, insets: { top: 0, bottom: 0 }, mode: 'one-row' },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, mode: 'one-row' },
  { width: 360, height: 640, insets: { top: 0, bottom: 0 }, mode: 'one-row' },
  { width: 360, height: 640, insets: { top: 24, bottom: 48 }, mode: 'overlay' },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, mode: 'two-rows' },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 }, mode: 'two-rows' },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, mode: 'overlay' },
];
const SQUARER_VIEWPORTS = [
  { width: 320, height: 568, insets: { top: 24, bottom: 48 } },
  { width: 768, height: 1024, insets: { top: 20, bottom: 0 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

function getBottom({ top, height }: Rect) {
  return top + height;
}

describe.each(FULL_WIDTH_VIEWPORTS)('getLessonLayout at $width x $height with insets $insets', (viewport) => {
  const { video, mode } = getLessonLayout(viewport);

  it('gives the video the full width', () => {
    expect(video.width).toBeCloseTo(viewport.width);
  });

  it(`selects the mode ${viewport.mode}`, () => {
    expect(mode).toBe(viewport.mode);
  });
});

describe.each([...FULL_WIDTH_VIEWPORTS, ...SQUARER_VIEWPORTS])(
  'layout invariants at $width x $height with insets $insets',
  (viewport) => {
    const { scale, header, video, bubble, controls } = getLessonLayout(viewport);
    const safeBottom = viewport.height - viewport.insets.bottom + TOLERANCE;

    it('covers no teaching content', () => {
      expect(getBottom(header)).toBeLessThanOrEqual(video.top);
      expect(bubble.top).toBeGreaterThanOrEqual(video.top + OVERLAY_BOUNDS.top * scale - TOLERANCE);
    });

    it('keeps the teacher above the bottom inset', () => {
      expect(video.top + TEACHER_BOUNDS.bottom * scale).toBeLessThanOrEqual(safeBottom);
    });

    it('fits 48 dp controls between the bubble and the bottom inset', () => {
      expect(controls.top).toBeGreaterThan(getBottom(bubble));
      expect(controls.height).toBeGreaterThan(48);
      expect(getBottom(controls)).toBeLessThanOrEqual(safeBottom);
    });

    it('fits a 16-word caption in the bubble at a font size of at least 14', () => {
      const { captionStyle, padding } = getBubbleMetrics(bubble);
      const maxWidth = bubble.width - 2 * padding.paddingHorizontal;
      const label = createLabel({
        id: 'caption',
        text: LONG_CAPTION,
        fontSize: captionStyle.fontSize,
        maxWidth,
      });

      expect(captionStyle.fontSize).toBeGreaterThanOrEqual(14);
      expect(getHeight(label.localBounds)).toBeLessThanOrEqual(bubble.height - 2 * padding.paddingVertical);
    });
  },
);
