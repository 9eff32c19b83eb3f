import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Sheet } from './sheet';
import { Text } from './text';
import { DOUBLE_TAP_INTERVAL_MS } from './use-touch-guard';

jest.useFakeTimers();

async function renderSheet(isVisible: boolean) {
  const onClose = jest.fn();
  await render(
    <Sheet isVisible={isVisible} title="Hint" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  return { onClose };
}

describe('Sheet', () => {
  it('does not mount its children while isVisible is false', async () => {
    await renderSheet(false);

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('ignores a scrim tap within DOUBLE_TAP_INTERVAL_MS of opening', async () => {
    const { onClose } = await renderSheet(true);

    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('calls onClose on a scrim tap', async () => {
    const { onClose } = await renderSheet(true);
    await act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose on Android Back', async () => {
    const { onClose } = await renderSheet(true);

    await fireEvent(screen.getByLabelText('Hint'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
