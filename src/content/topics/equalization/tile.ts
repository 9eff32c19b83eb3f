import { buildArrow } from '../../../diagrams/arrow';
import type { Shape } from '../../../scene';
import { buildAcorn, buildSack } from './acorn';

export const tile: Shape[] = [
  buildSack({ id: 'giver', label: 10, tone: 'blue', x: -60, size: 68 }),
  buildSack({ id: 'receiver', label: 4, tone: 'pink', x: 60, size: 68 }),
  ...buildArrow({ id: 'arrow', from: { x: -32, y: -68 }, to: { x: 32, y: -68 }, bend: 14 }),
  buildAcorn({ id: 'acorn', x: -5, y: -16, size: 44, rotation: 12 }),
];
