import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { nativeServices } from './app/services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; start Metro with `npm run dev`, or set it');
}

registerRootComponent(() => createElement(App, { services: nativeServices, apiUrl }));
