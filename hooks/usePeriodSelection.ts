import { useState } from 'react';

import {
  containsDay,
  getFirstDay,
  getNextPeriod,
  getPeriodContaining,
  getPreviousPeriod,
  type Day,
  type Month,
  type Period,
  type PeriodUnit,
} from '@/lib/kakeibo/calendar';

import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** With no `anchorDay` the selection follows today across midnight. */
type Selection = { unit: PeriodUnit; anchorDay?: Day };

export function usePeriodSelection() {
  const today = useToday();
  const { weekStart } = useSettings();
  const [selection, setSelection] = useState<Selection>({ unit: 'month' });
  const period = getPeriodContaining(selection.unit, selection.anchorDay ?? today, weekStart);

  function selectPeriod(newPeriod: Period): void {
    setSelection({
      unit: newPeriod.unit,
      anchorDay: containsDay(newPeriod, today) ? undefined : newPeriod.from,
    });
  }

  return {
    period,
    selectUnit: (unit: PeriodUnit) => setSelection({ ...selection, unit }),
    selectPrevious: () => selectPeriod(getPreviousPeriod(period, weekStart)),
    selectNext: () => selectPeriod(getNextPeriod(period, weekStart)),
    selectMonth: (month: Month) =>
      selectPeriod(getPeriodContaining('month', getFirstDay(month), weekStart)),
  };
}

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;
