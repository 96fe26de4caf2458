import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { type Services, ServicesContext, useServices } from '../../services/ServicesContext';
import { useSettings } from '../shared/SettingsProvider';

type LockableContentProps = { isLocked: boolean; children: ReactNode };

/** While `isLocked`, `children` stay mounted but are invisible, inaccessible and get no input. */
export function LockableContent({ isLocked, children }: LockableContentProps): ReactNode {
  const services = useServices();
  const { isLockEnabled } = useSettings();
  const isLockedRef = useRef(isLocked);

  useEffect(() => {
    isLockedRef.current = isLocked;
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The latest listener runs first, so the navigator never receives the event.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }
  }, [isLocked]);

  // An open system dialog cannot be dismissed from code, so its answer counts as Cancel.
  const guardedServices = useMemo<Services>(
    () => ({
      ...services,
      async showDialog(options) {
        const answer = await services.showDialog(options);
        return isLockedRef.current ? null : answer;
      },
    }),
    [services],
  );

  // Without collapsable={false}, hiding would unflatten this view and reparent the native screens.
  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={[styles.content, isLocked && styles.hidden]}
    >
      <ServicesContext value={isLockEnabled ? guardedServices : services}>
        {children}
      </ServicesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
