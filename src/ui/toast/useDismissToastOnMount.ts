import { useEffect } from 'react';

import { useSetToast } from './ToastProvider';

export function useDismissToastOnMount(): void {
  const setToast = useSetToast();
  useEffect(() => setToast(null), [setToast]);
}
