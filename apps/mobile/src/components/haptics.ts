import * as Haptics from 'expo-haptics';

const patterns = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Confirms through a glove that a pin was dropped or a result was given. */
export function haptic(pattern: keyof typeof patterns) {
  void patterns[pattern]();
}
