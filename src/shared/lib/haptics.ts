import * as Haptics from 'expo-haptics';

/** For keypad keys and sending. */
export function playTapHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** For toggles, steppers and choices. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
