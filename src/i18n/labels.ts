import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type {
  AbsenceKind,
  AdjustmentKind,
  EquipmentStatus,
  PayType,
  Unit,
} from '../domain/records';

export const PAY_TYPE_LABELS: Record<PayType, MessageDescriptor> = {
  hourly: msg({ message: 'Hourly', context: 'pay type' }),
  daily: msg({ message: 'Daily', context: 'pay type' }),
  monthly: msg({ message: 'Monthly', context: 'pay type' }),
  piece: msg({ message: 'Piecework only', context: 'pay type' }),
};

export const UNIT_LABELS: Record<Unit, MessageDescriptor> = {
  pcs: msg({ message: 'pcs', context: 'unit: pieces' }),
  m: msg({ message: 'm', context: 'unit: meters' }),
  kg: msg({ message: 'kg', context: 'unit: kilograms' }),
  m2: msg({ message: 'm²', context: 'unit: square meters' }),
  other: msg({ message: 'units', context: 'unit: any other, abbreviated' }),
};

export const ADJUSTMENT_KIND_LABELS: Record<AdjustmentKind, MessageDescriptor> = {
  bonus: msg`Bonus`,
  fine: msg`Fine`,
  absence: msg`Absence`,
  advance: msg`Advance`,
};

export const ABSENCE_KIND_LABELS: Record<AbsenceKind, MessageDescriptor> = {
  unexcused: msg({ message: 'Unexcused', context: 'absence' }),
  sick: msg({ message: 'Sick', context: 'absence' }),
  leave: msg({ message: 'Leave', context: 'absence' }),
};

export const ABSENCE_MARKS: Record<AbsenceKind, MessageDescriptor> = {
  unexcused: msg({ message: 'A', context: 'time sheet mark: unexcused absence' }),
  sick: msg({ message: 'S', context: 'time sheet mark: sick' }),
  leave: msg({ message: 'L', context: 'time sheet mark: leave' }),
};

export const PIECEWORK_MARK = msg({ message: 'P', context: 'time sheet mark: piecework' });

export const EQUIPMENT_STATUS_LABELS: Record<EquipmentStatus, MessageDescriptor> = {
  in_use: msg`In use`,
  in_store: msg`In store`,
  repair: msg`In repair`,
  lost: msg`Lost`,
  written_off: msg`Written off`,
};
