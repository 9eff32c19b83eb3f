import { combinations, range, sum, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { listPermutations } from '../../../domain/lists';
import { templates } from './templates';

const ALL_CODES = combinations(range(10), 3).flatMap(listPermutations);

function listChoiceIds({ choices }) {
  return choices.map(({ id }) => id);
}

function findShapes({ picture }, idPattern) {
  return picture.shapes.filter(({ id }) => idPattern.test(id));
}

function readNumbers(question, idPattern) {
  return findShapes(question, idPattern).map(readText).map(Number);
}

/** Returns the words of the vocabulary in their order of occurrence. */
function findWords(text, vocabulary) {
  return text.match(/\w+/g).filter((word) => vocabulary.includes(word));
}

/** parseClue returns a predicate on a candidate. */
function filterByClues(candidates, clues, parseClue) {
  return clues.map(parseClue).reduce((remaining, predicate) => remaining.filter(predicate), candidates);
}

describeSolvers(templates, {
  'order-from-clues': ({ text, question }) => {
    const names = listChoiceIds(question);
    const rankings = filterByClues(listPermutations(names), question.clues, (clue) => {
      const [first, second] = findWords(clue, names);
      const [higher, lower] = clue.includes('higher') ? [first, second] : [second, first];
      return (ranking) => ranking.indexOf(higher) < ranking.indexOf(lower);
    });
    const offset = text.includes('second') ? 1 : 0;
    return rankings.map((ranking) => ranking.at(text.includes('highest') ? offset : -1 - offset));
  },

  'owner-from-not-clues': ({ text, question }) => {
    const names = listChoiceIds(question);
    const snacks = ['carrot', 'cookie', 'doughnut', 'pear'];
    const assignments = filterByClues(listPermutations(names), question.clues, (clue) => {
      const snackIndexes = findWords(clue, snacks).map((snack) => snacks.indexOf(snack));
      return (owners) => snackIndexes.every((index) => !clue.includes(owners[index]));
    });
    return assignments.map((owners) => owners[snacks.indexOf(findWords(text, snacks)[0])]);
  },

  'seat-from-neighbours': ({ question, numbers: [askedSeat, givenSeat] }) => {
    const names = listChoiceIds(question);
    const seatings = filterByClues(listPermutations(names), question.clues, (clue) => (seating) => {
      const [seat, otherSeat] = findWords(clue, names).map((name) => seating.indexOf(name) + 1);
      if (clue.includes('in seat')) return seat === givenSeat;
      const isTrue = clue.includes('next to') ? Math.abs(seat - otherSeat) === 1 : [1, 4].includes(seat);
      return isTrue !== clue.includes('not');
    });
    return seatings.map((seating) => seating[askedSeat - 1]);
  },

  'match-two-features': ({ text, question }) => {
    const names = ['Cat', 'Dog', 'Pig'];
    const colors = ['red', 'blue', 'yellow'];
    const snacks = ['carrot', 'cookie', 'pear'];
    const candidates = listPermutations(colors).flatMap((colorOrder) =>
      listPermutations(snacks).map((snackOrder) =>
        names.map((name, index) => [name, colorOrder[index], snackOrder[index]]),
      ),
    );
    const crews = filterByClues(candidates, question.clues, (clue) => {
      const [subject, ...features] = findWords(clue, [...names, ...colors, ...snacks]);
      const isNegated = / not? /.test(clue);
      return (crew) => {
        const subjectWords = crew.find((pilot) => pilot.includes(subject));
        const hasFeature = subjectWords.some((word) => features.includes(word));
        return hasFeature !== isNegated;
      };
    });
    return crews.map((crew) => crew[names.indexOf(findWords(text, names)[0])].slice(1).join('-'));
  },

  'row-from-counts': ({ question }) => {
    const columnLabels = findShapes(question, /^column-count/);
    const rowLabels = findShapes(question, /^row-count/);
    const crosses = findShapes(question, /^mark-/);
    const [arrow] = findShapes(question, /^asked-row$/);
    const askedRow = rowLabels.findIndex(({ y }) => Math.abs(y - arrow.y) < 1);
    const [tops, middles, bottoms] = rowLabels.map((rowLabel) => {
      const freeColumns = columnLabels.filter(
        ({ x }) => !crosses.some((cross) => cross.x === x && cross.y === rowLabel.y),
      );
      return combinations(freeColumns, Number(readText(rowLabel)));
    });
    const candidates = tops.flatMap((top) =>
      middles.flatMap((middle) => bottoms.map((bottom) => [top, middle, bottom])),
    );
    const grids = filterByClues(candidates, columnLabels, (column) => {
      const expectedCount = Number(readText(column));
      return (rows) => rows.filter((row) => row.includes(column)).length === expectedCount;
    });
    return uniq(
      grids.map((rows) => columnLabels.map((column) => Number(rows[askedRow].includes(column))).join('')),
    );
  },

  'hidden-aliens': ({ question }) => {
    const rocks = findShapes(question, /^rock-/);
    const rockIndexes = range(rocks.length);
    const countBits = (mask, indexes) => sum(indexes.map((index) => (mask >> index) & 1));
    const masks = filterByClues(range(2 ** rocks.length), findShapes(question, /-text$/), (label) => {
      const expectedCount = Number(readText(label));
      const neighborIndexes = rockIndexes.filter(
        (index) => Math.hypot(rocks[index].x - label.x, rocks[index].y - label.y) < 80,
      );
      return (mask) => countBits(mask, neighborIndexes) === expectedCount;
    });
    return masks.map((mask) => countBits(mask, rockIndexes));
  },

  'one-true-statement': ({ question }) =>
    listChoiceIds(question).filter((culprit) => {
      const trueClues = question.clues.filter((clue) => {
        const [speaker, claim] = clue.split(':');
        return claim.replace(' me', ` ${speaker}`).includes(culprit) !== claim.includes('not');
      });
      return trueClues.length === 1;
    }),

  'lock-code': ({ question }) => {
    const codes = filterByClues(
      ALL_CODES,
      findShapes(question, /^score-/).map(readText),
      (clue, rowIndex) => {
        const guess = readNumbers(question, new RegExp(`^guess-${rowIndex}`));
        const correctCount = ['None', 'Just one', 'Just two'].findIndex((start) => clue.startsWith(start));
        const exactCount = clue.includes('right place') ? correctCount : 0;
        return (code) =>
          guess.filter((digit) => code.includes(digit)).length === correctCount &&
          guess.filter((digit, index) => code[index] === digit).length === exactCount;
      },
    );
    return codes.map((code) => code.join(''));
  },
});
