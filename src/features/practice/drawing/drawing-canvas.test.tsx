import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Profiler } from 'react';

import { DrawingCanvas } from './drawing-canvas';

jest.unmock('react-native-svg');

const LAYOUT = { width: 300, height: 400, scale: 2, origin: { x: -75, y: 0 }, blankHeight: 392 };
const CANVAS_PAGE_Y = 200;

function createTouch(x: number, y: number, identifier = 0) {
  return { identifier, locationX: x, locationY: y, pageX: x, pageY: y + CANVAS_PAGE_Y };
}

function fireTouchEvent(eventName: string, touches: ReturnType<typeof createTouch>[]) {
  return fireEvent(screen.getByRole('img'), eventName, { nativeEvent: { ...touches[0], touches } });
}

/** Starts a stroke at the scene point (0, 10). */
async function startStroke() {
  const addStroke = jest.fn();
  const onRender = jest.fn();
  const drawing = { strokes: [], canUndo: false, addStroke, clearStrokes: jest.fn(), undoChange: jest.fn() };
  await render(
    <Profiler id="canvas" onRender={onRender}>
      <DrawingCanvas background={[]} layout={LAYOUT} drawing={drawing} />
    </Profiler>,
  );
  onRender.mockClear();
  await fireTouchEvent('responderGrant', [createTouch(150, 20)]);
  return { onRender, listPathData: () => addStroke.mock.calls.map(([path]) => path.data) };
}

describe('DrawingCanvas', () => {
  it('does not render during a stroke', async () => {
    const { onRender } = await startStroke();

    for (const x of range(20)) await fireTouchEvent('responderMove', [createTouch(x, 20)]);

    expect(onRender).not.toHaveBeenCalled();
  });

  it.each([
    {
      behaviour: 'converts a touch to scene coordinates',
      touches: [createTouch(170, 60)],
      expectedEnd: /L10 30$/,
    },
    { behaviour: 'clamps a touch to the canvas', touches: [createTouch(900, -90)], expectedEnd: /L75 0$/ },
    {
      behaviour: 'ignores a second touch',
      touches: [createTouch(0, 0, 1), createTouch(170, 60)],
      expectedEnd: /L10 30$/,
    },
  ])('$behaviour', async ({ touches, expectedEnd }) => {
    const { listPathData } = await startStroke();

    await fireTouchEvent('responderMove', touches);
    await fireTouchEvent('responderEnd', []);

    expect(listPathData()).toEqual([expect.stringMatching(expectedEnd)]);
  });

  it('continues the stroke when a second touch ends', async () => {
    const { listPathData } = await startStroke();

    await fireTouchEvent('responderEnd', [createTouch(150, 20)]);

    expect(listPathData()).toEqual([]);
  });

  it('keeps a stroke that the system cancels', async () => {
    const { listPathData } = await startStroke();

    await fireTouchEvent('responderTerminate', []);

    expect(listPathData()).toEqual([expect.stringMatching(/^M0 10/)]);
  });
});
