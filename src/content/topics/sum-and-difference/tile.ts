import { buildBarModel, type Bar } from '../../../diagrams/bar-model';
import { createSprite, type Shape } from '../../../scene';
import { buildPlankBody } from './planks';

const bars: Bar[] = [
  {
    segments: [
      { id: 'long', value: 5, label: '?', tone: 'blue' },
      { id: 'extra', value: 3, label: 6, tone: 'orange' },
    ],
  },
  { segments: [{ id: 'short', value: 5, label: '?', tone: 'pink' }] },
];

export const tile: Shape[] = [
  ...buildBarModel({ bars, maxValue: 8, width: 170, rowPitch: 48, buildBody: buildPlankBody }),
  createSprite({ id: 'saw', name: 'carpentry-saw', x: 56, y: 48, size: 54 }),
];
