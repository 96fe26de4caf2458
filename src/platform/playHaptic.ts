import * as Haptics from 'expo-haptics';

import type { HapticKind } from '../services/interfaceServices';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor may reject; nothing depends on the result.
  HAPTIC_PLAYERS[kind]().catch(() => {});
}
