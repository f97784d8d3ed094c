import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccess() {
  return notificationAsync(NotificationFeedbackType.Success);
}

export function playWarning() {
  return notificationAsync(NotificationFeedbackType.Warning);
}
