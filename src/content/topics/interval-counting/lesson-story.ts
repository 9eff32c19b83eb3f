import { buildCard } from '../../../diagrams/card';
import { buildCharacter } from '../../../diagrams/character';
import { buildFloorLine } from '../../../diagrams/floor-line';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createCircle,
  createGroup,
  createPath,
  createRect,
  createSprite,
  markBlue,
  markGreen,
  markPink,
  sequenceShapes,
  TONES,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const FLOOR_HEIGHT = 74;
const floorLine = buildFloorLine({
  floorCount: 4,
  floorHeight: FLOOR_HEIGHT,
  width: 280,
  stepsPerFlight: 10,
});
const DOOR_TONES = ['blue', 'green', 'orange', 'pink'] as const;
const facade = createRect({
  id: 'facade',
  y: -141,
  width: 338,
  height: 310,
  radius: 4,
  fill: TONES.blue.tint,
  stroke: TONES.blue.bright,
  entrance: 'fade',
});
const roof = createPath({ id: 'roof', data: 'M-176 -294L-152 -316H152L176 -294Z', fill: TONES.red.bright });
const bed = [
  createRect({ id: 'bed', x: 94, y: -155, width: 90, height: 12, radius: 5, fill: TONES.purple.main }),
  createRect({ id: 'pillow', x: 120, y: -166, width: 38, height: 14, radius: 7, fill: WHITE }),
];
const doors = DOOR_TONES.flatMap((tone, floorIndex) => {
  const y = -floorIndex * FLOOR_HEIGHT - 28;
  return [
    createRect({
      id: `door-${floorIndex}`,
      x: -114,
      y,
      width: 34,
      height: 52,
      radius: 6,
      fill: TONES[tone].bright,
    }),
    createCircle({ id: `knob-${floorIndex}`, x: -104, y, radius: 3, fill: WHITE }),
  ];
});
const decor = createGroup({ id: 'decor', children: [roof, ...bed, ...doors], entrance: 'fade' });
const house = [facade, floorLine.building, decor, ...floorLine.flights];

const mouse = buildCharacter({ id: 'Mouse', name: 'Mouse', x: 120, y: -3 * FLOOR_HEIGHT, size: 48 });
const lion = buildCharacter({ id: 'Lion', name: 'Lion', x: 96, y: -2 * FLOOR_HEIGHT, size: 54 });
const sleepingLion = { ...lion, x: 56, y: lion.y - 32, rotation: 90 };
const snore = createSprite({ id: 'snore', name: 'zzz', x: 148, y: -206, size: 32 });
const scene = [...house, mouse, sleepingLion, snore];
const wakingScene = [...house, mouse, lion];

const courierParts = [
  buildCharacter({ id: 'Panda', name: 'Panda', size: 54 }),
  createSprite({ id: 'cake', name: 'birthday-cake', x: -34, y: -36, size: 46 }),
];

function buildCourier(floor: number): Shape {
  const landing = getItem(floorLine.landings, floor - 1);
  return createGroup({
    id: 'courier',
    ...landing,
    origin: { x: 0, y: 0 },
    children: courierParts,
    entrance: 'slide-right',
  });
}

/** The courier on `floor`, with the number of steps climbed so far. */
function buildClimbFrame(floor: number): Shape[] {
  const text = `${(floor - 1) * 10} steps`;
  return [
    ...scene,
    buildCard({ id: 'step-count', text, tone: 'pink', x: 90, y: -26, height: 34 }),
    buildCourier(floor),
  ];
}

const balloons = [-120, -84, -48, -12].map((x) =>
  createSprite({ id: `balloon-${x}`, name: 'balloon', x, y: -262, size: 52 }),
);

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Hello! Panda brings a birthday cake for Mouse, who lives on floor ${markBlue(4)}.`,
      shapes: [...scene, buildCourier(1)],
    },
    {
      text: `Panda climbs from floor 1 to floor ${markBlue(2)}. That takes 10 steps.`,
      shapes: buildClimbFrame(2),
    },
    {
      text: `Panda thinks: ${markBlue(4)} is double ${markBlue(2)}, so I need 20 steps in all.`,
      shapes: [
        ...buildClimbFrame(2),
        buildSpeechBubble({ speaker: buildCourier(2), text: 'Halfway there!' }),
      ],
    },
    {
      text: 'He stops after step 20 and shouts: Happy birthday!',
      frames: [buildClimbFrame(3)],
      shapes: [
        ...buildClimbFrame(3),
        buildSpeechBubble({ speaker: buildCourier(3), text: 'Happy birthday!', syncWord: 'shouts' }),
      ],
    },
    {
      text: `Oh no, he woke up Lion! This is only floor ${markBlue(3)}. What went wrong?`,
      shapes: [
        ...wakingScene,
        { ...buildCourier(3), emphasis: 'shake' },
        buildSpeechBubble({ speaker: lion, text: 'ROAR!', fontSize: 28 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: `Panda tiptoes up all ${markPink(3)} flights. That is ${markGreen(30)} steps.`,
      frames: [1, 2, 3].map(buildClimbFrame),
      shapes: buildClimbFrame(4),
    },
    {
      text: 'Happy birthday, Mouse! Now it is your turn.',
      shapes: [...buildClimbFrame(4), ...sequenceShapes(balloons)],
    },
  ],
};
