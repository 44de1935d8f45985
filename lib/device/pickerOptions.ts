import { lightFormat } from 'date-fns/lightFormat';

import { ALL_DATES, toDay, toLocalDate } from '@/lib/kakeibo/calendar';
import { parseTimeOfDay } from '@/lib/kakeibo/reminder';
import type { DateTimeInputProps } from '@/lib/ports';

import { clock } from './clock';

/** The options that the Android dialog and the iOS view have in common. */
type PickerOptions = {
  mode: DateTimeInputProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
};

/** Uses 2 January, because today may be a day on which daylight saving skips `time`. */
function toLocalTime(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(clock.getNow().getFullYear(), 0, 2, hour, minute);
}

export function getPickerOptions(props: DateTimeInputProps): PickerOptions {
  const { mode, maximumDay, onChange } = props;
  const value = props.value ?? props.fallbackValue;
  if (mode === 'time') {
    return {
      mode,
      value: toLocalTime(value),
      onValueChange: (_event, date) => onChange(lightFormat(date, 'HH:mm')),
    };
  }
  return {
    mode,
    value: toLocalDate(value),
    minimumDate: toLocalDate(ALL_DATES.from),
    maximumDate: maximumDay ? toLocalDate(maximumDay) : undefined,
    onValueChange: (_event, date) => onChange(toDay(date)),
  };
}
