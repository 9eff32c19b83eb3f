import { createMMKV } from 'react-native-mmkv';

import { registerApp } from './src/register-app';
import { createFileService } from './src/services/file-service';

registerApp({
  // The default recoveryStrategy discards the whole file after a checksum error.
  openStorage: (instanceId) => createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' }),
  files: createFileService(),
});
