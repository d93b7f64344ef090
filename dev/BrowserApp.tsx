import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '@/app/App';
import { changeLanguage } from '@/i18n';
import type { Adapters } from '@/services/device/adapters';
import { createSocketPushGateway } from '@/services/push';
import { createSocket } from '@/services/realtime/socket';

import { datePicker } from './standIns/datePicker';
import { authorizeWithDemoAccounts, DemoSignIn } from './standIns/DemoSignIn';
import { documents } from './standIns/documents';
import { FakePushGateway } from './standIns/FakePushGateway';
import { ImageViewer } from './standIns/ImageViewer';
import { photos } from './standIns/photos';
import { scanner } from './standIns/scanner';
import { files, secureStorage } from './standIns/storage';

const adapters: Adapters = {
  secureStorage,
  authorize: authorizeWithDemoAccounts,
  scanner,
  datePicker,
  files,
  documents,
  photos,
  ImageViewer,
  createSocket,
  createPushGateway: (socket) => new FakePushGateway(createSocketPushGateway(socket)),
};

// The sign-in popup loads this page again, to hand over the authorization code.
const isSignInPopup = location.pathname === '/sign-in' && maybeCompleteAuthSession().type === 'success';
// The screenshot tests show each screen in a second language.
Object.assign(globalThis, { changeLanguage });

export function BrowserApp({ apiUrl }: { apiUrl: string }) {
  if (isSignInPopup) return null;
  return (
    <>
      <App adapters={adapters} apiUrl={apiUrl} />
      <DemoSignIn />
    </>
  );
}
