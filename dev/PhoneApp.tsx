import { App } from '@/app/App';
import { phoneAdapters } from '@/services/device/phoneAdapters';

import { ImageViewer } from './standIns/ImageViewer';

const adapters = { ...phoneAdapters, ImageViewer };

export function PhoneApp({ apiUrl }: { apiUrl: string }) {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}
