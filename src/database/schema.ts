import type { Generated, Kysely } from 'kysely';

import type { CurrencyDecimals } from '../domain/money';
import type { PayLine } from '../domain/pay/payLine';
import type {
  Absence,
  Equipment,
  EquipmentMove,
  MoneyAdjustment,
  Payment,
  Period,
  PieceEntry,
  Rate,
  Shift,
  Worker,
  WorkType,
} from '../domain/records';
import type { PayRules, PeriodSchedule, Settings } from '../domain/settings';

type SettingsRow = PeriodSchedule &
  PayRules &
  Pick<Settings, 'businessName' | 'language' | 'lastBackupAt'> & {
    id: 1;
    currencySymbol: string;
    currencyDecimals: CurrencyDecimals;
    daysOffJson: string;
    isLockEnabled: 0 | 1;
    isCrashReportingEnabled: 0 | 1;
  };

type PayLineRow = Omit<PayLine, 'rows'> & {
  id: string;
  periodId: string;
  rowsJson: string; /** Derived from the payments; see `updateUnpaidFlags`. */
  isUnpaid: Generated<0 | 1>;
};

export type Schema = {
  settings: SettingsRow;
  worker: Worker;
  rate: Rate;
  workType: WorkType;
  period: Period;
  shift: Shift;
  pieceEntry: PieceEntry;
  adjustment: MoneyAdjustment;
  absence: Absence;
  payLine: PayLineRow;
  payment: Payment;
  /** `codeKey` is `getComparisonKey(code)`: SQLite's NOCASE folds ASCII only. */
  equipment: Equipment & { codeKey: string };
  equipmentMove: EquipmentMove;
};

export type Database = Kysely<Schema>;
