import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { NameListPreview } from './NameListPreview';
import { RateFields, START_DATE_ISSUE_FIELDS } from './RateFields';
import { SalaryPreview } from './SalaryPreview';
import { useNameList } from './useNameList';
import { useRateInput } from './useRateInput';
import { createWorkers } from '../../database/workers/createWorkers';
import { deleteWorkers } from '../../database/workers/deleteWorkers';
import type { NewWorkerDefaults } from '../../database/workers/getNewWorkerDefaults';
import { requireChoice } from '../../domain/parsing';
import { ValidationError } from '../../domain/ValidationError';
import { parseNameList } from '../../domain/workers/parseNameList';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { IconTile } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/list/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

export type WorkerImportData = { existingNames: string[]; defaults: NewWorkerDefaults };

export function WorkerImportForm({
  title,
  existingNames,
  defaults,
}: WorkerImportData & { title: string }): ReactNode {
  const { t } = useLingui();
  const { getRateValues, parseBaseRate } = useRateInput();
  const { showSuccess } = useFeedback();
  const saveWorkers = useDatabaseMutation(createWorkers);
  const undoImport = useDatabaseMutation(deleteWorkers);

  const form = useScreenForm({
    defaultValues: {
      namesText: '',
      skipsDuplicates: false,
      ...getRateValues(),
      startDate: defaults.startDate,
    },
    // Parsers run on each keystroke in any field, so `parseNameList` runs in `onSubmit` instead.
    parsers: { namesText: (text) => requireChoice(text || null), baseRate: parseBaseRate },
    issueFields: {
      noListedNames: 'namesText',
      listedNameTooLong: 'namesText',
      tooManyNames: 'namesText',
      ...START_DATE_ISSUE_FIELDS,
    },
    async onSubmit({ namesText, skipsDuplicates, ...terms }) {
      const workers = parseNameList(namesText, existingNames)
        .filter(({ duplicateOf }) => !(skipsDuplicates && duplicateOf))
        .map(({ name }) => ({ name, ...terms }));
      const workerCount = workers.length;
      if (workerCount === 0) {
        throw new ValidationError({ code: 'noListedNames' });
      }
      const workerIds = (await saveWorkers({ workers })).map(({ id }) => id);
      showSuccess(
        t`${plural(workerCount, { one: '# worker added', other: '# workers added' })}`,
        () => undoImport({ workerIds }),
      );
      form.close();
    },
  });
  const { fields, values } = form;

  const { names, issue } = useNameList(values.namesText, existingNames);
  const duplicateCount = names.filter(({ duplicateOf }) => duplicateOf).length;
  const nameCount = names.length - (values.skipsDuplicates ? duplicateCount : 0);
  const submitLabel =
    nameCount === 0
      ? t`Add workers`
      : t`${plural(nameCount, { one: 'Add # worker', other: 'Add # workers' })}`;
  const isEveryNameSkipped = names.length > 0 && nameCount === 0;
  return (
    <Screen
      title={title}
      isForm
      footer={<SubmitButton form={form} label={submitLabel} isDisabled={isEveryNameSkipped} />}
    >
      <TextField
        field={{ ...fields.namesText, submitIssue: fields.namesText.submitIssue ?? issue }}
        label={t`Names`}
        placeholder={t`One name on each line`}
        hint={t`Blank lines and list numbers are ignored.`}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        multiline
      />
      {duplicateCount > 0 && (
        <RowCard>
          <SwitchRow
            leading={<IconTile icon={TriangleAlert} tone="warning" />}
            title={t`${plural(duplicateCount, { one: 'Skip # duplicate', other: 'Skip # duplicates' })}`}
            subtitle={t`Leave off for namesakes.`}
            value={values.skipsDuplicates}
            onChange={fields.skipsDuplicates.setValue}
          />
        </RowCard>
      )}
      <RateFields fields={fields} />
      <DateField field={fields.startDate} label={t`Start date`} />
      <SalaryPreview values={values} period={defaults.currentPeriod} />
      {names.length > 0 && (
        <NameListPreview names={names} skipsDuplicates={values.skipsDuplicates} />
      )}
    </Screen>
  );
}
