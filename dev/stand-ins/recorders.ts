import type { Dialer } from '@smidgen/mobile/src/services/device/dialer';
import type { Haptics } from '@smidgen/mobile/src/services/device/haptics';
import type { KeepAwake } from '@smidgen/mobile/src/services/device/display';
import type { Sharing } from '@smidgen/mobile/src/services/device/sharing';

export interface RecordingDialer extends Dialer {
  dialed: string[];
  /** False plays a tablet, which has no dialer. */
  available: boolean;
}

export function createRecordingDialer(): RecordingDialer {
  const dialer: RecordingDialer = {
    dialed: [],
    available: true,
    call(phoneNumber) {
      if (dialer.available) dialer.dialed.push(phoneNumber);
      return Promise.resolve(dialer.available);
    },
  };
  return dialer;
}

export interface RecordingSharing extends Sharing {
  /** The files on the phone. A PDF's content is the HTML that it would be printed from. */
  shared: { fileName: string; content: string }[];
  failing: boolean;
}

export function createRecordingSharing(): RecordingSharing {
  function share(fileName: string, content: string): Promise<void> {
    if (sharing.failing) return Promise.reject(new Error('Sharing failed'));
    sharing.shared.push({ fileName, content });
    return Promise.resolve();
  }

  const sharing: RecordingSharing = {
    shared: [],
    failing: false,
    shareCsv: share,
    sharePdf: share,
    shareText: share,
    removeFiles() {
      sharing.shared = [];
    },
  };
  return sharing;
}

export interface RecordingHaptics extends Haptics {
  played: (keyof Haptics)[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const played: (keyof Haptics)[] = [];
  return {
    played,
    success: () => played.push('success'),
    warning: () => played.push('warning'),
    selection: () => played.push('selection'),
    alarm: () => played.push('alarm'),
  };
}

export interface RecordingKeepAwake {
  keepAwake: KeepAwake;
  isKeptAwake: () => boolean;
}

export function createRecordingKeepAwake(): RecordingKeepAwake {
  let holders = 0;
  return {
    keepAwake() {
      holders += 1;
      return () => (holders -= 1);
    },
    isKeptAwake: () => holders > 0,
  };
}
