import { arrangeRow } from '../../../diagrams/token-row';
import {
  createGroup,
  createLabel,
  createPolygon,
  createRect,
  TONES,
  type Shape,
  type Tone,
} from '../../../scene';

const ROOF_POINTS = [
  { x: -32, y: -30 },
  { x: 0, y: -60 },
  { x: 32, y: -30 },
];

function buildHut(hutNumber: number, tone: Tone): Shape {
  const { bright, tint } = TONES[tone];
  const children = [
    createRect({ id: 'wall', y: 6, width: 54, height: 72, radius: 3, fill: tint, stroke: bright }),
    createPolygon({ id: 'roof', points: ROOF_POINTS, fill: bright, stroke: bright }),
    createRect({ id: 'door', y: 25, width: 22, height: 34, radius: 4, fill: bright }),
    createLabel({ id: 'number', text: hutNumber, y: -10, fontSize: 25 }),
  ];
  return createGroup({ id: `hut-${hutNumber}`, children });
}

/** The first three huts and the last one, with an ellipsis for the others. */
export function buildBeachHuts(firstNumber: number, lastNumber: number): Shape[] {
  const ellipsis = createLabel({ id: 'ellipsis', text: '…', fontSize: 32 });
  const firstHuts = [
    buildHut(firstNumber, 'red'),
    buildHut(firstNumber + 1, 'yellow'),
    buildHut(firstNumber + 2, 'green'),
  ];
  return arrangeRow([...firstHuts, ellipsis, buildHut(lastNumber, 'purple')], 4);
}
