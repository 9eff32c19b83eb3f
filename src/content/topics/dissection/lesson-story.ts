import { buildCharacter } from '../../../diagrams/character';
import { buildSpeechBubble } from '../../../diagrams/story';
import { applyMotion, createPath, getShape, sequenceShapes, TONES, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildShare, buildWholeCake, COMPACT_SHARE, LONG_SHARE } from './lesson-cake';

const CAKE_Y = -254;

const castProps = [
  { id: 'Pig', name: 'Pig', x: -112, size: 78 },
  { id: 'Bear', name: 'Bear', x: 0, size: 84 },
  { id: 'Mouse', name: 'Mouse', x: 112, size: 72 },
] as const;
const cast = castProps.map(buildCharacter);
const pig = getShape(cast, 'Pig');
const bear = getShape(cast, 'Bear');
const mouse = getShape(cast, 'Mouse');

const cake = buildWholeCake({ x: 0, y: -196 });
const cut = createPath({
  id: 'cut',
  data: 'M-36 -260V-178H82',
  stroke: TONES.purple.main,
  strokeWidth: 7,
  entrance: 'draw',
  syncWord: 'cuts',
});
const longShare = buildShare('long', LONG_SHARE, { x: -90, y: CAKE_Y });
const compactShare = buildShare('compact', COMPACT_SHARE, { x: 106, y: CAKE_Y + 18 });
const shares = [...longShare, ...compactShare];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! Bear has baked an apple cake for Pig and Mouse.',
      shapes: [...cast, ...applyMotion(cake, { entrance: 'drop', syncWord: 'baked' })],
    },
    {
      text: 'Bear cuts it, sneezes, and the knife goes round a corner!',
      shapes: [pig, { ...bear, emphasis: 'shake', syncWord: 'sneezes' }, mouse, ...cake, cut],
    },
    {
      text: 'Not fair, squeaks Mouse. Pig’s piece is longer, and taller too!',
      shapes: [
        pig,
        bear,
        { ...mouse, emphasis: 'hop' },
        ...shares,
        buildSpeechBubble({ speaker: mouse, text: 'Not fair!', fontSize: 26, syncWord: 'squeaks' }),
      ],
    },
    {
      text: 'Does Pig really have more cake? Let us find out.',
      shapes: [...cast, ...shares, buildSpeechBubble({ speaker: bear, text: 'Who has more?' })],
    },
  ],
};

function moveShareToOwner(share: Shape[], owner: Shape): Shape[] {
  return sequenceShapes(
    share.map((square) => ({ ...square, x: owner.x, y: -60, scaleX: 0.4, scaleY: 0.4, opacity: 0 })),
  );
}

const cheeringCast = castProps.map((props) => buildCharacter({ ...props, isCheering: true }));

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'So Bear’s sneeze made a fair cut after all!',
      shapes: [
        ...cheeringCast,
        ...shares,
        buildSpeechBubble({ speaker: mouse, text: 'Half each!', fontSize: 26, syncWord: 'fair' }),
      ],
    },
    {
      text: 'Munch, munch, all gone. Oh dear, poor Bear! Now it is your turn!',
      frames: [[...cast, ...moveShareToOwner(longShare, pig), ...moveShareToOwner(compactShare, mouse)]],
      shapes: [
        ...cast,
        buildSpeechBubble({
          speaker: bear,
          text: 'Wait!\nWhere is my piece?',
          fontSize: 28,
          maxWidth: 280,
          syncWord: 'Oh',
        }),
      ],
    },
  ],
};
