import {
  countDays,
  getMonthOf,
  getMonthRange,
  getWeekRange,
  type Day,
  type WeekStart,
} from './calendar';

type Allowance = { perDayMinor: number; restOfWeekMinor: number };

/** Spreads what remains of the current month evenly over its days left, rounding down. */
export function calculateAllowance(
  remainingMinor: number,
  today: Day,
  weekStart: WeekStart,
): Allowance {
  const monthDaysLeft = countDays({ from: today, to: getMonthRange(getMonthOf(today)).to });
  const weekDaysLeft = countDays({ from: today, to: getWeekRange(today, weekStart).to });
  return {
    perDayMinor: Math.floor(remainingMinor / monthDaysLeft),
    restOfWeekMinor: Math.floor(
      (remainingMinor * Math.min(weekDaysLeft, monthDaysLeft)) / monthDaysLeft,
    ),
  };
}
