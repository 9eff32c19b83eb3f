import { buildArrow } from '../../../diagrams/arrow';
import { buildBaseTenBlocks } from '../../../diagrams/base-ten-blocks';
import { buildCharacter } from '../../../diagrams/character';
import { buildPlaceValueChart } from '../../../diagrams/place-value-chart';
import { arrangeRow } from '../../../diagrams/token-row';
import {
  createLabel,
  dimShapes,
  getShape,
  markBlue,
  markPink,
  scaleShapes,
  sequenceShapes,
  stackHorizontally,
  type Shape,
} from '../../../scene';
import { buildDigitCard } from './digit-cards';

export interface Digits {
  tens: number;
  ones: number;
}

type SwapStage = 'original' | 'cards-swapped' | 'tens-added' | 'ones-removed';

export function buildSwapScene({ tens, ones }: Digits): Shape[] {
  const cards = scaleShapes(arrangeRow([buildDigitCard(tens), buildDigitCard(ones)], 5), 1.5);
  const arrows = [
    ...buildArrow({ id: 'over', from: { x: -36, y: -44 }, to: { x: 36, y: -44 }, bend: 18, tone: 'blue' }),
    ...buildArrow({ id: 'under', from: { x: 36, y: 48 }, to: { x: -36, y: 48 }, bend: -18, tone: 'pink' }),
  ];
  const monkey = buildCharacter({ id: 'Monkey', name: 'Monkey', size: 76, isCheering: true });
  return stackHorizontally([[monkey], [...cards, ...arrows]], 24);
}

export function buildSwapChart({ tens, ones }: Digits, stage: SwapStage): Shape[] {
  const hasNewTens = stage === 'tens-added' || stage === 'ones-removed';
  const digits = stage === 'original' ? [tens, ones] : [ones, tens];
  const rods = buildBaseTenBlocks(10, ones);
  const cubes = buildBaseTenBlocks(1, ones);
  const newRods = sequenceShapes(rods.slice(tens));
  const tensColumn = [...rods.slice(0, tens), ...(hasNewTens ? newRods : [])];
  const onesColumn =
    stage === 'ones-removed' ? [...cubes.slice(0, tens), ...dimShapes(cubes.slice(tens))] : cubes;
  const cards = digits.map((digit) => buildDigitCard(digit, { arcHeight: digit === tens ? 26 : -26 }));
  const chart = buildPlaceValueChart({ cardRows: [cards], contents: [tensColumn, onesColumn] });
  const { y } = getShape(chart, `card-${tens}`);
  if (hasNewTens)
    chart.push(
      createLabel({
        id: 'gain-label',
        text: markBlue(`+${10 * (ones - tens)}`),
        x: -115,
        y,
        fontSize: 18,
        syncWord: 'more',
      }),
    );
  if (stage === 'ones-removed')
    chart.push(
      createLabel({
        id: 'loss-label',
        text: markPink(`−${ones - tens}`),
        x: 115,
        y,
        fontSize: 18,
        syncWord: 'less',
      }),
    );
  return chart;
}
