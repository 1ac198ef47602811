import * as Haptics from "expo-haptics";

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

// A phone with no motor, or with it switched off, is no fault.
const play = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => play(Haptics.notificationAsync(Success)),
  failure: (): void => play(Haptics.notificationAsync(Failure)),
};
