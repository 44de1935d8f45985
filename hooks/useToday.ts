import { createContext, useEffect, useState } from 'react';

import { getMillisecondsUntilMidnight, toDay, type Day } from '@/lib/kakeibo/calendar';

import { useForegroundEffect } from './useForegroundEffect';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

export const TodayContext = createContext<Day | null>(null);

export function useToday(): Day {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Reads the clock again at midnight and on return to the foreground. */
export function useClockDay(): Day {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(clock.getNow()), getMillisecondsUntilMidnight(now));
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return toDay(now);
}
