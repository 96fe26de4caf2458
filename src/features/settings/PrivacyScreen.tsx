import { useLingui } from '@lingui/react/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { InfoCard } from '../../ui/InfoCard';
import { Screen } from '../../ui/screen/Screen';

export function PrivacyScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Privacy`}>
      <InfoCard
        icon={Smartphone}
        tone="primary"
        title={t`What is stored, and where`}
        paragraphs={[
          t`Workers’ names, notes, hours and pay, and your equipment with its photos, are stored on this phone. The app has no account and no server.`,
        ]}
      />
      <InfoCard
        icon={Share}
        tone="info"
        title={t`What can leave the phone`}
        paragraphs={[
          t`Payslips, spreadsheets and backups, only when you share them.`,
          t`Crash reports go to the Sentry service, only if you turn them on. They show where the app failed, its version and the phone model, never names, amounts or photos.`,
        ]}
      />
      <InfoCard
        icon={Cloud}
        tone="tertiary"
        title={t`The phone’s own backup`}
        paragraphs={[
          t`An iPhone’s backup to iCloud or a computer includes this app’s data. Android’s cloud backup does not.`,
        ]}
      />
      <InfoCard
        icon={UserX}
        tone="warning"
        title={t`Removing data`}
        paragraphs={[
          t`If a former worker asks, archive them, open their page and choose “Remove personal details”. Their name and notes go, and the amounts stay.`,
          t`“Delete all data” in Settings erases everything. Neither changes files that you have already shared.`,
        ]}
      />
    </Screen>
  );
}
