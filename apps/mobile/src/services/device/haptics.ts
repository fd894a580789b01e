import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

export interface Haptics {
  /** Something was saved. */
  success: () => void;
  /** Something was refused, or needs attention now. */
  warning: () => void;
  /** A choice changed. */
  selection: () => void;
  /** Long and strong, to be noticed from a table. */
  alarm: () => void;
}

// Android reads these as waits and buzzes in turn. iOS reads each as the wait before a fixed buzz.
const ALARM_PATTERN_MS = [0, 800, 500, 800, 500, 800, 500, 800];

export const deviceHaptics: Haptics = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning),
  selection: () => void selectionAsync(),
  alarm: () => Vibration.vibrate(ALARM_PATTERN_MS),
};
