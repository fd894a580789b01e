import type { Lifecycle } from '@smidgen/mobile/src/services/lifecycle';
import { createListeners } from './listeners';

export interface FakeLifecycle extends Lifecycle {
  foreground: () => void;
  timeZoneChanged: boolean;
  reloadCount: number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregrounds = createListeners();

  const lifecycle: FakeLifecycle = {
    foreground: foregrounds.notify,
    timeZoneChanged: false,
    reloadCount: 0,
    onForeground: foregrounds.add,
    hasTimeZoneChanged: () => lifecycle.timeZoneChanged,
    reload() {
      lifecycle.timeZoneChanged = false;
      lifecycle.reloadCount += 1;
      return Promise.resolve();
    },
  };
  return lifecycle;
}
