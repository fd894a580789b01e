import type { Services } from '@smidgen/mobile/src/services/services';
import { DEV_PORTS } from '../ports';
import { browserSharing } from '../stand-ins/browser-sharing';
import { createBrowserStorage } from '../stand-ins/browser-storage';
import { BrowserDateTimePicker } from '../stand-ins/BrowserDateTimePicker';
import { createMovableClock } from '../stand-ins/movable-clock';
import { createStandIns, type StandIns } from '../stand-ins/stand-ins';
import { PREVIEW_KEYS, previewSettingsSchema, type PreviewSettings } from './settings';
import { applyTextScale } from './text-scale';

/** The phone that the browser plays. */
export interface Preview {
  services: Services;
  standIns: StandIns;
  settings: PreviewSettings;
  change: (changed: Partial<PreviewSettings>) => void;
}

export function createPreview(): Preview {
  const saved: unknown = JSON.parse(localStorage.getItem(PREVIEW_KEYS.settings) ?? '{}');
  const settings = previewSettingsSchema.parse(saved);
  if (settings.textScale !== 1) applyTextScale(settings.textScale);

  const standIns = createStandIns({
    apiUrl: settings.apiUrl ?? `http://${location.hostname}:${DEV_PORTS.api}`,
    fetch,
    clock: createMovableClock(new Date(), { frozen: false }),
    storage: createBrowserStorage(PREVIEW_KEYS.storage),
    keychain: createBrowserStorage(PREVIEW_KEYS.keychain),
    DateTimePicker: BrowserDateTimePicker,
  });
  apply(settings, standIns);

  setInterval(standIns.notifier.fireDue, 1000);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) standIns.lifecycle.background();
    else standIns.lifecycle.foreground();
  });

  const preview: Preview = {
    services: { ...standIns, sharing: browserSharing },
    standIns,
    settings,
    change(changed) {
      preview.settings = { ...preview.settings, ...changed };
      localStorage.setItem(PREVIEW_KEYS.settings, JSON.stringify(preview.settings));
      apply(changed, standIns);
      // On a phone, each of these changes happens outside the app.
      standIns.lifecycle.foreground();
    },
  };
  return preview;
}

function apply(changed: Partial<PreviewSettings>, standIns: StandIns): void {
  const { online, notifications, subscription, billingFails, clockOffsetMs } = changed;
  if (online !== undefined) standIns.network.setOnline(online);
  if (notifications !== undefined) standIns.notifier.permission = notifications;
  if (subscription !== undefined) standIns.billing.setState(subscription);
  if (billingFails !== undefined) standIns.billing.failing = billingFails;
  if (clockOffsetMs !== undefined) standIns.clock.moveTo(new Date(Date.now() + clockOffsetMs));
}
