import type { CalendarDate } from '../../domain/dates';
import type { Period } from '../../domain/records';

/** Selects the periods that start on or before `cursor`. Omitted or null for the first page. */
export type PeriodCursor = { cursor?: CalendarDate | null };

/** `items` is ordered newest first. `nextCursor` is null on the last page. */
export type PeriodPage<Item> = { items: Item[]; nextCursor: CalendarDate | null };

/** `periods` is ordered newest first, and is longer than `pageSize` if another page exists. */
export function slicePeriodPage(periods: readonly Period[], pageSize: number): PeriodPage<Period> {
  return { items: periods.slice(0, pageSize), nextCursor: periods[pageSize]?.startDate ?? null };
}
