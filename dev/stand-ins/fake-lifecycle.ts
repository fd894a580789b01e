import type { Lifecycle } from '@smidgen/mobile/src/services/device/lifecycle';
import { createListeners } from './listeners';

export interface FakeLifecycle extends Lifecycle {
  foreground: () => void;
  background: () => void;
  timeZoneChanged: boolean;
  reloadCount: number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregrounds = createListeners();
  const backgrounds = createListeners();

  const lifecycle: FakeLifecycle = {
    foreground: foregrounds.notify,
    background: backgrounds.notify,
    timeZoneChanged: false,
    reloadCount: 0,
    onForeground: foregrounds.add,
    onBackground: backgrounds.add,
    hasTimeZoneChanged: () => lifecycle.timeZoneChanged,
    reload() {
      lifecycle.timeZoneChanged = false;
      lifecycle.reloadCount += 1;
      return Promise.resolve();
    },
  };
  return lifecycle;
}
