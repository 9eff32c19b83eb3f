import { buildPill } from '../../../diagrams/card';
import { buildDealing, buildRingHeadings, type Dealing } from '../../../diagrams/counter-rings';
import { createSpriteTokens } from '../../../diagrams/token-row';
import { createSprite, type Shape, type Tone } from '../../../scene';

export function buildPies(pies: { pieCount: number; applesPerPie: number; roundCount?: number }): Shape[] {
  const { pieCount, applesPerPie, roundCount } = pies;
  const dealing: Dealing = {
    counterCount: pieCount * applesPerPie,
    ringCount: pieCount,
    ringCapacity: applesPerPie,
    sprite: 'red-apple',
    order: roundCount === undefined ? 'group' : 'share',
  };
  const headings = buildRingHeadings(dealing, (index) =>
    createSprite({ id: `pie-${index}`, name: 'pie', size: 52 }),
  );
  return [...headings, ...buildDealing(dealing, roundCount)];
}

export function buildRecipeRow({
  id,
  count,
  text,
  tone,
  y,
}: {
  id: string;
  count: number;
  text: string;
  tone: Tone;
  y: number;
}): Shape[] {
  const pies = createSpriteTokens({ id, name: 'pie', count, size: 42 }).map((pie, index) => ({
    ...pie,
    x: 24 - (count - 1 - index) * 41,
    y,
  }));
  return [...pies, buildPill({ id: `${id}-apples`, text, tone, x: 104, y })];
}
