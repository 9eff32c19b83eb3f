import { getItem } from '../../../domain/lists';
import { markGreen, markPink, type Shape, type Step } from '../../../scene';
import { playFrames } from '../../play-frames';
import { buildSwapResult, buildSwapScene, type SwapScene } from './swap-scene';

/** Swaps every pear and totals the strawberries. `loads` is the result of listSwapLoads. */
export function buildPearSwapSteps(
  scene: SwapScene,
  loads: readonly Shape[][],
  equation: { expression: string; result: number },
): Step[] {
  return [
    playFrames(
      `Swap each pear for ${markPink(scene.berriesPerPear)} strawberries. The scale stays level.`,
      loads.map((load) => buildSwapScene(scene, load, 'pear')),
    ),
    {
      text: `That makes ${equation.expression} = ${markGreen(equation.result)} strawberries.`,
      shapes: buildSwapResult(scene, getItem(loads, -1), equation),
    },
  ];
}
