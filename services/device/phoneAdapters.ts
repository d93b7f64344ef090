import { createSocketPushGateway } from '@/services/push';
import { createSocket } from '@/services/realtime/socket';

import type { Adapters } from './adapters';
import { authorize } from './authorize';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { files } from './files';
import { photos } from './photos';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';

/** The image viewer is added by the production entry, because its library bundles for phones only. */
export const phoneAdapters: Omit<Adapters, 'ImageViewer'> = {
  secureStorage,
  authorize,
  scanner,
  datePicker,
  files,
  documents,
  photos,
  createSocket,
  createPushGateway: createSocketPushGateway,
};
