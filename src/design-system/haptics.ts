import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** `light`: send, select. `medium`: orb, long press. `success`: match, reveal. `warning`: time. */
export const haptics = {
  light: () => void impactAsync(ImpactFeedbackStyle.Light),
  medium: () => void impactAsync(ImpactFeedbackStyle.Medium),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
