import { render, screen } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { buildTimeline, createCenteredBounds, createLabel } from '../scene';
import { SceneView } from './scene-view';

jest.unmock('react-native-svg');

const steps = ['A', 'B', 'C'].map((text) => ({ text, shapes: [createLabel({ id: text, text })] }));
const timings = [0, 1, 2].map((startSec) => ({ startSec, endSec: startSec + 1, wordStartsSec: [] }));
const tracks = buildTimeline(steps, timings);

function TestScene(props: { stepIndex: number; upcomingStepIndex: number }) {
  const timeSec = useSharedValue(props.stepIndex);
  return (
    <SceneView
      tracks={tracks}
      timeSec={timeSec}
      viewport={createCenteredBounds(40, 40)}
      scale={1}
      {...props}
    />
  );
}

describe('SceneView', () => {
  it.each([
    { title: 'the current step', stepIndex: 0, upcomingStepIndex: 0, expected: ['A'] },
    { title: 'the current and the upcoming step', stepIndex: 0, upcomingStepIndex: 1, expected: ['A', 'B'] },
    { title: 'the exiting and the entering shape', stepIndex: 2, upcomingStepIndex: 2, expected: ['B', 'C'] },
  ])('mounts only the tracks of $title', async ({ stepIndex, upcomingStepIndex, expected }) => {
    await render(<TestScene stepIndex={stepIndex} upcomingStepIndex={upcomingStepIndex} />);

    const labels = screen.container.queryAll((element) => element.type === 'RNSVGTSpan');
    expect(new Set(labels.map((label) => label.props.content))).toEqual(new Set(expected));
  });
});
