import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { ADJUSTMENT_KIND_LABELS } from './labels';
import type { Balance } from '../domain/pay/balance';
import type { PayTotals } from '../domain/pay/payLine';
import type { Period } from '../domain/records';

export const PAY_COLUMN_LABELS: Record<keyof PayTotals, MessageDescriptor> = {
  base: msg({ message: 'Base', context: 'pay column' }),
  overtime: msg`Overtime`,
  piece: msg`Piecework`,
  bonus: ADJUSTMENT_KIND_LABELS.bonus,
  fine: ADJUSTMENT_KIND_LABELS.fine,
  absenceDeduction: ADJUSTMENT_KIND_LABELS.absence,
  advance: ADJUSTMENT_KIND_LABELS.advance,
  net: msg({ message: 'Net', context: 'pay column' }),
};

export const BALANCE_LABELS: Record<keyof Balance, MessageDescriptor> = {
  paidAmount: msg`Paid`,
  carriedAmount: msg`Carried over`,
  unpaidAmount: msg`To pay`,
  owedAmount: msg`Owed`,
};

export const PERIOD_STATUS_LABELS: Record<Period['status'], MessageDescriptor> = {
  open: msg({ message: 'Open', context: 'period' }),
  closed: msg({ message: 'Closed', context: 'period' }),
};

export const CARRIED_DEBT_LABEL = msg`Carried debt`;

export const WORKER_NUMBER_LABEL = msg({ message: 'No.', context: 'worker number, abbreviated' });
