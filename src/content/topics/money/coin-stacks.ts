import { buildCoin, COIN_STYLES, type CoinValue } from '../../../diagrams/coins';
import { buildBadge } from '../../../diagrams/marks';
import { fitShapes, getBounds, getHeight, MAX_SCENE_HEIGHT, SCENE_WIDTH, type Shape } from '../../../scene';

/** The distance from a coin's centre to the top of the next coin in a stack, which keeps its value visible. */
const STACK_CLEARANCE = 9;
const STACK_PITCH = 58;
const MAX_STACK_SCALE = 1.3;

function buildStack(way: readonly CoinValue[], wayIndex: number): Shape[] {
  const x = wayIndex * STACK_PITCH;
  let y = 0;
  const coins = way.map((value, index) => {
    y += STACK_CLEARANCE + COIN_STYLES[value].radius;
    return buildCoin({ id: `way-${wayIndex}-${index}`, value, x, y, sequenceIndex: index });
  });
  return [
    buildBadge({
      id: `count-${wayIndex}`,
      text: wayIndex + 1,
      tone: 'green',
      x,
      y: -8,
      scaleX: 1.1,
      scaleY: 1.1,
    }),
    ...coins,
  ];
}

/** The first visibleCount stacks, at the positions and scale that fit all the ways. */
export function buildStacks(ways: readonly CoinValue[][], visibleCount: number): Shape[] {
  const stacks = ways.map(buildStack);
  const height = Math.min(MAX_SCENE_HEIGHT, MAX_STACK_SCALE * getHeight(getBounds(stacks.flat())));
  const visibleShapeCount = stacks.slice(0, visibleCount).flat().length;
  return fitShapes(stacks.flat(), { width: SCENE_WIDTH, height }).slice(0, visibleShapeCount);
}
