import { isEqual, range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { listDrawnParts, listMatchingChoiceIds } from '../../../../test/drawn-parts';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { templates } from './templates';

const FIGURE_PATTERN = /circle|triangle|square|star|heart|diamond/;

function readFigures(shapes) {
  return listDrawnParts(shapes, FIGURE_PATTERN).map((part) => ({
    ...part,
    name: part.id.match(FIGURE_PATTERN)[0],
  }));
}

function readFeatures(shapes) {
  const figures = readFigures(shapes);
  return [figures[0].name, figures[0].fill, figures.length];
}

// For each figure of result, the layers of source that its shape and its fill come from.
function listSourceIndexes(source, result) {
  return result.map(({ name, fill }) => [
    source.findIndex((figure) => figure.name === name),
    source.findIndex((figure) => figure.fill === fill),
  ]);
}

// The direction from the water to the animal, in eighths of a turn.
function readBearing(pond, name) {
  const [water] = listDrawnParts(pond, /water/);
  const [animal] = listDrawnParts(pond, new RegExp(name));
  return Math.round(Math.atan2(animal.y - water.y, animal.x - water.x) / (Math.PI / 4));
}

function solvePondSequence(question, names) {
  const shownPonds = filterByIdPrefix(question.picture.shapes, 'pond').map((pond) => [pond]);
  return listMatchingChoiceIds(question, (shapes) =>
    names.every((name) => {
      const bearings = [...shownPonds, shapes].map((pond) => readBearing(pond, name));
      return uniq(range(3).map((index) => (bearings[index + 1] - bearings[index] + 16) % 8)).length === 1;
    }),
  );
}

describeSolvers(templates, {
  'odd-one-out': ({ question }) =>
    listMatchingChoiceIds(question, (shapes) => {
      const others = question.choices
        .filter((choice) => choice.shapes !== shapes)
        .map((choice) => readFeatures(choice.shapes));
      return readFeatures(shapes).some((value, index) => {
        const otherValues = uniq(others.map((features) => features[index]));
        return otherValues.length === 1 && otherValues[0] !== value;
      });
    }),

  'exact-twin': ({ question }) => {
    const readHouse = (shapes) => shapes.map(({ drawing, x }) => ({ drawing, side: Math.sign(x) }));
    return listMatchingChoiceIds(question, (shapes) =>
      isEqual(readHouse(shapes), readHouse(question.picture.shapes)),
    );
  },

  'counting-clues': ({ question, text, numbers: [exactCount, total] }) => {
    const [, exactName, largerName, smallerName] = text.match(
      /exactly \d (\w+)s\. It has more (\w+)s than (\w+)s/,
    );
    return listMatchingChoiceIds(question, (shapes) => {
      const figures = readFigures(shapes);
      const countFigures = (name) => figures.filter((figure) => figure.name === name).length;
      return (
        countFigures(exactName) === exactCount &&
        countFigures(largerName) > countFigures(smallerName) &&
        figures.length === total
      );
    });
  },

  'same-change': ({ question }) => {
    const figures = readFigures(question.picture.shapes);
    const rule = listSourceIndexes(figures.slice(0, 2), figures.slice(2, 4));
    return listMatchingChoiceIds(question, (shapes) =>
      isEqual(listSourceIndexes(figures.slice(4), readFigures(shapes)), rule),
    );
  },

  'next-hop': ({ question }) => solvePondSequence(question, ['Frog']),

  'missing-cell': ({ question }) => {
    const [gap] = listDrawnParts(question.picture.shapes, /slot/);
    const alignedFigures = readFigures(question.picture.shapes).filter(
      ({ x, y }) => Math.abs(x - gap.x) < 1 || Math.abs(y - gap.y) < 1,
    );
    return listMatchingChoiceIds(question, (shapes) => {
      const [candidate] = readFigures(shapes);
      return alignedFigures.every(({ name, fill }) => name !== candidate.name && fill !== candidate.fill);
    });
  },

  'growing-dots': ({ question, numbers: [targetNumber] }) => {
    const counts = [1, 2, 3].map(
      (number) => listDrawnParts(question.picture.shapes, new RegExp(`^dot-${number}`)).length,
    );
    // Quadratic extrapolation, which does not assume that the growth is constant.
    while (counts.length < targetNumber) counts.push(3 * counts.at(-1) - 3 * counts.at(-2) + counts.at(-3));
    return [counts.at(-1)];
  },

  'two-hoppers': ({ question }) => solvePondSequence(question, ['Frog', 'Rabbit']),
});
