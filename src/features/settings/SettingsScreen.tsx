import { useLingui } from '@lingui/react/macro';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppLockRow } from './AppLockRow';
import { LanguageRow } from './LanguageRow';
import { PaySettingsSection } from './PaySettingsSection';
import { SettingsRow } from './SettingsRow';
import { updateSettings } from '../../database/settings/updateSettings';
import type { RouteProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Section } from '../../ui/list/SectionHeader';
import { SwitchRow } from '../../ui/list/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { BackupRow } from '../shared/BackupRow';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const { t } = useLingui();
  const { appVersion } = useServices();
  const { isCrashReportingEnabled } = useSettings();
  const { runAction } = useFeedback();
  const saveSettings = useDatabaseMutation(updateSettings);
  return (
    <Screen title={t`Settings`}>
      <RowCard>
        <BackupRow title={t`Backup`} />
        <SettingsRow
          icon={Download}
          tone="primary"
          title={t`Restore a backup`}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowCard>
      <PaySettingsSection />
      <Section title={t`App`}>
        <RowCard>
          <LanguageRow />
          <AppLockRow />
          <SwitchRow
            leading={<IconTile icon={Bug} />}
            title={t`Send crash reports`}
            subtitle={t`Never names, amounts or photos`}
            value={isCrashReportingEnabled}
            onChange={(isEnabled) =>
              runAction(() => saveSettings({ isCrashReportingEnabled: isEnabled }))
            }
          />
        </RowCard>
      </Section>
      <Section title={t`Your data`}>
        <RowCard>
          <SettingsRow
            icon={ShieldCheck}
            tone="info"
            title={t`Privacy`}
            subtitle={t`What is stored, and where`}
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon={Trash}
            tone="danger"
            title={t`Delete all data`}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </RowCard>
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t`Payroll Tracking, version ${appVersion}`}
      </Text>
    </Screen>
  );
}
