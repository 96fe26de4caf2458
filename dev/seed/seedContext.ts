import type { SampleWorker } from './sampleCrew';
import type { DatabaseContext } from '../../src/database/transaction';
import {
  type CalendarDate,
  getUtcMidnight,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../src/domain/dates';
import type { Money } from '../../src/domain/money';
import type { WorkType } from '../../src/domain/records';

export type SeededWorker = SampleWorker & { id: string; workType: WorkType | undefined };

export type SeedContext = DatabaseContext & {
  today: CalendarDate;
  workers: readonly SeededWorker[];
  /** Converts a sample amount to the minor units of the device's currency. */
  convertCents: (cents: number) => Money;
};

/** Returns `context` with its clock at noon on `date`, so that records get that timestamp. */
export function setContextDate<Context extends DatabaseContext>(
  context: Context,
  date: CalendarDate,
): Context {
  const utcNoon = getUtcMidnight(date) + MS_PER_DAY / 2;
  const localNoon = utcNoon - context.clock.getUtcOffsetMinutes(utcNoon) * MS_PER_MINUTE;
  const time = Math.min(localNoon, context.clock.getTime());
  return { ...context, clock: { ...context.clock, getTime: () => time } };
}
