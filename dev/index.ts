/* eslint-disable @typescript-eslint/no-require-imports -- Each module touches APIs that only its platform has, so only one may be evaluated. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

const isBrowser = Platform.OS === 'web';
const DevApp = isBrowser
  ? (require('./BrowserApp') as typeof import('./BrowserApp')).BrowserApp
  : (require('./PhoneApp') as typeof import('./PhoneApp')).PhoneApp;

// The dev server listens on the same host as Expo, one port below it.
const [hostname, port] = (isBrowser ? location.host : (Constants.expoConfig?.hostUri ?? '')).split(':');
const apiUrl = `http://${hostname}:${Number(port) - 1}`;

registerRootComponent(() => createElement(DevApp, { apiUrl }));
