import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  /** Something was saved. */
  success: () => void;
  /** Something was refused, or needs attention now. */
  warning: () => void;
  /** A choice changed. */
  selection: () => void;
}

export const deviceHaptics: Haptics = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning),
  selection: () => void selectionAsync(),
};
