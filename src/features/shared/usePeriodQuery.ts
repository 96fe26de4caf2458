import { useState } from 'react';

import { useToday } from './TodayProvider';
import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';
import { getPeriodPosition, type PeriodPosition } from '../../database/periods/getPeriodPosition';
import type { DatabaseContext } from '../../database/transaction';
import { type CalendarDate, clampDate } from '../../domain/dates';
import type { Period } from '../../domain/records';

type PeriodRead<Inputs extends unknown[], Result> = (
  context: DatabaseContext,
  period: Period,
  ...inputs: Inputs
) => Promise<Result>;

type PeriodQuery<Result> = DatabaseQuery<Result & { position: PeriodPosition }> & {
  selectDate: (date: CalendarDate) => void;
  /** The date for a new entry: the shown open period's date nearest to today. */
  entryDate: CalendarDate;
};

async function readPeriodOn<Inputs extends unknown[], Result>(
  context: DatabaseContext,
  date: CalendarDate,
  read: PeriodRead<Inputs, Result>,
  inputs: Inputs,
): Promise<Result & { position: PeriodPosition }> {
  const position = await getPeriodPosition(context, date);
  return { ...(await read(context, position.period, ...inputs)), position };
}

/** Reads one period for a screen with a PeriodStepper. It follows today until a date is selected. */
export function usePeriodQuery<Inputs extends unknown[], Result extends object>(
  read: PeriodRead<Inputs, Result>,
  initialDate?: CalendarDate,
  ...inputs: Inputs
): PeriodQuery<Result> {
  const today = useToday();
  const [selectedDate, selectDate] = useState(initialDate);
  const query = useDatabaseQuery(readPeriodOn<Inputs, Result>, selectedDate ?? today, read, inputs);
  const period = query.data?.position.period;
  const entryDate = period?.status === 'open' ? clampDate(today, period) : today;
  return { ...query, selectDate, entryDate };
}
