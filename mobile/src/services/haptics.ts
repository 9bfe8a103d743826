import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Both calls reject on a device without a haptic engine, which must not fail the action.

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playResultHaptic(isSuccess: boolean): void {
  notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => undefined,
  );
}
