import { buildCharacter } from '../../../diagrams/character';
import { layOutStack, projectPosition, type StackLayout } from '../../../diagrams/cube-layout';
import { buildCubes, listCubes, type Cube, type HeightMap } from '../../../diagrams/cube-stack';
import { buildSpeechBubble } from '../../../diagrams/story';
import { applyMotion, createSprite, sequenceShapes, type Point, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { isCubeHidden, measureStack } from './height-map';
import { buildVisibleCubeBadges } from './tower-pictures';

export const LOOKOUT: HeightMap = [
  [3, 2, 1],
  [2, 1, 0],
  [1, 0, 0],
];

const lionLayout = layOutStack(measureStack(LOOKOUT), { height: 178, x: -88, y: -48 });
const rabbitLayout = layOutStack(measureStack(LOOKOUT), { height: 178, x: 88, y: -48 });

function getTowerTopPoint(layout: StackLayout, level: number): Point {
  return projectPosition(layout, { row: 0.5, column: 0.5, level });
}

const lionCubes = listCubes(LOOKOUT, 'blue');
const lionLookout = buildCubes(lionCubes, lionLayout);
const lion = buildCharacter({ id: 'Lion', name: 'Lion', size: 66, ...getTowerTopPoint(lionLayout, 3) });
const scene = [...lionLookout, lion];
const countBadges = buildVisibleCubeBadges(LOOKOUT, lionLayout);

const rabbitCubes = listCubes(LOOKOUT, 'purple').map((cube, index): Cube => {
  const id = `rabbit-cube-${index}`;
  return isCubeHidden(LOOKOUT, cube) ? { ...cube, id, tone: 'pink' } : { ...cube, id };
});
const outerCubes = rabbitCubes.filter((cube) => cube.tone === 'purple');
const innerCubes = rabbitCubes.filter((cube) => cube.tone === 'pink');
const hollowLookout = buildCubes(outerCubes, rabbitLayout);
const collapsedLookout = buildCubes(
  outerCubes.map((cube) => ({ ...cube, level: 0 })),
  rabbitLayout,
);

const rabbit = buildCharacter({ id: 'Rabbit', name: 'Rabbit', size: 66, x: 140, y: 18 });
const watchingRabbit: Shape = { ...rabbit, x: 80, y: 0 };
const highRabbit: Shape = { ...rabbit, ...getTowerTopPoint(rabbitLayout, 3), arcHeight: 50 };
const fallenRabbit: Shape = { ...rabbit, ...getTowerTopPoint(rabbitLayout, 1), rotation: 24 };

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'High on the mountain, Lion builds a lookout from big ice cubes.',
      shapes: sequenceShapes(scene, { entrance: 'drop' }),
    },
    {
      text: 'Rabbit wants one just the same. She counts the cubes that she can see.',
      shapes: [
        ...scene,
        { ...watchingRabbit, entrance: 'slide-left' },
        ...sequenceShapes(countBadges, { syncWord: 'counts' }),
        buildSpeechBubble({ speaker: watchingRabbit, text: '6 cubes!', fontSize: 26, syncWord: 'see' }),
      ],
    },
    {
      text: 'She fetches 6 cubes, sticks them together with snow, and hops on top.',
      shapes: [
        ...scene,
        ...sequenceShapes(hollowLookout, { entrance: 'drop' }),
        { ...highRabbit, syncWord: 'hops' },
      ],
      frames: [[...scene, rabbit]],
    },
    {
      text: 'Crash! Down it all comes. What did Rabbit miss?',
      shapes: [
        ...scene,
        ...collapsedLookout,
        fallenRabbit,
        createSprite({ id: 'dizzy', name: 'dizzy', size: 44, x: 150, y: -150, syncWord: 'Down' }),
        buildSpeechBubble({ speaker: fallenRabbit, text: 'But it looked\nthe same!', syncWord: 'What' }),
      ],
    },
  ],
};

const solidLookout = buildCubes(rabbitCubes, rabbitLayout);
const cheeringRabbit = buildCharacter({
  id: 'Rabbit',
  name: 'Rabbit',
  size: 66,
  isCheering: true,
  ...getTowerTopPoint(rabbitLayout, 3),
});

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Rabbit builds again. This time, the 4 hidden cubes go in first.',
      shapes: [
        ...scene,
        ...sequenceShapes(buildCubes(innerCubes, rabbitLayout), { entrance: 'drop', syncWord: 4 }),
        rabbit,
      ],
    },
    {
      text: 'With all 10 cubes, her lookout stands strong. Now it is your turn!',
      frames: [
        [...scene, ...applyMotion(solidLookout, { entrance: 'drop' }), rabbit],
        [...scene, ...solidLookout, highRabbit],
      ],
      shapes: [
        ...scene,
        ...solidLookout,
        cheeringRabbit,
        buildSpeechBubble({ speaker: cheeringRabbit, text: 'What a view!' }),
      ],
    },
  ],
};
