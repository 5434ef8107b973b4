import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const FEEDBACK = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tab: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticKind = keyof typeof FEEDBACK;

export function haptic(kind: HapticKind): void {
  // A browser can only buzz the whole phone, which is too coarse for a press.
  if (Platform.OS !== 'web') void FEEDBACK[kind]();
}
