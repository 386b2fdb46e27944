import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const PATTERNS = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function vibrate(outcome: keyof typeof PATTERNS): void {
  notificationAsync(PATTERNS[outcome]).catch(console.warn);
}
