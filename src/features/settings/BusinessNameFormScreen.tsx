import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSettingsForm } from './useSettingsForm';
import { updateSettings } from '../../database/settings/updateSettings';
import { MAX_NAME_LENGTH, parseOptionalText } from '../../domain/textRules';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/screen/Screen';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';

export function BusinessNameFormScreen(): ReactNode {
  const { t } = useLingui();
  const { businessName } = useSettings();
  const saveSettings = useDatabaseMutation(updateSettings);
  const form = useSettingsForm({
    defaultValues: { businessName: businessName ?? '' },
    parsers: { businessName: (text) => parseOptionalText(text, MAX_NAME_LENGTH) },
    onSubmit: (values) => saveSettings(values),
  });
  return (
    <Screen title={t`Business name`} isForm footer={<SubmitButton form={form} label={t`Save`} />}>
      <TextField
        field={form.fields.businessName}
        label={t`Business name`}
        placeholder={t`Optional`}
        hint={t`Printed at the top of payslips and payout sheets.`}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
