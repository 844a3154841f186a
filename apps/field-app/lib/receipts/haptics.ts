import * as Haptics from "expo-haptics";

// A phone without a motor rejects these, which must not fail the action that they confirm.

export function buzzPick(): void {
  // Stronger than the usual selection tick, which is not felt through a glove.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
}

export function buzzOutcome(succeeded: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(succeeded ? Success : Warning).catch(() => {});
}
