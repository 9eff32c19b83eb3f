import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import {
  createRect,
  createSprite,
  scaleShapes,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { BATTERY_VALUE, buildRobot, buildTrack, getTileX, STORY_NUMBERS } from './lesson-track';
import { buildSignRow, type Connector } from './sign-row';

const PANEL_CENTER = { x: 52, y: -258 };

function buildPanel(signs: readonly Connector[]): Shape[] {
  const panel = createRect({
    id: 'panel',
    ...PANEL_CENTER,
    width: 240,
    height: 84,
    radius: 18,
    fill: WHITE,
    stroke: TONES.purple.bright,
    strokeWidth: 5,
  });
  return [
    panel,
    ...translateShapes(scaleShapes(buildSignRow({ numbers: STORY_NUMBERS, signs }), 1.15), PANEL_CENTER),
  ];
}

const mouseProps = { id: 'Mouse', name: 'Mouse', x: -138, y: -24, size: 76 } as const;
const mouse = buildCharacter({ ...mouseProps, entrance: 'slide-right' });
const cheeringMouse = buildCharacter({ ...mouseProps, isCheering: true });
const track = buildTrack();
const plusScene = [mouse, ...track, ...buildPanel(['+', '+'])];
const crashedRobot: Shape = { ...buildRobot(11), rotation: -24, arcHeight: 0 };

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Mouse has a hungry robot. It wants the battery on number 7.',
      shapes: [
        mouse,
        ...track,
        buildRobot(5),
        buildSpeechBubble({
          speaker: buildRobot(5),
          text: 'Lunch!',
          fontSize: 26,
          syncWord: 'wants',
        }),
      ],
    },
    {
      text: 'These cards tell it how to hop. But the signs have fallen off!',
      shapes: [
        mouse,
        ...track,
        ...buildPanel(['?', '?']),
        buildRobot(5),
        buildSpeechBubble({ speaker: mouse, text: 'Oh no!', syncWord: 'signs' }),
      ],
    },
    {
      text: 'Mouse tries two plus signs. Hop, hop, all the way to 11!',
      frames: [
        [...plusScene, buildRobot(5)],
        [...plusScene, buildRobot(9, { syncWord: 'Hop' })],
      ],
      shapes: [...plusScene, buildRobot(11)],
    },
    {
      text: 'Crash! That is too far. Which sign should Mouse change?',
      shapes: [
        ...plusScene,
        crashedRobot,
        createSprite({ id: 'stars', name: 'dizzy', x: getTileX(10), y: -124, size: 58 }),
      ],
    },
  ],
};

const solvedScene = [...track, ...buildPanel(['+', '−'])];

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hop, hop! The robot lands on its lunch. Now it is your turn!',
      frames: [5, 9].map((value) => [mouse, buildRobot(value), ...solvedScene]),
      shapes: [
        cheeringMouse,
        buildRobot(BATTERY_VALUE),
        ...solvedScene,
        buildSpeechBubble({
          speaker: buildRobot(BATTERY_VALUE),
          text: 'Yum!',
          fontSize: 28,
          syncWord: 'lunch',
        }),
      ],
    },
  ],
};
