import { readText } from '../../test/read-question';
import { getBounds, getShape } from '../scene';
import { buildGauge, getTickY } from './gauge';

const gauge = { instrument: 'jug', intervalCount: 10, valuePerInterval: 2, labelPeriod: 5, levelIndex: 7 };

it.each(['jug', 'thermometer'])('fills a %s up to the tick at levelIndex', (instrument) => {
  const { children } = getShape(buildGauge({ ...gauge, instrument }), 'gauge').drawing;

  expect(getBounds([getShape(children, 'liquid')]).top).toBe(getTickY(gauge, 7));
});

it('labels one tick per labelPeriod', () => {
  const labels = buildGauge(gauge).filter(({ drawing }) => drawing.kind === 'label');

  expect(labels.map(readText)).toEqual(['0', '10', '20']);
});
