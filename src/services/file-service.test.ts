import { createFileService } from './file-service';

jest.mock('expo-asset', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-file-system', () => {
  class UndeletableEntry {
    exists = true;
    delete() {
      throw new Error('Simulated delete failure');
    }
  }
  return { Directory: UndeletableEntry, File: UndeletableEntry, Paths: {} };
});

it('logs a failed deletion of the cache directory and of a cache file', () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();

  createFileService().deleteAudioUri('file:///clip.mp3');

  expect(logWarning).toHaveBeenCalledTimes(2);
});
