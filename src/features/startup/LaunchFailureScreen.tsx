import { useLingui } from '@lingui/react/macro';
import Database from 'lucide-react-native/icons/database';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';

import { describeError } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { applyRestore } from '../../storage/backup/applyRestore';
import { discardStagedRestore } from '../../storage/backup/discardStagedRestore';
import { inspectBackup } from '../../storage/backup/inspectBackup';
import { Banner } from '../../ui/Banner';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { BusyState } from '../../ui/states/BusyState';
import { EmptyState } from '../../ui/states/EmptyState';
import { useConfirmRestore } from '../shared/useConfirmRestore';

type LaunchFailureScreenProps = { error: unknown; onRetry: () => void };

export function LaunchFailureScreen({ error, onRetry }: LaunchFailureScreenProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const services = useServices();
  const confirmRestore = useConfirmRestore();
  const [isRestoring, setIsRestoring] = useState(false);
  const [restoreError, setRestoreError] = useState<unknown>(null);

  // The Restore screen needs an open database, which a corrupted one cannot provide.
  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    setRestoreError(null);
    try {
      const summary = await inspectBackup(services);
      if (summary && (await confirmRestore(summary))) {
        await applyRestore(null, services);
        onRetry();
      } else {
        await discardStagedRestore(services);
      }
    } catch (caughtError) {
      setRestoreError(caughtError);
    }
    setIsRestoring(false);
  }

  if (isRestoring) {
    return (
      <StandaloneScreen>
        <BusyState label={t`Checking the file…`} />
      </StandaloneScreen>
    );
  }
  return (
    <StandaloneScreen>
      <EmptyState
        icon={Database}
        tone="danger"
        title={t`Could not open your records`}
        message={describeError(
          error,
          formatter,
          t`Free up some storage on this phone and try again. Do not uninstall the app: that would delete your records.`,
        )}
        action={{ label: t`Retry`, icon: RotateCw, onPress: onRetry }}
        secondaryAction={{ label: t`Restore a backup`, onPress: restoreBackup }}
      />
      {restoreError !== null && (
        <Banner tone="danger" message={describeError(restoreError, formatter)} />
      )}
    </StandaloneScreen>
  );
}
