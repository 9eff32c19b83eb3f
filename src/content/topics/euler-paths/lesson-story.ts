import { buildCharacter } from '../../../diagrams/character';
import { animateRouteTrace, buildRouteTrace, type RouteTrace } from '../../../diagrams/route-trace';
import { buildSpeechBubble } from '../../../diagrams/story';
import { getItem } from '../../../domain/lists';
import {
  createGroup,
  createPolyline,
  createSprite,
  sequenceShapes,
  TONES,
  WHITE,
  type Point,
  type Shape,
} from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { ceiling, house, incompleteTrail } from './lesson-graphs';

const CAT = { id: 'Cat', name: 'Cat', x: -128, y: 16, size: 74 } as const;
const MOUSE = { id: 'Mouse', name: 'Mouse', x: 132, y: 16, size: 64 } as const;

function getSkyPoint({ x, y }: Point): Point {
  return { x, y: y * 1.05 - 197 };
}

const cat = buildCharacter(CAT);
const mouse = buildCharacter(MOUSE);
// The sprite points up and to the right, and a rotated marker must face up.
const rocket = createGroup({
  id: 'rocket',
  children: [createSprite({ id: 'sprite', name: 'rocket', size: 44, rotation: -45 })],
});
const parkedRocket: Shape = { ...rocket, x: -46, y: -40, scaleX: 2, scaleY: 2 };
const stars = house.vertices.map((vertex) =>
  createSprite({ id: `star-${vertex.name}`, name: 'star', size: 36, ...getSkyPoint(vertex) }),
);
const plannedLines = createPolyline({
  id: 'plan',
  points: getItem(house.trails, 0).map(getSkyPoint),
  stroke: WHITE,
  isDashed: true,
  entrance: 'fade',
});

function createFlight(trail: readonly Point[]): RouteTrace {
  return {
    id: 'glitter',
    points: trail.map(getSkyPoint),
    marker: rocket,
    isMarkerRotated: true,
    color: TONES.pink.bright,
    strokeWidth: 8,
    background: [cat, mouse, plannedLines],
    foreground: stars,
  };
}

const failedFlight = createFlight(incompleteTrail);
const completeFlight = createFlight(getItem(house.trails, 0));
const missingLine = createPolyline({
  id: 'missing',
  points: ceiling.map(getSkyPoint),
  stroke: TONES.yellow.bright,
  strokeWidth: 6,
  isDashed: true,
  syncWord: 'line',
});

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Captain Cat’s rocket paints the sky. But the paint never turns off!',
      shapes: [
        cat,
        mouse,
        parkedRocket,
        buildSpeechBubble({ speaker: mouse, text: 'Paint me a house, please!', fontSize: 26 }),
      ],
    },
    {
      text: 'Mouse wants this star house, with no line painted two times.',
      shapes: [cat, mouse, plannedLines, ...sequenceShapes(stars), parkedRocket],
    },
    { text: 'Easy, says Cat, and starts at the very top. Zoom!', ...animateRouteTrace(failedFlight) },
    {
      text: 'Oh no! One line is missing, and Cat is stuck.',
      shapes: [
        ...buildRouteTrace({
          ...failedFlight,
          marker: { ...rocket, emphasis: 'shake' },
          foreground: [missingLine, ...stars],
        }),
        buildSpeechBubble({ speaker: mouse, text: 'Eek!' }),
      ],
    },
  ],
};

const cheeringCharacters = [CAT, MOUSE].map((character) =>
  buildCharacter({ ...character, isCheering: true }),
);

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'This time, Cat starts at an odd star, and ends at the other one.',
      ...animateRouteTrace(completeFlight),
    },
    {
      text: 'A whole house in one stroke! Now it is your turn.',
      shapes: [
        ...buildRouteTrace({ ...completeFlight, background: cheeringCharacters }),
        createSprite({ id: 'cheese', name: 'cheese-wedge', size: 64, y: -172, syncWord: 'house' }),
        createSprite({ id: 'party', name: 'party-popper', size: 76, y: -36, syncWord: 'stroke' }),
      ],
    },
  ],
};
