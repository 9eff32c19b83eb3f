import { Platform } from 'react-native';

import { registerApp } from '../src/register-app';
import { createFileService } from '../src/services/file-service';
import { browserFileService } from './browser-file-service';
import { openBrowserStorage } from './browser-storage';
import { openFileStorage } from './file-storage';

if (Platform.OS === 'web') {
  registerApp({ openStorage: openBrowserStorage, files: browserFileService });
} else {
  registerApp({ openStorage: openFileStorage, files: createFileService() });
}
