import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { EmptyState } from '../../ui/states/EmptyState';
import { SPACING } from '../../ui/theme';
import { useSetToast } from '../../ui/toast/ToastProvider';

/** Prompts once on mount, and again on each press of Unlock. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useLingui();
  const { authentication } = useServices();
  const setToast = useSetToast();
  const {
    mutate: requestUnlock,
    data: lastResult,
    isError,
    isPending,
  } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: () =>
      authentication.authenticate({
        promptMessage: t`Unlock Payroll Tracking`,
        cancelLabel: t`Cancel`,
      }),
    onSuccess(result) {
      if (result === 'noPasscode') {
        setToast({
          message: t`App lock cannot work until this phone has a passcode.`,
          isError: true,
        });
      }
      if (result === 'success' || result === 'noPasscode') {
        onUnlock();
      }
    },
  });
  useEffect(() => requestUnlock(), [requestUnlock]);

  return (
    <StandaloneScreen>
      <EmptyState
        icon={LockKeyhole}
        title={t`Payroll Tracking is locked`}
        message={t`Unlock with your fingerprint, face or phone passcode.`}
      />
      <View style={styles.footer}>
        {(isError || lastResult === 'failed') && (
          <Banner tone="danger" message={t`Could not confirm that it is you. Try again.`} />
        )}
        <Button label={t`Unlock`} icon={LockOpen} isBusy={isPending} onPress={requestUnlock} />
      </View>
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
