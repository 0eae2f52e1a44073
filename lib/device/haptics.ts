import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function signalOutcome(succeeded: boolean): void {
  // A device without a motor rejects, and that is no fault of the action.
  notificationAsync(succeeded ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => undefined,
  );
}
