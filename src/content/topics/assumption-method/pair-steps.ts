import { appendEquation } from '../../../diagrams/equation';
import { appendNote } from '../../../diagrams/note';
import { markBlue, markGreen, markPink, type Step } from '../../../scene';
import { buildAnimalPairs, buildPairAnswer, countPairLegs, type Pairing } from './animal-pairs';

function formatDivision(pairing: Pairing): string {
  return `${pairing.pairCount * countPairLegs(pairing)} ÷ ${markBlue(countPairLegs(pairing))}`;
}

export function buildFirstPairStep(pairing: Pairing): Step {
  const { top, bottom } = pairing;
  const equation = {
    id: 'pair-legs',
    expression: `${top.legCount} + ${bottom.legCount}`,
    result: countPairLegs(pairing),
  };
  return {
    text: `Pair one ${top.singular} with one ${bottom.singular}. Each pair has ${equation.expression} = ${markBlue(equation.result)} legs.`,
    shapes: appendEquation(buildAnimalPairs(pairing, 1), { ...equation, tone: 'blue' }),
  };
}

export function buildPairQuestionStep(pairing: Pairing): Step {
  const legTotal = pairing.pairCount * countPairLegs(pairing);
  return {
    text: `How many pairs like this have ${legTotal} legs in all?`,
    shapes: appendNote(buildAnimalPairs(pairing, 1), { text: `? × ${countPairLegs(pairing)} = ${legTotal}` }),
  };
}

export function buildAllPairsStep(pairing: Pairing): Step {
  const { pairCount } = pairing;
  const expression = formatDivision(pairing);
  return {
    text: `Make pairs until the legs run out. There are ${expression} = ${pairCount} pairs.`,
    shapes: appendEquation(buildAnimalPairs(pairing, pairCount), {
      id: 'pair-count',
      expression,
      result: pairCount,
      tone: 'orange',
    }),
  };
}

/** Concludes with the number of animals of the bottom species. */
export function buildBottomCountStep(pairing: Pairing): Step {
  const { bottom, pairCount } = pairing;
  return {
    text: `Each pair has one ${bottom.singular}, so there are ${markGreen(pairCount)} ${bottom.plural}.`,
    shapes: appendEquation(buildPairAnswer(pairing, ['bottom']), {
      id: 'pair-count',
      expression: formatDivision(pairing),
      result: pairCount,
    }),
  };
}

/** Concludes with the number of animals of the top species, paired or not. */
export function buildTopCountStep(pairing: Pairing): Step {
  const { top, pairCount, extraCount } = pairing;
  const equation = { expression: `${pairCount} + ${markPink(extraCount)}`, result: pairCount + extraCount };
  return {
    text: `Each pair has one ${top.singular}. With the extra ones, there are ${equation.expression} = ${markGreen(equation.result)} ${top.plural}.`,
    shapes: appendEquation(buildPairAnswer(pairing, ['top']), equation),
  };
}
