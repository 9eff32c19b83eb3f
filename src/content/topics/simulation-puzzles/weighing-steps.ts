import { appendNote } from '../../../diagrams/note';
import { applyMotion, type Shape, type Step } from '../../../scene';
import { playFrames } from '../../play-frames';
import { formatCount } from '../../text';
import { buildCoinPile, buildThreePiles, listWeighingFrames } from './coin-weighings';
import { listChainLinks } from './weighing-chain';
import type { Weighing } from './weighing-plan';

export function buildThreePilesStep(weighing: Weighing): Step {
  const { candidateCount } = weighing;
  return {
    text: 'A balance can tip left, tip right or stay level. So make three piles, as equal as you can.',
    frames: [
      buildCoinPile(candidateCount),
      buildCoinPile(candidateCount, 'left'),
      buildCoinPile(candidateCount, 'right'),
    ],
    shapes: buildThreePiles(weighing),
  };
}

function describeOutcome({ panCount, asideCount }: Weighing): string {
  if (asideCount === 0) return 'If one side goes up, it has the light coin.';
  if (asideCount > panCount) return 'If they balance, the third pile has the light coin.';
  return 'The light side goes up. If they balance, pick the third pile.';
}

function describeWeighing(weighing: Weighing): string {
  const { panCount, remainingCount } = weighing;
  const conclusion = remainingCount === 1 ? 'Found it!' : `At worst, ${remainingCount} coins are left.`;
  return `Weigh ${panCount} against ${panCount}. ${describeOutcome(weighing)} ${conclusion}`;
}

export function buildWeighingSteps(weighings: readonly Weighing[]): Step[] {
  const links = listChainLinks([...weighings.map(({ candidateCount }) => candidateCount), 1]);
  return weighings.map((weighing, index) =>
    playFrames(
      describeWeighing(weighing),
      listWeighingFrames(weighing).map((frame, frameIndex) => [
        ...frame,
        ...applyMotion(links.slice(0, index + frameIndex + 1).flat(), { syncWord: 'light' }),
      ]),
    ),
  );
}

/** States the largest number of coins for which weighingCount weighings are sufficient. */
export function buildLowerBoundStep(weighingCount: number, shapes: readonly Shape[]): Step {
  const maxCoinCount = 3 ** weighingCount;
  const product = weighingCount === 1 ? '3' : `3${' × 3'.repeat(weighingCount - 1)} = ${maxCoinCount}`;
  const weighingsText = formatCount(weighingCount, 'weighing');
  return {
    text: `A weighing can end only three ways. So ${weighingsText} can check at most ${product} coins.`,
    shapes: appendNote(shapes, { text: `${weighingsText}: up to ${maxCoinCount} coins`, syncWord: 'check' }),
  };
}
