import { lesson } from '../../../src/content/topics/queue-positions/lesson';
import { createCircle } from '../../../src/scene';
import { findLessonFaults } from './lesson-faults';

const OFFSCREEN_STORY = {
  kind: 'story',
  steps: [{ text: 'Look.', shapes: [createCircle({ id: 'dot', radius: 5, x: 200 })] }],
};

it.each([
  ['has no recap section', lesson.slice(0, -1)],
  ['has 0 examples', lesson.filter((section) => section.kind !== 'example')],
  ['has an example before its idea', [...lesson].reverse()],
  ['outside [150, 240]', lesson.slice(0, 2)],
  ['picture exceeds the frame', [OFFSCREEN_STORY, ...lesson]],
])('findLessonFaults reports "%s"', (expectedFault, script) => {
  expect(findLessonFaults(script).join('\n')).toContain(expectedFault);
});
