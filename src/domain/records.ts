import type { Timestamp } from './clock';
import type { CalendarDate, DateRange } from './dates';
import type { Money } from './money';
import type { PayRules } from './settings';

export const PAY_TYPES = ['hourly', 'daily', 'monthly', 'piece'] as const;
export type PayType = (typeof PAY_TYPES)[number];

export const UNITS = ['pcs', 'm', 'kg', 'm2', 'other'] as const;
export type Unit = (typeof UNITS)[number];

export const ADJUSTMENT_KINDS = ['bonus', 'fine', 'absence', 'advance'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];
export type MoneyAdjustmentKind = Exclude<AdjustmentKind, 'absence'>;

export const ABSENCE_KINDS = ['unexcused', 'sick', 'leave'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export const EQUIPMENT_STATUSES = ['in_use', 'in_store', 'repair', 'lost', 'written_off'] as const;
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];

export type Worker = {
  id: string;
  /** Short and unique: finds a worker quickly and distinguishes equal names. */
  number: number;
  name: string;
  role: string | null;
  phoneNote: string | null;
  archivedAt: Timestamp | null;
  /** Set once the personal details have been removed on request. */
  anonymizedAt: Timestamp | null;
  createdAt: Timestamp;
};

/** One row of a worker's rate history. A worker's rows never overlap; gaps are unemployment. */
export type Rate = {
  id: string;
  workerId: string;
  payType: PayType;
  baseRate: Money;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
};

export type WorkType = {
  id: string;
  name: string;
  unit: Unit;
  unitPrice: Money;
  archivedAt: Timestamp | null;
};

export type Period = DateRange &
  PayRules & {
    id: string;
    status: 'open' | 'closed';
    closedAt: Timestamp | null;
    /** The day on which a salary month starts: 15 when periods run from the 15th to the 14th. */
    salaryMonthStartDay: number;
  };

export type Entry = {
  id: string;
  workerId: string;
  periodId: string;
  date: CalendarDate;
  createdAt: Timestamp;
};

/** `startMinute` and `endMinute` count from midnight; `endMinute <= startMinute` is the next day. */
export type ShiftTimes = { startMinute: number; endMinute: number; breakMinutes: number };

export type Shift = Entry & ShiftTimes & { workedMinutes: number; note: string | null };

export type PieceEntry = Entry & {
  workTypeId: string;
  quantityThousandths: number;
  unitPrice: Money;
  amount: Money;
  note: string | null;
};

/** A bonus, fine or advance. */
export type MoneyAdjustment = Entry & {
  kind: MoneyAdjustmentKind;
  amount: Money;
  reason: string | null;
  /** Set on an advance that carries a debt from that closed period; no cash was paid for it. */
  sourcePeriodId: string | null;
};

/** One date of an absence. The dates entered together share `groupId`. */
export type Absence = Entry & {
  groupId: string;
  kind: AbsenceKind;
  dayTenths: number;
  reason: string | null;
};

export type Payment = {
  id: string;
  periodId: string;
  workerId: string;
  amount: Money;
  /** The date on which the cash was handed over; it may lie outside the period. */
  date: CalendarDate;
  createdAt: Timestamp;
};

export type Equipment = {
  id: string;
  name: string;
  code: string;
  serial: string | null;
  photoFileName: string | null;
  /** Empty when unknown. */
  location: string;
  responsibleWorkerId: string | null;
  status: EquipmentStatus;
  createdAt: Timestamp;
};

export type EquipmentMove = {
  id: string;
  equipmentId: string;
  movedAt: Timestamp;
  fromLocation: string;
  toLocation: string;
  fromWorkerId: string | null;
  toWorkerId: string | null;
  note: string | null;
};
