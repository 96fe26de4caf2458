import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';

import { LANGUAGE_NAMES } from './settingsLabels';
import { SettingsRow } from './SettingsRow';
import { updateSettings } from '../../database/settings/updateSettings';
import { type Language, LANGUAGES } from '../../domain/settings';
import { RowCard } from '../../ui/Card';
import { RadioRow } from '../../ui/list/RadioRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

export function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const { language: selectedLanguage } = useSettings();
  const { runAction } = useFeedback();
  const saveSettings = useDatabaseMutation(updateSettings);
  const [isOpen, setIsOpen] = useState(false);
  const getLanguageName = (language: Language | null): string =>
    language ? LANGUAGE_NAMES[language] : t`Same as the phone`;

  return (
    <>
      <SettingsRow
        icon={Languages}
        title={t`Language`}
        subtitle={getLanguageName(selectedLanguage)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t`Language`} onClose={() => setIsOpen(false)}>
          <RowCard>
            {[null, ...LANGUAGES].map((language) => (
              <RadioRow
                key={language ?? 'device'}
                title={getLanguageName(language)}
                accessibilityLanguage={language ?? undefined}
                isSelected={language === selectedLanguage}
                onPress={() => {
                  setIsOpen(false);
                  void runAction(() => saveSettings({ language }));
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
