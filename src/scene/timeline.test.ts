import {
  buildTimeline,
  createCircle,
  createLabel,
  findStepIndex,
  getMinStepDurationSec,
  getStateAt,
  sequenceShapes,
} from '.';

const STEP_DURATION_SEC = 4;

function createDot(id, props = {}) {
  return createCircle({ id, radius: 5, fill: 'red', ...props });
}

/** Each step lasts STEP_DURATION_SEC and speaks one word per second. */
function buildTracks(...steps) {
  const timings = steps.map((_, index) => {
    const startSec = index * STEP_DURATION_SEC;
    return {
      startSec,
      endSec: startSec + STEP_DURATION_SEC,
      wordStartsSec: [0, 1, 2, 3.9].map((sec) => startSec + sec),
    };
  });
  return buildTimeline(
    steps.map((step) => ({ text: 'Count to 7, please.', ...step })),
    timings,
  );
}

function listVisibleShapes(tracks, timeSec) {
  return tracks
    .map((track) => ({ ...track.shape, ...getStateAt(track.keyframes, timeSec) }))
    .filter((shape) => shape.opacity > 0);
}

function listVisibleIds(tracks, timeSec) {
  return listVisibleShapes(tracks, timeSec).map((shape) => shape.id);
}

describe('buildTimeline', () => {
  it('hides a shape before its step', () => {
    const tracks = buildTracks({ shapes: [createDot('a')] }, { shapes: [createDot('a'), createDot('b')] });

    expect(listVisibleIds(tracks, 3.9)).toEqual(['a']);
  });

  it('hides a shape that the next step omits', () => {
    const tracks = buildTracks({ shapes: [createDot('a'), createDot('b')] }, { shapes: [createDot('b')] });

    expect(listVisibleIds(tracks, 5)).toEqual(['b']);
  });

  it('moves a shape that keeps its id', () => {
    const tracks = buildTracks({ shapes: [createDot('a')] }, { shapes: [createDot('a', { x: 100 })] });

    expect(listVisibleShapes(tracks, 4.35)).toMatchObject([{ x: expect.closeTo(50), opacity: 1 }]);
  });

  it('raises a moving shape by arcHeight at the midpoint', () => {
    const tracks = buildTracks(
      { shapes: [createDot('a')] },
      { shapes: [createDot('a', { x: 100, arcHeight: 30 })] },
    );

    expect(listVisibleShapes(tracks, 4.35)[0].y).toBeCloseTo(-30);
  });

  it('shows only the new drawing after a crossfade', () => {
    const newLabel = createLabel({ id: 'a', text: 12 });

    const tracks = buildTracks({ shapes: [createLabel({ id: 'a', text: '?' })] }, { shapes: [newLabel] });

    expect(listVisibleShapes(tracks, 6)).toMatchObject([{ drawing: newLabel.drawing }]);
  });

  it('follows the paint order of each step', () => {
    const tracks = buildTracks(
      { shapes: [createDot('a'), createDot('b')] },
      { shapes: [createDot('b'), createDot('a')] },
    );

    expect([listVisibleIds(tracks, 3), listVisibleIds(tracks, 4)]).toEqual([
      ['a', 'b'],
      ['b', 'a'],
    ]);
  });

  it('starts an entrance when its syncWord is spoken', () => {
    const tracks = buildTracks({ shapes: [createDot('a', { syncWord: 7 })] });

    expect([listVisibleIds(tracks, 1.99), listVisibleIds(tracks, 2.05)]).toEqual([[], ['a']]);
  });

  it('completes an entrance within the step when its syncWord is the last word', () => {
    const tracks = buildTracks({ shapes: [createDot('a', { syncWord: 'please' })] });

    expect(listVisibleShapes(tracks, STEP_DURATION_SEC)).toMatchObject([{ opacity: 1, scaleX: 1 }]);
  });

  it('enters sequenced shapes one by one', () => {
    const tracks = buildTracks({ shapes: sequenceShapes([createDot('a'), createDot('b'), createDot('c')]) });

    expect(listVisibleIds(tracks, 0.5)).toEqual(['a', 'b']);
  });

  it('plays frames before shapes', () => {
    const tracks = buildTracks({ frames: [[createDot('a')]], shapes: [createDot('b')] });

    expect([listVisibleIds(tracks, 1), listVisibleIds(tracks, 3)]).toEqual([['a'], ['b']]);
  });

  it('throws when steps and timings differ in length', () => {
    expect(() => buildTimeline([{ text: '', shapes: [] }], [])).toThrow('steps.length (1)');
  });
});

describe('getMinStepDurationSec', () => {
  it('grows in proportion to the frame count', () => {
    const step = { text: '', shapes: [createDot('a')] };

    const durationSec = getMinStepDurationSec({ ...step, frames: [step.shapes, step.shapes] });

    expect(durationSec).toBeCloseTo(3 * getMinStepDurationSec(step));
  });
});

describe('findStepIndex', () => {
  it.each([
    [-1, 0],
    [1.9, 0],
    [2, 1],
    [99, 1],
  ])('maps %d s to index %i', (timeSec, expectedIndex) => {
    expect(findStepIndex([{ startSec: 0 }, { startSec: 2 }], timeSec)).toBe(expectedIndex);
  });
});
