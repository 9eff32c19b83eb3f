import { buildArrow } from '../../../diagrams/arrow';
import { buildPill } from '../../../diagrams/card';
import { buildFigureTile, TILE_FIGURES } from '../../../diagrams/figure-tile';
import { buildVerdict } from '../../../diagrams/marks';
import {
  buildMirrorLine,
  buildPin,
  buildTurnArrow,
  flipShape,
  rotateShape,
} from '../../../diagrams/rigid-motion';
import type { Shape } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { buildSandal } from './lesson-sandal';
import { ending, story } from './lesson-story';
import { mirrorImage } from './mirror-image';
import { punchedPaper } from './punched-paper';
import { turnedCopy } from './turned-copy';

const mirrorLine = buildMirrorLine({ id: 'line', orientation: 'vertical', length: 140 });
const turnGuide = [buildPin({ id: 'pin' }), ...buildTurnArrow('arrow', 82)];
const leftSandal = buildSandal({ id: 'left', x: -68 });
const copy: Shape = { ...leftSandal, id: 'copy', entrance: 'fade' };
const rightSandal = flipShape(copy, 'vertical');
const unflippedPair = [mirrorLine, leftSandal, copy];
const pair = [mirrorLine, leftSandal, rightSandal];
const starDistances = [-1, 1].flatMap((side) =>
  buildArrow({
    id: `distance${side}`,
    from: { x: side * 4, y: -45 },
    to: { x: side * 32, y: -45 },
    tone: 'blue',
    syncWord: 'stars',
  }),
);

function buildCaption(text: string, syncWord?: string): Shape {
  return buildPill({ id: text, text, x: 0, y: 92, syncWord });
}

function buildTurningSandal(quarterTurnCount: number): Shape[] {
  return [rotateShape({ ...leftSandal, x: 0 }, quarterTurnCount), ...turnGuide];
}

const figureTile = buildFigureTile({ id: 'tile', figures: TILE_FIGURES, size: 104 });

function buildTurningTile(quarterTurnCount: number): Shape[] {
  return [
    rotateShape(figureTile, quarterTurnCount),
    ...turnGuide,
    buildCaption('Heart, star, triangle, circle', 'Heart'),
  ];
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    {
      text: 'Put a mirror next to the left sandal.',
      shapes: [{ ...mirrorLine, syncWord: 'mirror' }, leftSandal],
    },
    {
      text: 'The mirror flips it over. Now we see a right sandal!',
      frames: [unflippedPair],
      shapes: [...pair, buildCaption('A flip swaps sides', 'Now')],
    },
    {
      text: 'They are mirror twins. Both stars are just as far from the line.',
      shapes: [...pair, ...starDistances, buildCaption('Mirror twins')],
    },
    {
      text: 'Fold along the mirror line, and the twins match exactly.',
      shapes: [...unflippedPair, buildCaption('They match!', 'match')],
    },
    {
      text: 'A turn is different. However far it turns, a left sandal stays a left sandal.',
      frames: [0, 1, 2, 3].map(buildTurningSandal),
      shapes: [...buildTurningSandal(4), buildCaption('A turn swaps nothing')],
    },
    { text: 'Follow the arrow round this tile. Heart, star, triangle, circle.', shapes: buildTurningTile(0) },
    {
      text: 'Turn the tile, and they still follow each other in the same order.',
      frames: [buildTurningTile(1)],
      shapes: buildTurningTile(2),
    },
  ],
};

const rotatedRightSandal = rotateShape(rightSandal, 2);

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'Mirror twins can trick you. Is this the same sandal, just turned round?',
      shapes: [leftSandal, rotatedRightSandal, buildCaption('Just turned?', 'same')],
    },
    {
      text: 'Turn it until both point up. No! The stars are on different sides.',
      frames: [
        [leftSandal, rotateShape(rightSandal, 1)],
        [leftSandal, rightSandal],
      ],
      shapes: [
        leftSandal,
        rightSandal,
        ...starDistances,
        buildVerdict({ id: 'verdict', isCorrect: false, x: 0, y: 10 }),
        buildCaption('Flipped, not turned'),
      ],
    },
  ],
};

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'A mirror or a fold swaps the sides. What is close to the line stays close.',
      frames: [unflippedPair],
      shapes: [...pair, buildCaption('A flip swaps sides')],
    },
    {
      text: 'A turn keeps every part in the same order.',
      frames: [0, 1].map(buildTurningSandal),
      shapes: [...buildTurningSandal(2), buildCaption('A turn swaps nothing')],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(mirrorImage, { placementIndex: 0, figureOrder: 0 }),
  buildExample(turnedCopy, { patternIndex: 0, startTurnCount: 0, turnCount: 2 }),
  buildExample(punchedPaper, { quarterIndex: 3, firstHoleIndex: 1, secondHoleIndex: 2 }),
  recap,
  ending,
];
