import { useEffect, useState } from 'react';

import { type ClockReading, hasLockTimeoutExpired } from './hasLockTimeoutExpired';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../shared/SettingsProvider';

type AppLock = {
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  /** Tracked only while the lock is enabled. */
  isInBackground: boolean;
  unlockApp: () => void;
};

/** Locks on launch and after the background timeout, and covers the app-switcher preview. */
export function useAppLock(): AppLock {
  const { appState, appSwitcherCover, clock, crashReporter } = useServices();
  const { isLockEnabled } = useSettings();
  const [isLocked, setIsLocked] = useState(isLockEnabled);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isLockEnabled) {
      return;
    }
    let backgroundStart: ClockReading | null = null;
    // 'inactive' is ignored: Face ID and the notification shade cause it without leaving the app.
    const unsubscribe = appState.subscribe((status) => {
      const now = { wallTime: clock.getTime(), monotonicTime: performance.now() };
      if (status === 'background') {
        backgroundStart ??= now;
      } else if (status === 'active') {
        if (backgroundStart && hasLockTimeoutExpired(backgroundStart, now)) {
          setIsLocked(true);
        }
        backgroundStart = null;
      }
      setIsInBackground(backgroundStart !== null);
    });
    appSwitcherCover.enable().catch(crashReporter.captureError);
    return () => {
      unsubscribe();
      setIsInBackground(false);
      appSwitcherCover.disable().catch(crashReporter.captureError);
    };
  }, [appState, appSwitcherCover, clock, crashReporter, isLockEnabled]);

  return {
    isLocked,
    hasBeenUnlocked,
    isInBackground,
    unlockApp() {
      setIsLocked(false);
      setHasBeenUnlocked(true);
    },
  };
}
