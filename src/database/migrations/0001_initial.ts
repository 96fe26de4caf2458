import { type Migration, sql } from 'kysely';

const ENTRY_COLUMNS = `
  id TEXT PRIMARY KEY,
  workerId TEXT NOT NULL REFERENCES worker (id),
  periodId TEXT NOT NULL REFERENCES period (id) DEFERRABLE INITIALLY DEFERRED,
  date TEXT NOT NULL CHECK (date IS date(date)),
  createdAt INTEGER NOT NULL`;

const PAY_RULE_COLUMNS = `
  overtimeAfterMinutes INTEGER NOT NULL CHECK (overtimeAfterMinutes BETWEEN 1 AND 1440),
  overtimeMultiplierHundredths INTEGER NOT NULL
    CHECK (overtimeMultiplierHundredths BETWEEN 100 AND 1000),
  workdaysPerMonth INTEGER NOT NULL CHECK (workdaysPerMonth BETWEEN 1 AND 31)`;

const STATEMENTS = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    businessName TEXT,
    currencySymbol TEXT NOT NULL,
    currencyDecimals INTEGER NOT NULL CHECK (currencyDecimals IN (0, 2, 3)),
    periodType TEXT NOT NULL
      CHECK (periodType IN ('weekly', 'biweekly', 'semiMonthly', 'monthly')),
    periodStartDay INTEGER NOT NULL CHECK (periodStartDay BETWEEN 1 AND 28),
    periodAnchorDate TEXT NOT NULL CHECK (periodAnchorDate IS date(periodAnchorDate)),
    ${PAY_RULE_COLUMNS},
    daysOffJson TEXT NOT NULL CHECK (json_array_length(daysOffJson) < 7),
    language TEXT,
    isLockEnabled INTEGER NOT NULL CHECK (isLockEnabled IN (0, 1)),
    isCrashReportingEnabled INTEGER NOT NULL CHECK (isCrashReportingEnabled IN (0, 1)),
    lastBackupAt INTEGER
  ) STRICT`,

  `CREATE TABLE worker (
    id TEXT PRIMARY KEY,
    number INTEGER NOT NULL UNIQUE CHECK (number > 0),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    role TEXT,
    phoneNote TEXT,
    archivedAt INTEGER,
    anonymizedAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX worker_archivedAt ON worker (archivedAt)',

  `CREATE TABLE rate (
    id TEXT PRIMARY KEY,
    workerId TEXT NOT NULL REFERENCES worker (id) ON DELETE CASCADE,
    payType TEXT NOT NULL CHECK (payType IN ('hourly', 'daily', 'monthly', 'piece')),
    baseRate INTEGER NOT NULL CHECK (baseRate BETWEEN 0 AND 1000000000000),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    UNIQUE (workerId, startDate)
  ) STRICT`,
  'CREATE INDEX rate_endDate ON rate (endDate)',

  `CREATE TABLE workType (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    unit TEXT NOT NULL CHECK (unit IN ('pcs', 'm', 'kg', 'm2', 'other')),
    unitPrice INTEGER NOT NULL CHECK (unitPrice BETWEEN 0 AND 1000000000000),
    archivedAt INTEGER
  ) STRICT`,

  `CREATE TABLE period (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL UNIQUE CHECK (startDate IS date(startDate)),
    endDate TEXT NOT NULL UNIQUE CHECK (endDate IS date(endDate) AND endDate >= startDate),
    status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
    closedAt INTEGER CHECK ((closedAt IS NOT NULL) = (status = 'closed')),
    salaryMonthStartDay INTEGER NOT NULL CHECK (salaryMonthStartDay BETWEEN 1 AND 28),
    ${PAY_RULE_COLUMNS}
  ) STRICT`,
  'CREATE INDEX period_status ON period (status, startDate)',

  `CREATE TABLE shift (
    ${ENTRY_COLUMNS},
    startMinute INTEGER NOT NULL CHECK (startMinute BETWEEN 0 AND 1439),
    endMinute INTEGER NOT NULL CHECK (endMinute BETWEEN 0 AND 1439),
    breakMinutes INTEGER NOT NULL CHECK (breakMinutes >= 0),
    workedMinutes INTEGER NOT NULL CHECK (workedMinutes BETWEEN 1 AND 1440),
    note TEXT
  ) STRICT`,
  'CREATE INDEX shift_period ON shift (periodId, date)',
  'CREATE INDEX shift_date ON shift (date)',
  'CREATE UNIQUE INDEX shift_worker ON shift (workerId, date, startMinute)',

  `CREATE TABLE pieceEntry (
    ${ENTRY_COLUMNS},
    workTypeId TEXT NOT NULL REFERENCES workType (id),
    quantityThousandths INTEGER NOT NULL CHECK (quantityThousandths BETWEEN 1 AND 100000000),
    unitPrice INTEGER NOT NULL CHECK (unitPrice BETWEEN 0 AND 1000000000000),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 0 AND 1000000000000),
    note TEXT
  ) STRICT`,
  'CREATE INDEX pieceEntry_period ON pieceEntry (periodId, date)',
  'CREATE INDEX pieceEntry_worker ON pieceEntry (workerId, date)',
  'CREATE INDEX pieceEntry_workType ON pieceEntry (workTypeId, date)',

  `CREATE TABLE adjustment (
    ${ENTRY_COLUMNS},
    kind TEXT NOT NULL CHECK (kind IN ('bonus', 'fine', 'advance')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    reason TEXT,
    sourcePeriodId TEXT REFERENCES period (id) CHECK (sourcePeriodId IS NULL OR kind = 'advance'),
    UNIQUE (sourcePeriodId, workerId)
  ) STRICT`,
  'CREATE INDEX adjustment_period ON adjustment (periodId, date)',
  'CREATE INDEX adjustment_worker ON adjustment (workerId, date)',

  `CREATE TABLE absence (
    ${ENTRY_COLUMNS},
    groupId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('unexcused', 'sick', 'leave')),
    dayTenths INTEGER NOT NULL CHECK (dayTenths BETWEEN 1 AND 10),
    reason TEXT,
    UNIQUE (workerId, date)
  ) STRICT`,
  'CREATE INDEX absence_period ON absence (periodId, date)',
  'CREATE INDEX absence_group ON absence (groupId)',

  `CREATE TABLE payLine (
    id TEXT PRIMARY KEY,
    periodId TEXT NOT NULL REFERENCES period (id),
    workerId TEXT NOT NULL REFERENCES worker (id),
    base INTEGER NOT NULL,
    overtime INTEGER NOT NULL,
    piece INTEGER NOT NULL,
    bonus INTEGER NOT NULL,
    fine INTEGER NOT NULL,
    absenceDeduction INTEGER NOT NULL,
    advance INTEGER NOT NULL,
    net INTEGER NOT NULL
      CHECK (net = base + overtime + piece + bonus - fine - absenceDeduction - advance),
    workedMinutes INTEGER NOT NULL,
    rowsJson TEXT NOT NULL CHECK (json_valid(rowsJson)),
    isUnpaid INTEGER NOT NULL DEFAULT 0 CHECK (isUnpaid IN (0, 1)),
    UNIQUE (periodId, workerId)
  ) STRICT`,
  'CREATE INDEX payLine_worker ON payLine (workerId, periodId)',
  'CREATE INDEX payLine_unpaid ON payLine (periodId) WHERE isUnpaid = 1',

  `CREATE TABLE payment (
    ${ENTRY_COLUMNS},
    amount INTEGER NOT NULL CHECK (amount > 0)
  ) STRICT`,
  'CREATE INDEX payment_period ON payment (periodId, workerId)',
  'CREATE INDEX payment_worker ON payment (workerId, periodId)',

  `CREATE TABLE equipment (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    code TEXT NOT NULL CHECK (code <> ''),
    codeKey TEXT NOT NULL UNIQUE,
    serial TEXT,
    photoFileName TEXT,
    location TEXT NOT NULL,
    responsibleWorkerId TEXT REFERENCES worker (id),
    status TEXT NOT NULL CHECK (status IN ('in_use', 'in_store', 'repair', 'lost', 'written_off')),
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX equipment_worker ON equipment (responsibleWorkerId)',

  `CREATE TABLE equipmentMove (
    id TEXT PRIMARY KEY,
    equipmentId TEXT NOT NULL REFERENCES equipment (id) ON DELETE CASCADE,
    movedAt INTEGER NOT NULL,
    fromLocation TEXT NOT NULL,
    toLocation TEXT NOT NULL,
    fromWorkerId TEXT REFERENCES worker (id),
    toWorkerId TEXT REFERENCES worker (id),
    note TEXT
  ) STRICT`,
  'CREATE INDEX equipmentMove_equipment ON equipmentMove (equipmentId, movedAt)',
  'CREATE INDEX equipmentMove_fromWorker ON equipmentMove (fromWorkerId)',
  'CREATE INDEX equipmentMove_toWorker ON equipmentMove (toWorkerId)',
];

export const initialMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
