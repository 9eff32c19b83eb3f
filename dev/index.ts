import { Platform } from 'react-native';

import { registerApp } from '../src/register-app';
import { createFileService } from '../src/services/file-service';
import { browserFileService } from './browser-file-service';
import { ignoreRejectedPlayRequests } from './browser-playback';
import { disableTextSelection } from './browser-selection';
import { openBrowserStorage } from './browser-storage';
import { openFileStorage } from './file-storage';

if (Platform.OS === 'web') {
  ignoreRejectedPlayRequests();
  disableTextSelection();
  registerApp({ openStorage: openBrowserStorage, files: browserFileService });
} else {
  registerApp({ openStorage: openFileStorage, files: createFileService() });
}
