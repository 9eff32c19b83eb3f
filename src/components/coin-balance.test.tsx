import { render, screen } from '@testing-library/react-native';

import { advanceTimers } from '../../test/render-app';
import { CoinBalance } from './coin-balance';

jest.useFakeTimers();

describe('CoinBalance', () => {
  it.each([
    { elapsedMs: 499, expectedText: '100' },
    { elapsedMs: 500, expectedText: '102' },
    { elapsedMs: 1000, expectedText: '110' },
  ])(
    'shows $expectedText at $elapsedMs ms after a change from 100 to 110',
    async ({ elapsedMs, expectedText }) => {
      await render(<CoinBalance coinBalance={100} delayMs={500} />);
      await screen.rerender(<CoinBalance coinBalance={110} delayMs={500} />);

      await advanceTimers(elapsedMs);

      expect(screen.getByLabelText('Balance: 110 coins')).toHaveTextContent(expectedText);
    },
  );
});
