import { buildBracket } from '../../../diagrams/bracket';
import { buildPill } from '../../../diagrams/card';
import { buildCharacter, type CharacterName } from '../../../diagrams/character';
import type { Picture } from '../../../domain/template';
import { createGroup, createLabel, createSprite, TONES } from '../../../scene';
import type { Shape, SpriteName, Tone } from '../../../scene';
import { buildPlankBody } from './planks';

const CRATE_SIZE = { width: 72, height: 46 };
const CRATE_X = 48;
const OWNER_X = 124;
const ITEM_POSES = [
  { x: -19, y: -32, rotation: -16 },
  { x: 19, y: -32, rotation: 16 },
  { x: 0, y: -37, rotation: 0 },
];

interface CrateScene {
  leftName: CharacterName;
  rightName: CharacterName;
  /** The side whose crate has the question mark. */
  askedSide: 'left' | 'right';
  item: SpriteName;
  /** The label of a bracket above both crates. */
  total?: number;
  /** Shown below the crates. */
  note: string;
}

function buildCrate(item: SpriteName, tone: Tone, x: number, isAsked: boolean): Shape {
  const questionMark = createLabel({ id: 'label', text: '?', y: -2, fontSize: 28, color: TONES[tone].main });
  const children = [
    ...ITEM_POSES.map((pose, index) => createSprite({ id: `item-${index}`, name: item, size: 34, ...pose })),
    ...buildPlankBody({ tone }, CRATE_SIZE),
    ...(isAsked ? [questionMark] : []),
  ];
  return createGroup({ id: `${tone}-crate`, x, y: -CRATE_SIZE.height / 2, origin: { x: 0, y: 0 }, children });
}

/** The picture of a question: two characters whose crates hide how many items they hold. */
export function buildCratePicture({
  leftName,
  rightName,
  askedSide,
  item,
  total,
  note,
}: CrateScene): Picture {
  const crates = [
    buildCrate(item, 'blue', -CRATE_X, askedSide === 'left'),
    buildCrate(item, 'pink', CRATE_X, askedSide === 'right'),
  ];
  const totalProps = { id: 'crate-total', around: crates, side: 'above', tone: 'grey' } as const;
  return {
    shapes: [
      buildCharacter({ id: leftName, name: leftName, x: -OWNER_X, size: 66 }),
      buildCharacter({ id: rightName, name: rightName, x: OWNER_X, size: 66 }),
      ...crates,
      ...(total === undefined ? [] : buildBracket({ ...totalProps, label: `${total} together` })),
      buildPill({ id: 'crate-note', text: note, tone: 'yellow', y: 27 }),
    ],
    description: `${leftName} and ${rightName} each have a full crate. The ${askedSide} one has a question mark on it.`,
  };
}
