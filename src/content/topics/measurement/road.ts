import { buildBarModel, type Bar } from '../../../diagrams/bar-model';
import { buildBracket } from '../../../diagrams/bracket';
import {
  createCircle,
  createLabel,
  createRect,
  createSprite,
  INK,
  TONES,
  translateShapes,
} from '../../../scene';
import type { Shape, SpriteName } from '../../../scene';

const ROAD_WIDTH = 270;
const ROAD_Y = -34;

export interface Road {
  toTreeM: number;
  sharedM: number;
  blueM: number;
  pinkM: number;
  totalM: number;
}

/** Four landmarks above two overlapping distances. sharedLabel is shown on the highlighted overlap. */
export function buildRoad(
  { toTreeM, sharedM, blueM, pinkM, totalM }: Road,
  sharedLabel: string | number,
): Shape[] {
  const unitWidth = ROAD_WIDTH / totalM;
  const stops: { name: SpriteName; x: number }[] = [
    { name: 'hut', x: 0 },
    { name: 'palm-tree', x: toTreeM * unitWidth },
    { name: 'tent', x: blueM * unitWidth },
    { name: 'sailboat', x: ROAD_WIDTH },
  ];
  const landmarks = stops.flatMap(({ name, x }) => [
    createSprite({ id: name, name, x, y: ROAD_Y - 27, size: 40 }),
    createCircle({ id: `${name}-dot`, x, y: ROAD_Y, radius: 4.5, fill: INK }),
  ]);
  const bars: Bar[] = [
    { segments: [{ id: 'blue', value: blueM, label: `${blueM} m`, tone: 'blue' }] },
    {
      startValue: toTreeM,
      segments: [{ id: 'pink', value: pinkM, label: `${pinkM} m`, tone: 'pink', sequenceIndex: 2 }],
    },
  ];
  const barShapes = buildBarModel({ bars, maxValue: totalM, width: ROAD_WIDTH, rowPitch: 41 });
  const shared = { x: (toTreeM + sharedM / 2) * unitWidth, y: ROAD_Y };
  const highlight = [
    createRect({
      id: 'shared',
      ...shared,
      width: sharedM * unitWidth,
      height: 22,
      fill: TONES.green.bright,
      entrance: 'grow-right',
    }),
    createLabel({ id: 'shared-label', ...shared, text: sharedLabel, fontSize: 17 }),
  ];
  return [
    createRect({
      id: 'road',
      y: ROAD_Y,
      width: ROAD_WIDTH + 16,
      height: 14,
      radius: 7,
      fill: TONES.yellow.tint,
    }),
    ...translateShapes([...highlight, ...landmarks], { x: -ROAD_WIDTH / 2 }),
    ...barShapes,
    ...buildBracket({ id: 'total', around: barShapes, side: 'below', label: `${totalM} m`, tone: 'purple' }),
  ];
}
