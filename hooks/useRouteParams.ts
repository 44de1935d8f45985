import { useLocalSearchParams } from 'expo-router';

import { getMonthOf, isValidDay, isValidMonth, type Day, type Month } from '@/lib/kakeibo/calendar';

import { useToday } from './useToday';

/** Returns the route's `month` parameter, or the current month if it is missing or invalid. */
export function useMonthParam(): Month {
  const { month } = useLocalSearchParams();
  const today = useToday();
  return typeof month === 'string' && isValidMonth(month) ? month : getMonthOf(today);
}

/** Returns the route's `date` parameter, or today if it is missing or invalid. */
export function useDateParam(): Day {
  const { date } = useLocalSearchParams();
  const today = useToday();
  return typeof date === 'string' && isValidDay(date) ? date : today;
}
