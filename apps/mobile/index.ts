import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from './src/services/device-services';
import { reportUncaughtErrors } from './src/services/device/uncaught-errors';
import { App } from './src/shell/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the API’s address, and build again.');

const services = createDeviceServices(apiUrl);
reportUncaughtErrors(services.errors);

registerRootComponent(() => createElement(App, { services }));
