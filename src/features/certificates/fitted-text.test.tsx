import { fireEvent, render, screen } from '@testing-library/react-native';

import { FittedText } from './fitted-text';

function createLayoutEvent(width: number) {
  return { nativeEvent: { layout: { width } } };
}

it.each([
  { textWidth: 100, expectedScale: 1 },
  { textWidth: 500, expectedScale: 0.5 },
])(
  'scales text of width $textWidth by $expectedScale in a parent of width 250',
  async ({ textWidth, expectedScale }) => {
    await render(<FittedText>Mia</FittedText>);
    await fireEvent(screen.root, 'layout', createLayoutEvent(250));
    await fireEvent(screen.getByText('Mia'), 'layout', createLayoutEvent(textWidth));
    expect(screen.getByText('Mia')).toHaveStyle({ transform: [{ scale: expectedScale }] });
  },
);
