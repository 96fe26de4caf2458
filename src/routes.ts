import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from './domain/dates';
import type { AdjustmentKind } from './domain/records';

/** Prefills a new entry. */
type EntryDefaults = { workerId?: string; date?: CalendarDate };

export type RouteParams = {
  Home: undefined;

  Workers: undefined;
  WorkerDetail: { workerId: string; date?: CalendarDate };
  WorkerForm: { workerId?: string; opensListOnSave?: boolean };
  WorkerImport: undefined;
  WorkerArchive: { workerIds: string[] };
  WorkerRehire: { workerId: string };
  RateHistory: { workerId: string };
  RateForm: { workerId: string; rateId?: string };

  ShiftLog: undefined;
  ShiftForm: EntryDefaults & { shiftId?: string };
  BatchShiftEntry: { date?: CalendarDate };

  Piecework: undefined;
  PieceEntryForm: EntryDefaults & { pieceEntryId?: string };
  QuickPieceEntry: EntryDefaults;
  WorkTypes: undefined;
  WorkTypeForm: { workTypeId?: string };

  Adjustments: { kind: AdjustmentKind } | undefined;
  AdjustmentForm: EntryDefaults & {
    kind: AdjustmentKind;
    adjustmentId?: string;
    absenceGroupId?: string;
  };

  TimeSheet: undefined;

  PayrollJournal: undefined;
  PeriodDetail: { periodId: string };
  PeriodReview: { periodId: string };
  Payments: { periodId: string };
  PaymentForm: { periodId: string; workerId: string };
  Payslip: { periodId: string; workerId: string };

  Equipment: { workerId?: string; onlyUnknownLocation?: boolean };
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string };
  EquipmentMove: { equipmentIds: string[] };

  Settings: undefined;
  BusinessNameForm: undefined;
  CurrencyForm: undefined;
  PeriodScheduleForm: undefined;
  PayRulesForm: undefined;
  DaysOffForm: undefined;
  Privacy: undefined;
  DeleteAllData: undefined;

  Backup: undefined;
  Restore: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RouteParams {}
  }
}
