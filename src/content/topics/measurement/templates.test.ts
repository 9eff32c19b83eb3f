import { countBy, range, sumBy } from 'es-toolkit';

import { describeSolvers } from '../../../../test/describe-solvers';
import { readText } from '../../../../test/read-question';
import { filterByIdPrefix } from '../../../diagrams/shape-ids';
import { getBounds, getHeight, getShape, getWidth } from '../../../scene';
import { templates } from './templates';

function getLabelValue(label) {
  return Number(readText(label));
}

function listLabels(shapes) {
  return shapes.filter(({ drawing }) => drawing.kind === 'label');
}

function getEdgeLength({ localBounds }) {
  return Math.abs(getWidth(localBounds) - getHeight(localBounds));
}

describeSolvers(templates, {
  'read-the-scale': ({ question: { picture } }) => {
    const liquid = getShape(getShape(picture.shapes, 'gauge').drawing.children, 'liquid');
    const topLabel = listLabels(picture.shapes).at(-1);
    return [Math.round((getLabelValue(topLabel) * getBounds([liquid]).top) / topLabel.y)];
  },

  'ruler-offset': ({ question: { picture } }) => {
    const { left, right } = getBounds([getShape(picture.shapes, 'fish')]);
    const ticks = listLabels(getShape(picture.shapes, 'ruler').drawing.children);
    return [ticks.slice(1).filter((tick, index) => ticks[index].x >= left && tick.x <= right).length];
  },

  'mixed-units': ({ numbers: [meterCount, extraCm, cutCm] }) => {
    const centimeters = [...range(meterCount).flatMap(() => range(100)), ...range(extraCm)];
    return [centimeters.slice(cutCm).length];
  },

  'longest-trail': ({ question: { choices } }) => {
    const lengths = choices.map(({ shapes }) =>
      sumBy(
        shapes.filter(({ id }) => id.includes('edge')),
        getEdgeLength,
      ),
    );
    return choices.filter((_, index) => lengths[index] === Math.max(...lengths)).map(({ id }) => id);
  },

  'glued-strips': ({ numbers: [blueCm, pinkCm, overlapCm] }) =>
    range(blueCm, 40).filter(
      (length) =>
        range(length)
          .slice(-pinkCm)
          .filter((position) => position < blueCm).length === overlapCm,
    ),

  'shared-road': ({ numbers: [boatPosition, tentPosition, treeToBoatM] }) => [
    range(boatPosition)
      .slice(-treeToBoatM)
      .filter((position) => position < tentPosition).length,
  ],

  'tile-perimeter': ({ question: { picture } }) => {
    const { data } = getShape(getShape(picture.shapes, 'deck').drawing.children, 'squares').drawing;
    const tiles = data.match(/[^MZ]+/g).map((subpath) => subpath.split('L'));
    const edges = tiles.flatMap((corners) => corners.map((corner, index) => [corner, corners.at(index - 1)]));
    return [
      Object.values(countBy(edges, (edge) => edge.sort().join())).filter((count) => count === 1).length,
    ];
  },

  'staircase-perimeter': ({ numbers: [widthM], question: { picture } }) => {
    const unitLength = getWidth(getShape(picture.shapes, 'staircase').localBounds) / widthM;
    const edges = filterByIdPrefix(picture.shapes, 'edge');
    return [Math.round(sumBy(edges, getEdgeLength) / unitLength)];
  },
});
