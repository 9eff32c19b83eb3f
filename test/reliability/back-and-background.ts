import { act, fireEvent } from '@testing-library/react-native';
import { compact } from 'es-toolkit';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { selectActiveSet } from '../../src/store/selectors/practice';
import { createAppStore } from '../../src/store/store';
import { openScreen, queryHeading, querySheet } from './open-screen';
import { SCREEN_TABLE } from './screen-table';

/** Android sends Back to a visible Modal, and to BackHandler otherwise. */
async function pressBack() {
  const sheet = querySheet();
  if (sheet) await fireEvent(sheet, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Returns what a relaunch would load, without the lesson position and activeSetKey. */
function readStoredProgress({ services }) {
  const { profile, history, claims, practice } = createAppStore(services).getState();
  return { profile, history, claims, sets: practice.sets };
}

describe.each(SCREEN_TABLE)('$name', (setup) => {
  it('closes on Android Back, with no voice and no change of progress', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    const { previousUrl, backPathname = previousUrl } = setup;
    const app = await openScreen(setup, compact([previousUrl]));
    const expectedProgress = readStoredProgress(app);

    await pressBack();

    const pathname = exitApp.mock.calls.length > 0 ? null : app.getPathname();
    expect(pathname).toBe(backPathname);
    expect(querySheet()).toBeUndefined();
    expect(selectActiveSet(app.store.getState()) !== undefined).toBe(pathname === '/practice');
    expect(app.isVoicePlaying()).toBe(false);
    expect(readStoredProgress(app)).toEqual(expectedProgress);
  });

  it('returns from the background, with no voice and no change of progress', async () => {
    const app = await openScreen(setup);
    const pathname = app.getPathname();
    const expectedProgress = readStoredProgress(app);

    await app.emitAppState('background');
    await app.emitAppState('active');

    const location = queryHeading('Parent gate') ? 'gate' : app.getPathname();
    expect(location).toBe(pathname.startsWith('/parent') ? 'gate' : pathname);
    expect(app.isVoicePlaying()).toBe(false);
    expect(readStoredProgress(app)).toEqual(expectedProgress);
  });
});
