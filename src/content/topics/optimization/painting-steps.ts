import { appendEquation } from '../../../diagrams/equation';
import { markBlue, markGreen, markPink, markPurple, type Shape, type Step } from '../../../scene';
import { formatCount } from '../../text';
import { buildPaint, buildPainter, buildWall, type PainterName, type Work } from './tile-wall';

/** The painter, captioned with work.rate, and the tiles of `wall` that it paints in work.durationMin. */
function buildProgress(wall: readonly Shape[], name: PainterName, work: Work): Shape[] {
  return [...buildPainter(name, `${work.rate} a minute`), ...buildPaint(wall, name, work)];
}

export function buildSoloStep(name: PainterName, work: Work): Step {
  const tileCount = work.rate * work.durationMin;
  const wall = buildWall(tileCount);
  const expression = `${tileCount} ÷ ${work.durationMin}`;
  return {
    text: `${name} paints ${tileCount} tiles in ${work.durationMin} minutes. That is ${expression} = ${formatCount(work.rate, 'tile')} each minute.`,
    shapes: appendEquation([...wall, ...buildProgress(wall, name, work)], {
      id: `${name}-rate`,
      expression,
      result: work.rate,
      tone: name === 'Dog' ? 'blue' : 'pink',
    }),
  };
}

export function buildRateQuestionStep(dog: Work): Step {
  const wall = buildWall(dog.rate * dog.durationMin);
  return {
    text: 'How many tiles can they paint together in one minute?',
    shapes: [
      ...wall,
      ...buildProgress(wall, 'Dog', { ...dog, durationMin: 1 }),
      ...buildPainter('Monkey', '? a minute'),
    ],
  };
}

export function buildSharedSteps(dog: Work, monkey: Work, togetherMin: number): Step[] {
  const sharedRate = dog.rate + monkey.rate;
  const tileCount = sharedRate * togetherMin;
  const wall = buildWall(tileCount);
  function buildSharedWall(durationMin: number): Shape[] {
    return [
      ...wall,
      ...buildProgress(wall, 'Dog', { ...dog, durationMin }),
      ...buildProgress(wall, 'Monkey', { ...monkey, durationMin }),
    ];
  }
  const rateSum = `${markBlue(dog.rate)} + ${markPink(monkey.rate)}`;
  const expression = `${tileCount} ÷ ${markPurple(sharedRate)}`;
  const paintedWall = buildSharedWall(togetherMin);
  return [
    {
      text: `Together they paint ${rateSum} = ${markPurple(sharedRate)} tiles each minute.`,
      shapes: appendEquation(buildSharedWall(1), {
        id: 'shared-rate',
        expression: rateSum,
        result: sharedRate,
        tone: 'purple',
      }),
    },
    { text: 'Nobody rests, and no tile is painted two times. No plan is quicker.', shapes: paintedWall },
    {
      text: `Everything is done after ${expression} = ${markGreen(togetherMin)} minutes.`,
      shapes: appendEquation(paintedWall, { expression, result: togetherMin }),
    },
  ];
}
