import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../services/useRequiredContext';
import type { Action } from '../TextButton';

const TOAST_TIMEOUT_MS = 5000;

type Toast = { message: string; isError?: boolean; action?: Action };

/** Replaces the current toast; null dismisses it. */
type SetToast = (toast: Toast | null) => void;

export const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { startTimer } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    return startTimer(TOAST_TIMEOUT_MS, () => setToast(null));
  }, [startTimer, toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useSetToast(): SetToast {
  return useRequiredContext(SetToastContext, 'SetToastContext');
}
