import { useLingui } from '@lingui/react/macro';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnlockPrompt } from './useUnlockPrompt';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { EmptyState } from '../../ui/states/EmptyState';
import { SPACING } from '../../ui/theme';

export function LockScreen({ prompt }: { prompt: UnlockPrompt }): ReactNode {
  const { t } = useLingui();
  const { isPending, hasFailed, requestUnlock } = prompt;
  return (
    <StandaloneScreen>
      <EmptyState
        icon={LockKeyhole}
        title={t`Payroll Tracking is locked`}
        message={t`Unlock with your fingerprint, face or phone passcode.`}
      />
      <View style={styles.footer}>
        {hasFailed && (
          <Banner tone="danger" message={t`Could not confirm that it is you. Try again.`} />
        )}
        <Button label={t`Unlock`} icon={LockOpen} isBusy={isPending} onPress={requestUnlock} />
      </View>
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
