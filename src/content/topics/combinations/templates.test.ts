import { cartesianProduct, range, uniq } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { listPermutations } from '../../../domain/lists';
import { TONES, WHITE } from '../../../scene';
import { SWATCHES } from './swatches';
import { templates } from './templates';

function getFill({ drawing }) {
  return drawing.kind === 'group' ? getFill(drawing.children[0]) : drawing.fill;
}

function getFillByFigureName(name) {
  const [{ tone }] = Object.values(SWATCHES).filter(({ figureName }) => figureName === name);
  return TONES[tone].bright;
}

function listFills(question, idPrefix) {
  return filterByIdPrefix(question.picture.shapes, idPrefix).map(getFill);
}

function listOutfits(question) {
  return cartesianProduct(uniq(listFills(question, 'hat')), uniq(listFills(question, 'scarf')));
}

function listOrderedPairs(count) {
  return cartesianProduct(range(count), range(count)).filter(([first, second]) => first !== second);
}

describeSolvers(templates, {
  'one-from-either-shelf': ({ question }) => {
    const sprites = question.picture.shapes.filter(({ drawing }) => drawing.kind === 'sprite');
    return [uniq(sprites.map(({ drawing }) => drawing.name)).length];
  },

  'two-part-outfits': ({ question }) => [listOutfits(question).length],

  'three-part-meals': ({ numbers }) => [cartesianProduct(...numbers.map((count) => range(count))).length],

  'outfits-with-forbidden-pairs': ({ text, question }) => {
    const forbiddenOutfits = [...text.matchAll(/(\w+) hat with the (\w+) scarf/g)].map(([, hat, scarf]) =>
      [hat, scarf].map(getFillByFigureName).join(),
    );
    return [listOutfits(question).filter((outfit) => !forbiddenOutfits.includes(outfit.join())).length];
  },

  handshakes: ({ numbers: [friendCount, doneCount = 0] }) => {
    const pairs = uniq(listOrderedPairs(friendCount).map((pair) => pair.sort().join()));
    return [pairs.slice(doneCount).length];
  },

  'cards-both-ways': ({ numbers: [friendCount, homeCardCount = 0] }) => [
    [...listOrderedPairs(friendCount), ...cartesianProduct(range(friendCount), range(homeCardCount))].length,
  ],

  'photo-orders': ({ question }) => {
    const seatings = listPermutations(filterByIdPrefix(question.picture.shapes, 'stool'));
    return [
      seatings.filter(([catStool]) => catStool.drawing.children.some(({ id }) => id === 'star')).length,
    ];
  },

  'flag-colorings': ({ question }) => {
    const paints = listFills(question, 'pot');
    const flags = cartesianProduct(
      ...listFills(question, 'stripe').map((fill) => (fill === WHITE ? paints : [fill])),
    );
    return [flags.filter((fills) => fills.every((fill, index) => fill !== fills[index + 1])).length];
  },
});
