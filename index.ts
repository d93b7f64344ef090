import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { readApiUrl } from '@/environment/environment';
import { ImageViewer } from '@/services/device/ImageViewer';
import { phoneAdapters } from '@/services/device/phoneAdapters';

const adapters = { ...phoneAdapters, ImageViewer };
const apiUrl = readApiUrl();

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
