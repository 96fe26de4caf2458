import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { assertDeleteConfirmed } from '../../domain/assertDeleteConfirmed';
import { deleteAllData } from '../../storage/deleteAllData';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useParsedForm } from '../../ui/form/useParsedForm';
import { InfoCard } from '../../ui/InfoCard';
import { Screen } from '../../ui/screen/Screen';
import { BusyState } from '../../ui/states/BusyState';
import { BackupRow } from '../shared/BackupRow';
import { useDataReplacement } from '../shared/useDataReplacement';

export function DeleteAllDataScreen(): ReactNode {
  const { t } = useLingui();
  const { isReplacing, replaceData } = useDataReplacement({
    operation: deleteAllData,
    successMessage: msg`All data deleted`,
    failureMessage: msg`Could not delete your data`,
  });
  const confirmationWord = t({
    message: 'DELETE',
    context: 'one word that the user types to confirm',
  });
  const form = useParsedForm({
    defaultValues: { confirmation: '' },
    parsers: { confirmation: (text) => assertDeleteConfirmed(text, confirmationWord) },
    onSubmit: replaceData,
  });

  if (isReplacing) {
    return (
      <Screen title={null}>
        <BusyState label={t`Deleting all data…`} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t`Delete all data`}
      isForm
      footer={<SubmitButton form={form} label={t`Delete all data`} icon={Trash} variant="danger" />}
    >
      <InfoCard
        icon={TriangleAlert}
        tone="danger"
        title={t`This cannot be undone`}
        paragraphs={[
          t`All workers, shifts, piecework, payroll, equipment, photos and settings are erased from this phone.`,
          t`Backups and files that you have already shared stay where they are.`,
        ]}
      />
      <RowCard>
        <BackupRow title={t`Export a backup first`} />
      </RowCard>
      <TextField
        field={form.fields.confirmation}
        label={t`Type ${confirmationWord} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
