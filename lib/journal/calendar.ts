import { getMonthRange, type Month } from '@/lib/kakeibo/calendar';
import { calculatePlanFigures } from '@/lib/kakeibo/figures';
import { isPlanFinished } from '@/lib/kakeibo/plan';
import { buildCalendarWeeks, type CalendarWeek } from '@/lib/kakeibo/spendingCalendar';

import { getToday, type Journal } from './journal';

export function getSpendingCalendar(journal: Journal, month: Month): Promise<CalendarWeek[]> {
  return journal.database.runRead(async (repository) => {
    const { weekStart } = await repository.getSettings();
    const plan = await repository.getPlan(month);
    return buildCalendarWeeks({
      month,
      weekStart,
      today: getToday(journal),
      dayTotals: await repository.sumEntriesByDay(getMonthRange(month)),
      availableMinor:
        plan && isPlanFinished(plan) ? calculatePlanFigures(plan).availableMinor : null,
    });
  });
}
