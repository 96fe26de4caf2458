import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';

import { useDatabaseMutation } from './useDatabaseMutation';
import { ensureCurrentPeriod } from '../../database/periods/ensurePeriods';
import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../services/useRequiredContext';

// Polling also notices a changed time zone or clock, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 1000;

const TodayContext = createContext<CalendarDate | null>(null);

/** Follows the local date while the app is open, and opens the period that contains it. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, appState } = useServices();
  const openCurrentPeriod = useDatabaseMutation(ensureCurrentPeriod);
  const [today, setToday] = useState(() => getToday(clock));
  const needsRetryRef = useRef(false);

  useEffect(() => {
    function updateToday(): void {
      if (getToday(clock) !== today || needsRetryRef.current) {
        needsRetryRef.current = false;
        setToday(getToday(clock));
        openCurrentPeriod().catch(() => (needsRetryRef.current = true));
      }
    }
    const timer = setInterval(updateToday, POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock, openCurrentPeriod, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
