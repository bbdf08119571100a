import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../../ports/device';

/** A device without a motor rejects, and the action goes on without the buzz. */
function feel(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  tap: () => feel(impactAsync(ImpactFeedbackStyle.Rigid)),
  success: () => feel(notificationAsync(NotificationFeedbackType.Success)),
};
