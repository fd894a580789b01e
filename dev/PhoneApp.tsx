import { createDeviceServices } from '@smidgen/mobile/src/services/device-services';
import { App } from '@smidgen/mobile/src/shell/App';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { DEV_PORTS } from './ports';

// The dev API runs on the computer that serves this bundle.
const computer = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

export function PhoneApp(): ReactElement {
  const [services] = useState(() => createDeviceServices(`http://${computer}:${DEV_PORTS.api}`));
  return <App services={services} />;
}
