import { fireEvent, render, screen } from '@testing-library/react-native';

import { NumberPad } from './number-pad';

describe.each(['regular', 'compact'] as const)('NumberPad with the %s layout', (layout) => {
  async function pressKey(value: string, keyName: string) {
    const handlers = { onChange: jest.fn((updateValue) => updateValue(value)), onSubmit: jest.fn() };
    await render(<NumberPad layout={layout} maxLength={3} {...handlers} />);
    await fireEvent.press(screen.getByRole('button', { name: keyName }));
    return handlers;
  }

  it.each([...'0123456789'])('appends the digit %s', async (digit) => {
    const { onChange } = await pressKey('4', digit);

    expect(onChange).toHaveReturnedWith(`4${digit}`);
  });

  it('keeps a value of maxLength unchanged', async () => {
    const { onChange } = await pressKey('123', '4');

    expect(onChange).toHaveReturnedWith('123');
  });

  it('removes the last digit on Delete', async () => {
    const { onChange } = await pressKey('123', 'Delete');

    expect(onChange).toHaveReturnedWith('12');
  });

  it('calls onSubmit for an empty value', async () => {
    const { onSubmit } = await pressKey('', 'Submit');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});
