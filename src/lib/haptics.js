import * as Haptics from "expo-haptics";

/** A phone without a vibration motor rejects the call, and the action must still go ahead. */
function playHaptic(feedbackPromise) {
  feedbackPromise.catch(() => undefined);
}

export function playSelectionHaptic() {
  playHaptic(Haptics.selectionAsync());
}

export function playSuccessHaptic() {
  playHaptic(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic() {
  playHaptic(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
