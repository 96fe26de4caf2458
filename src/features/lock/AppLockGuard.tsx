import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockableContent } from './LockableContent';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';

/** Mounts `children` at the first unlock. Later locks only hide them, so forms keep their state. */
export function AppLockGuard({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, hasBeenUnlocked, isInBackground, unlockApp } = useAppLock();
  // The first frames after a resume are drawn before JavaScript can check the timeout.
  const isCovered = isLocked || isInBackground;
  return (
    <>
      {hasBeenUnlocked && <LockableContent isLocked={isLocked}>{children}</LockableContent>}
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen onUnlock={unlockApp} /> : <StandaloneScreen />}
        </View>
      )}
    </>
  );
}
