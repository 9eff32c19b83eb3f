import { createRect } from '../../../scene';
import { createViewport } from '../viewport';
import { convertToScenePoint, getDrawingLayout, getMinCanvasHeight } from './drawing-layout';

const smallPhone = createViewport(320, 548, 1);

function createBackground(height: number) {
  return [createRect({ id: 'rect', x: 30, y: 70, width: 320, height })];
}

it.each([0, 80, 200, 420])(
  'leaves 112 dp blank below a background of height %i on a small phone',
  (height) => {
    const background = createBackground(height);
    const size = { width: 304, height: getMinCanvasHeight(background, smallPhone) };

    expect(getDrawingLayout(background, size, smallPhone.pictureLimits).blankHeight).toBeGreaterThanOrEqual(
      112,
    );
  },
);

it.each([
  { width: 304, height: 260 },
  { width: 604, height: 800 },
])('converts the centre of the background to its scene point on a canvas of $width x $height', (size) => {
  const layout = getDrawingLayout(createBackground(200), size, { maxWidth: size.width, maxScale: 2 });
  const backgroundBottom = size.height - layout.blankHeight;

  const point = convertToScenePoint({ x: size.width / 2, y: backgroundBottom - 100 * layout.scale }, layout);

  expect(point).toEqual({ x: expect.closeTo(30), y: expect.closeTo(70) });
});
