import { attachVerdict, sortChoices } from '../../../diagrams/choice-review';
import { TILE_FIGURES } from '../../../diagrams/figure-tile';
import { flipShape } from '../../../diagrams/rigid-motion';
import { getItem, getPermutation } from '../../../domain/lists';
import { scaleShapes, type Shape, type Step } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { buildMirrorScene, PLACEMENTS } from './mirror-scene';
import { buildTileChoice, describeTile, type Move } from './tile-moves';

const HALF_TURN: Move[] = ['turn', 'turn'];

function buildNearStep({
  scene,
  nearRing,
  nearFigure,
}: {
  scene: Shape[];
  nearRing: Shape;
  nearFigure: string;
}): Step {
  return { text: `The ${nearFigure} is close to the mirror.`, shapes: [...scene, nearRing] };
}

export const mirrorImage = defineTemplate({
  id: 'symmetry/mirror-image',
  title: 'In the mirror',
  kind: 'choice',
  params: { placementIndex: { min: 0, max: 2 }, figureOrder: { min: 0, max: 23 } },
  deriveModel: ({ placementIndex, figureOrder }) => {
    const placement = getItem(PLACEMENTS, placementIndex);
    const { orientation, nearCorner } = placement;
    const isVertical = orientation === 'vertical';
    const figures = getPermutation(TILE_FIGURES, figureOrder);
    const { mirror, tile, nearRing, slot } = buildMirrorScene(figures, placement);
    const wrongFlip: Move = isVertical ? 'horizontal' : 'vertical';
    return {
      orientation,
      wrongFlip,
      figures,
      nearFigure: getItem(figures, nearCorner),
      tile,
      nearRing,
      slot,
      scene: [mirror, tile],
    };
  },
  computeAnswer: ({ figures, orientation }) => describeTile(figures, [orientation]),
  buildQuestion: ({ scene, slot, figures, orientation }) => ({
    text: 'The blue bar is a mirror. What does the tile look like in the mirror?',
    picture: {
      shapes: scaleShapes([...scene, slot], orientation === 'vertical' ? 1 : 0.58),
      description: `A tile next to a ${orientation} mirror. ${describeTile(figures)}`,
    },
  }),
  buildChoices: ({ figures, orientation, wrongFlip }) =>
    sortChoices([[orientation], [wrongFlip], HALF_TURN, []].map((moves) => buildTileChoice(figures, moves))),
  buildHint: (model) => [
    buildNearStep(model),
    {
      text: 'What is close to the mirror stays close, straight across from where it was.',
      frames: [[...model.scene, model.nearRing, { ...model.nearRing, id: 'image-ring' }]],
      shapes: [
        ...model.scene,
        model.nearRing,
        flipShape({ ...model.nearRing, id: 'image-ring' }, model.orientation),
      ],
    },
  ],
  buildExplanation: (model) => {
    const { scene, tile, nearRing, orientation } = model;
    const copy: Shape = { ...tile, id: 'image', entrance: 'fade' };
    const image = flipShape(copy, orientation);
    return [
      buildNearStep(model),
      {
        text: 'A mirror flips the whole tile over, like this.',
        frames: [[...scene, copy, nearRing]],
        shapes: [...scene, image, nearRing],
      },
      {
        text: 'What is close to the mirror stays close, straight across from where it was.',
        shapes: [...scene, image, nearRing, flipShape({ ...nearRing, id: 'image-ring' }, orientation)],
      },
      {
        text: 'What is far stays far. This is the mirror picture.',
        shapes: [...scene, ...attachVerdict([image], true)],
      },
    ];
  },
  listMistakes: ({ figures, wrongFlip }) => [
    { answer: describeTile(figures), feedback: 'That tile has only slid across. A mirror flips it.' },
    { answer: describeTile(figures, HALF_TURN), feedback: 'That tile is turned, not flipped.' },
    {
      answer: describeTile(figures, [wrongFlip]),
      feedback: 'That tile is flipped, but not over this mirror.',
    },
  ],
});
