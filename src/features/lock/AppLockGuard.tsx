import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockableContent } from './LockableContent';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';
import { useUnlockPrompt } from './useUnlockPrompt';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { LockOverlayContext } from '../../ui/sheet/LockOverlayContext';

/** Mounts `children` at the first unlock. Later locks only hide them, so forms keep their state. */
export function AppLockGuard({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, hasBeenUnlocked, isInBackground, unlockApp } = useAppLock();
  const prompt = useUnlockPrompt({ isLocked, onUnlock: unlockApp });
  // The first frames after a resume are drawn before JavaScript can check the timeout.
  const overlay = (isLocked || isInBackground) && (
    <View style={StyleSheet.absoluteFill}>
      {isLocked ? <LockScreen prompt={prompt} /> : <StandaloneScreen />}
    </View>
  );
  return (
    <LockOverlayContext value={{ isLocked, overlay }}>
      {hasBeenUnlocked && <LockableContent isLocked={isLocked}>{children}</LockableContent>}
      {overlay}
    </LockOverlayContext>
  );
}
