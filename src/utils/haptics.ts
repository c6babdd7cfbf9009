import * as Haptics from 'expo-haptics';

// Haptics reject on devices without a vibration motor, which must not fail the action.
async function playHaptic(play: () => Promise<void>): Promise<void> {
  try {
    await play();
  } catch {
    return;
  }
}

export function playSelectionHaptic(): void {
  void playHaptic(() => Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  void playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playWarningHaptic(): void {
  void playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
}
