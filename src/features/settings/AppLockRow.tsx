import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect } from 'react';

import { updateSettings } from '../../database/settings/updateSettings';
import type { AuthenticationAvailability } from '../../services/authentication';
import { useServices } from '../../services/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/list/SwitchRow';
import { useSetToast } from '../../ui/toast/ToastProvider';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

/** Reads again on each resume, since the user enrolls a biometric in the system settings. */
function useAuthenticationAvailability(): AuthenticationAvailability | undefined {
  const { appState, authentication } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['authenticationAvailability'],
    queryFn: () => authentication.getAvailability(),
  });
  useEffect(
    () => appState.subscribe((status) => status === 'active' && refetch()),
    [appState, refetch],
  );
  return data;
}

export function AppLockRow(): ReactNode {
  const { t } = useLingui();
  const { authentication } = useServices();
  const { isLockEnabled } = useSettings();
  const { runAction } = useFeedback();
  const setToast = useSetToast();
  const saveSettings = useDatabaseMutation(updateSettings);
  const availability = useAuthenticationAvailability();
  const isDisabled = !isLockEnabled && (availability === 'none' || availability === 'passcodeOnly');

  function describeLock(): string {
    if (isDisabled) {
      return t`Set up a fingerprint or face unlock on this phone first.`;
    }
    return availability === 'none'
      ? t`App lock cannot work until this phone has a passcode.`
      : t`On launch and after 5 minutes away`;
  }

  // Authenticating first proves that the user will be able to unlock.
  async function enableLock(): Promise<void> {
    const result = await authentication
      .authenticate({ promptMessage: t`Turn on app lock`, cancelLabel: t`Cancel` })
      .catch(() => 'failed' as const);
    if (result === 'success') {
      await saveSettings({ isLockEnabled: true });
    } else if (result !== 'canceled') {
      setToast({ message: t`Could not confirm that it is you. Try again.`, isError: true });
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={LockKeyhole} />}
      title={t`App lock`}
      subtitle={describeLock()}
      value={isLockEnabled}
      isDisabled={isDisabled}
      onChange={(isEnabled) =>
        runAction(isEnabled ? enableLock : () => saveSettings({ isLockEnabled: false }))
      }
    />
  );
}
