import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../../types/appServices';

export const haptics: Haptics = {
  playImpact: () => void impactAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
