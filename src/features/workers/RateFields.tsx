import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { RateValues } from './useRateInput';
import { PAY_TYPES } from '../../domain/records';
import { PAY_TYPE_LABELS } from '../../i18n/labels';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { MoneyField } from '../../ui/form/MoneyField';
import type { ParsedForm } from '../../ui/form/useParsedForm';
import { SegmentedControl } from '../../ui/SegmentedControl';

/** The `issueFields` of a form that writes a rate and has `startDate` as its only date. */
export const START_DATE_ISSUE_FIELDS = {
  closedPayChanged: 'startDate',
  dateTooEarly: 'startDate',
  dateTooLate: 'startDate',
  employmentExcludesEntry: 'startDate',
  rateOverlap: 'startDate',
  salaryBeforeFirstPeriod: 'startDate',
  startAfterEnd: 'startDate',
} as const;

const BASE_RATE_LABELS = {
  hourly: msg`Rate per hour`,
  daily: msg`Rate per day`,
  monthly: msg`Salary per month`,
};

export function RateFields({ fields }: Pick<ParsedForm<RateValues>, 'fields'>): ReactNode {
  const { t } = useLingui();
  const payType = fields.payType.value;
  return (
    <>
      <FieldLayout
        label={t`Pay type`}
        hint={payType === 'piece' ? t`Paid at the price of each work type.` : undefined}
      >
        <SegmentedControl
          value={payType}
          onChange={fields.payType.setValue}
          options={PAY_TYPES.map((value) => ({ value, label: t(PAY_TYPE_LABELS[value]) }))}
        />
      </FieldLayout>
      {payType !== 'piece' && (
        <MoneyField field={fields.baseRate} label={t(BASE_RATE_LABELS[payType])} />
      )}
    </>
  );
}
