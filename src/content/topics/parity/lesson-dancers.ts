import { buildPairs } from '../../../diagrams/pairs';
import { createSpriteTokens } from '../../../diagrams/token-row';
import { applyMotion, translateShapes, type Shape } from '../../../scene';

const PITCH = 62;
const DANCER_SIZE = 50;

export const crabs = createSpriteTokens({ id: 'crab', name: 'crab', count: 5, size: DANCER_SIZE });
const turtles = createSpriteTokens({ id: 'turtle', name: 'turtle', count: 3, size: DANCER_SIZE });

export function buildCrabPairs(crabCount: number): Shape[] {
  return buildPairs({ id: 'crabs', tokens: crabs.slice(0, crabCount), pitch: PITCH });
}

export const separateGroups = [
  ...translateShapes(buildCrabPairs(crabs.length), { x: -68 }),
  ...translateShapes(buildPairs({ id: 'turtles', tokens: turtles, pitch: PITCH }), { x: 99 }),
];

/** The turtles are reversed, so that the unpaired turtle joins the unpaired crab. */
export const joinedGroups = buildPairs({
  id: 'crabs',
  tokens: [...crabs, ...applyMotion(turtles, { arcHeight: 24 }).reverse()],
  pitch: PITCH,
});

export function emphasizeUnpairedDancers(shapes: readonly Shape[], emphasis: Shape['emphasis']): Shape[] {
  return shapes.map((shape) => (['crab-4', 'turtle-2'].includes(shape.id) ? { ...shape, emphasis } : shape));
}
