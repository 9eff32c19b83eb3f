import { buildPill } from '../../../diagrams/card';
import { buildCharacterHead } from '../../../diagrams/character';
import { attachVerdict } from '../../../diagrams/choice-review';
import { getCellCenter } from '../../../diagrams/grid';
import { buildBadge, buildCountBadges } from '../../../diagrams/marks';
import { parsePolyomino } from '../../../diagrams/polyomino';
import { buildPiece } from '../../../diagrams/polyomino-piece';
import { getItem } from '../../../domain/lists';
import { sequenceShapes, type Shape, type Tone } from '../../../scene';
import { buildExample } from '../../build-example';
import type { LessonScript, NarratedSection } from '../../lesson-script';
import { fillTheHole } from './fill-the-hole';
import { buildShare, COMPACT_SHARE, LONG_SHARE } from './lesson-cake';
import { ending, story } from './lesson-story';
import { buildMosaic, pairHalves } from './mosaic';
import { sparePiece } from './spare-piece';
import { wholeAndHalfSquares } from './whole-and-half-squares';

const PIG_CENTER = { x: -76, y: 0 };
const MOUSE_CENTER = { x: 92, y: 0 };

const heads = [
  buildCharacterHead({ id: 'Pig', name: 'Pig', size: 54, x: PIG_CENTER.x, y: -76 }),
  buildCharacterHead({ id: 'Mouse', name: 'Mouse', size: 54, x: MOUSE_CENTER.x, y: -76 }),
];
const pigShare = buildShare('long', LONG_SHARE, PIG_CENTER);
const mouseShare = buildShare('compact', COMPACT_SHARE, MOUSE_CENTER);
const shares = [...heads, ...mouseShare, ...pigShare];
const rearrangedShares = [
  ...heads,
  ...mouseShare,
  ...sequenceShapes(buildShare('long', COMPACT_SHARE, PIG_CENTER), { arcHeight: 16 }),
];

function buildCaption(text: string, syncWord: string): Shape {
  return buildPill({ id: text, text, fontSize: 20, x: 0, y: 84, syncWord });
}

const idea: NarratedSection = {
  kind: 'idea',
  steps: [
    { text: 'A shape can fool your eyes. So count the squares.', shapes: shares },
    {
      text: 'Count along with me. Pig’s long piece has 6 squares.',
      shapes: [...shares, ...buildCountBadges(pigShare, 'blue')],
    },
    {
      text: 'Mouse’s piece looks smaller, but it has 6 squares too!',
      shapes: [...shares, ...buildCountBadges(pigShare, 'blue'), ...buildCountBadges(mouseShare, 'purple')],
    },
    {
      text: 'Watch Pig’s squares move. The shape changes, but the amount stays the same.',
      shapes: [...rearrangedShares, buildCaption('New shape, same amount', 'amount')],
    },
    {
      text: 'The two parts are equal, so each one is half of the cake.',
      shapes: [...shares, buildCaption('2 equal parts: halves', 'equal')],
    },
  ],
};

const TONES_BY_SYMBOL: Record<string, Tone> = { a: 'blue', b: 'pink', c: 'yellow', d: 'purple' };
const CAKE_LAYOUT = { rowCount: 3, columnCount: 4, cellSize: 36 };

function buildFourPieces(pattern: string): { pieces: Shape[]; sizes: Shape[] } {
  const parts = Object.entries(TONES_BY_SYMBOL).map(([symbol, tone]) => ({
    id: `${pattern}-${symbol}`,
    tone,
    cells: parsePolyomino(pattern, symbol),
  }));
  const sizes = parts.map(({ id, tone, cells }) =>
    buildBadge({
      id: `${id}-size`,
      text: cells.length,
      tone,
      ...getCellCenter(CAKE_LAYOUT, getItem(cells, 0)),
    }),
  );
  return {
    pieces: sequenceShapes(parts.map((part) => buildPiece({ ...part, layout: CAKE_LAYOUT }))),
    sizes: sequenceShapes(sizes),
  };
}

const unequalCake = buildFourPieces('aabb/aabc/aadd');
const equalCake = buildFourPieces('aabb/acdb/ccdd');
const quarters = [...attachVerdict(equalCake.pieces, true), ...equalCake.sizes];

const mistake: NarratedSection = {
  kind: 'mistake',
  steps: [
    {
      text: 'This cake is cut into four pieces. Is each piece a quarter?',
      shapes: [...unequalCake.pieces, buildCaption('Quarters?', 'Is')],
    },
    {
      text: 'No! Count the squares. These pieces are not equal.',
      shapes: [
        ...attachVerdict(unequalCake.pieces, false),
        ...unequalCake.sizes,
        buildCaption('Not equal', 'not'),
      ],
    },
    {
      text: 'Cut it another way, so that every piece has 3 squares. Four equal parts are quarters.',
      shapes: [...quarters, buildCaption('Quarters!', 'Four')],
    },
  ],
};

const gem = buildMosaic(['◢■■◣', '◥■■◤'], 'pink');

const recap: NarratedSection = {
  kind: 'recap',
  steps: [
    {
      text: 'Moving the pieces never changes the amount. So count the squares.',
      frames: [shares],
      shapes: [...rearrangedShares, buildCaption('New shape, same amount', 'amount')],
    },
    {
      text: 'Two half squares make one whole square.',
      frames: [[...gem.grid, ...gem.wholes, ...gem.halves]],
      shapes: [...gem.grid, ...gem.wholes, ...pairHalves(gem.halves, 66)],
    },
    {
      text: 'And halves or quarters must always be equal parts.',
      shapes: [...quarters, buildCaption('Equal parts', 'equal')],
    },
  ],
};

export const lesson: LessonScript = [
  story,
  idea,
  mistake,
  buildExample(fillTheHole, { patternIndex: 0, turnCount: 0, holeColumn: 2 }),
  buildExample(wholeAndHalfSquares, { designIndex: 2, stretch: 2 }),
  buildExample(sparePiece, { tilingIndex: 3, spareIndex: 3, turnCount: 2 }),
  recap,
  ending,
];
