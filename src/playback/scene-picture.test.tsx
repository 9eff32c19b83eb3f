import { render, screen } from '@testing-library/react-native';

import { createGroup, createLabel, createRect, createSprite } from '../scene';
import { getCommonScale, ScenePicture } from './scene-picture';

jest.unmock('react-native-svg');

const limits = { maxWidth: 100, maxHeight: 100 };
const children = [
  createRect({ id: 'card', width: 40, height: 40, stroke: '#000000', isDashed: true }),
  createSprite({ id: 'frog', name: 'frog', size: 32 }),
  createLabel({ id: 'count', text: 4 }),
];
const shapes = [createGroup({ id: 'group', children })];

describe('ScenePicture', () => {
  it('exposes the description as its accessible name', async () => {
    await render(<ScenePicture shapes={shapes} description="A frog on a card" {...limits} />);

    expect(screen.getByRole('img', { name: 'A frog on a card' })).toBeOnTheScreen();
  });

  it('is hidden from screen readers without a description', async () => {
    await render(<ScenePicture shapes={shapes} {...limits} />);

    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('getCommonScale', () => {
  it('returns the scale of the largest picture', () => {
    const pictures = [44, 194].map((width) => [createRect({ id: 'bar', width, height: 10 })]);

    expect(getCommonScale(pictures, limits)).toBe(0.5);
  });
});
