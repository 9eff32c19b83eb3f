import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { Button } from './button';
import { FeedbackProvider } from './feedback';

const play = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');

async function pressButton({ soundOn }) {
  await render(
    <FeedbackProvider soundOn={soundOn}>
      <Button label="Next" />
    </FeedbackProvider>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Next' }));
}

describe('FeedbackProvider', () => {
  beforeEach(() => jest.clearAllMocks());

  it.each([
    { soundOn: true, expectedPlayCount: 1 },
    { soundOn: false, expectedPlayCount: 0 },
  ])(
    'plays $expectedPlayCount sounds per tap when soundOn is $soundOn',
    async ({ soundOn, expectedPlayCount }) => {
      await pressButton({ soundOn });

      expect(play).toHaveBeenCalledTimes(expectedPlayCount);
    },
  );

  it('calls the permission-free haptics API of the platform', async () => {
    await pressButton({ soundOn: false });

    expect(Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync).toHaveBeenCalledTimes(1);
  });
});
