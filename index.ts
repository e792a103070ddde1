import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createNativeServices } from './services/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. For development, start the app with `npm run dev`.');

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
