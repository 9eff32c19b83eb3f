import '../../../test/mock-course';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app';
import { nicknameChanged } from '../../store/slices/profile';

async function changeNicknameAboveHome() {
  const { store } = await renderApp();
  await act(() => router.push('/topic/sums'));
  await act(() => store.dispatch(nicknameChanged('Leo')));
}

it('ScreenStoreProvider does not render a covered screen after a store change', async () => {
  await changeNicknameAboveHome();

  expect(screen.getByText('Hi, Mia!', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('ScreenStoreProvider shows the change when the screen has the focus again', async () => {
  await changeNicknameAboveHome();

  await act(() => router.back());

  expect(screen.getByText('Hi, Leo!')).toBeOnTheScreen();
});
