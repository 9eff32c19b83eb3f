import { sum } from 'es-toolkit';

import { buildCharacter } from '../../../diagrams/character';
import { buildHighlight } from '../../../diagrams/marks';
import { buildSpeechBubble } from '../../../diagrams/story';
import { arrangeArray, createSpriteTokens } from '../../../diagrams/token-row';
import { getItem } from '../../../domain/lists';
import {
  createEllipse,
  createGroup,
  createRect,
  createSprite,
  getShape,
  sequenceShapes,
  TONES,
  translateShapes,
  WHITE,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';

const FRIENDS = [
  { id: 'Pig', name: 'Pig', x: -116 },
  { id: 'Lion', name: 'Lion', x: 0 },
  { id: 'Mouse', name: 'Mouse', x: 116 },
] as const;

function buildPicnic(isCheering: boolean): Shape[] {
  const friends = FRIENDS.map((friend) => buildCharacter({ ...friend, y: -52, size: 80, isCheering }));
  const cloth = createRect({
    id: 'cloth',
    y: -18,
    width: 348,
    height: 80,
    radius: 16,
    fill: TONES.blue.bright,
  });
  const plates = FRIENDS.map(({ id, x }) =>
    createEllipse({ id, x, y: -18, radiusX: 55, radiusY: 36, fill: WHITE }),
  );
  return [createGroup({ id: 'blanket', children: [cloth, ...plates], entrance: 'fade' }), ...friends];
}

const picnic = buildPicnic(false);
const berries = createSpriteTokens({ id: 'berry', name: 'strawberry', count: 14, size: 28 });
const displayedBerries = translateShapes(arrangeArray(berries, { columnCount: 7, pitch: 46 }), {
  y: -270,
}).map((berry) => ({ ...berry, scaleX: 1.6, scaleY: 1.6 }));

/** Puts shareSizes[index] berries on the plate of FRIENDS[index]. */
function arrangeShares(shareSizes: readonly number[]): Shape[] {
  return shareSizes.flatMap((shareSize, index) => {
    const startIndex = sum(shareSizes.slice(0, index));
    const share = arrangeArray(berries.slice(startIndex, startIndex + shareSize), {
      columnCount: shareSize / 2,
      pitch: 24,
      rowPitch: 27,
    });
    return translateShapes(share, { x: getItem(FRIENDS, index).x, y: -32 });
  });
}

function addTray(shapes: readonly Shape[]): Shape[] {
  return [
    buildHighlight({ id: 'tray', around: shapes, tone: 'blue', padding: 4, entrance: 'fade' }),
    ...shapes,
  ];
}

const unfairShares = arrangeShares([4, 8, 2]);
const fairShares = arrangeShares([4, 4, 4]);
const remainingBerries = addTray(translateShapes(displayedBerries.slice(-2), { x: -115 }));
const bee = createSprite({ id: 'bee', name: 'honeybee', x: 85, y: -220, size: 64, entrance: 'slide-left' });

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Three friends have picked 14 strawberries for a picnic.',
      shapes: [...picnic, ...addTray(sequenceShapes(displayedBerries))],
    },
    {
      text: 'Lion hands them out. Some for you, and lots for me!',
      shapes: [
        ...picnic,
        ...sequenceShapes(unfairShares),
        buildSpeechBubble({
          speaker: getShape(picnic, 'Lion'),
          text: 'Lots for me!',
          fontSize: 28,
          syncWord: 'me',
        }),
      ],
    },
    {
      text: 'Mouse has only 2. That is not fair! Let us help them share.',
      shapes: [
        ...picnic,
        ...unfairShares,
        buildSpeechBubble({ speaker: getShape(picnic, 'Mouse'), text: 'Only 2?', fontSize: 32 }),
      ],
    },
  ],
};

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Back at the picnic, everyone has 4. Who gets the 2 left over?',
      shapes: [...picnic, ...fairShares, ...remainingBerries],
    },
    {
      text: 'Not you, Lion! The bee does. Now it is your turn.',
      shapes: [
        ...buildPicnic(true),
        ...fairShares,
        ...remainingBerries,
        bee,
        buildSpeechBubble({ speaker: { ...bee, y: bee.y + 10 }, text: 'Yum!', syncWord: 'bee' }),
      ],
    },
  ],
};
