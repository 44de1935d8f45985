import fc from 'fast-check';

import {
  countDays,
  getMillisecondsUntilMidnight,
  getMonthRange,
  getNextPeriod,
  getPeriodContaining,
  getPreviousPeriod,
  getRangeProgress,
  getWeekRange,
  getYearRange,
  isValidDay,
  listDays,
  listMonths,
  listWeeks,
  PERIOD_UNITS,
  shiftDay,
  shiftDayByYears,
  shiftMonth,
  toDay,
  toLocalDate,
} from './calendar';

const HOUR_MS = 3_600_000;

/** The reference implementation: UTC has no clock changes. */
function shiftDayInUtc(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
}

const DAYS_OF_2027 = Array.from({ length: 365 }, (_, index) => shiftDayInUtc('2027-01-01', index));
const dayArbitrary = fc.nat(7300).map((dayCount) => shiftDayInUtc('2015-01-01', dayCount));

// Past dates, because a government can still move a future clock change.
const TIME_ZONES = {
  'Pacific/Auckland': { januaryOffsetHours: 13, longDay: '2024-04-07', shortDay: '2024-09-29' },
  'America/Santiago': { januaryOffsetHours: -3, longDay: '2024-04-06', shortDay: '2024-09-08' },
};

// The time zone projects in jest.config.js define this global.
if (globalThis.configuredTimeZone) {
  const { januaryOffsetHours, longDay, shortDay } = TIME_ZONES[globalThis.configuredTimeZone];

  describe(`in ${globalThis.configuredTimeZone}`, () => {
    test('Date uses the configured time zone', () => {
      expect(new Date(2024, 0, 15).getTimezoneOffset()).toBe(-januaryOffsetHours * 60);
    });

    test.each([
      [longDay, 25],
      [shortDay, 23],
    ])('the midnight timeout on %s is %i hours', (day, expectedHours) => {
      const dayStart = new Date(`${day}T00:00:00`);

      expect(getMillisecondsUntilMidnight(dayStart)).toBe(expectedHours * HOUR_MS);
    });
  });
}

describe('days', () => {
  test.each(['00:20', '23:40'])('the local time %s belongs to its local day', (time) => {
    expect(DAYS_OF_2027.map((day) => toDay(new Date(`${day}T${time}`)))).toEqual(DAYS_OF_2027);
  });

  test('a day survives conversion to Date and back', () => {
    expect(DAYS_OF_2027.map((day) => toDay(toLocalDate(day)))).toEqual(DAYS_OF_2027);
  });

  test('a year lists each day once across clock changes', () => {
    expect(listDays(getYearRange(2027))).toEqual(DAYS_OF_2027);
  });

  test('shiftDay and countDays agree with UTC arithmetic', () => {
    fc.assert(
      fc.property(dayArbitrary, fc.nat(400), (from, dayCount) => {
        const to = shiftDayInUtc(from, dayCount);
        expect(shiftDay(from, dayCount)).toBe(to);
        expect(countDays({ from, to })).toBe(dayCount + 1);
      }),
    );
  });

  test('the midnight timeout ends in the first millisecond of the next day', () => {
    for (const day of DAYS_OF_2027) {
      const now = new Date(`${day}T01:30`);
      const endTime = now.getTime() + getMillisecondsUntilMidnight(now);

      expect(toDay(new Date(endTime - 1))).toBe(day);
      expect(toDay(new Date(endTime))).toBe(shiftDayInUtc(day, 1));
    }
  });

  test('a year after a leap day is 28 February', () => {
    expect(shiftDayByYears('2028-02-29', 1)).toBe('2029-02-28');
  });

  test('every real day is valid, including one with no midnight', () => {
    expect([...DAYS_OF_2027, '2028-02-29'].filter((day) => !isValidDay(day))).toEqual([]);
  });

  test.each([
    '2027-02-29',
    '2027-02-30',
    '2027-13-01',
    '2027-1-5',
    '99999-01-01',
    '0027-01-05',
    '',
  ])('"%s" is not a valid day', (text) => {
    expect(isValidDay(text)).toBe(false);
  });
});

describe('weeks', () => {
  test.each([
    [1, { from: '2026-12-28', to: '2027-01-03' }],
    [0, { from: '2027-01-03', to: '2027-01-09' }],
  ])('with weekStart %i, Sunday 3 January 2027 is in %j', (weekStart, expected) => {
    expect(getWeekRange('2027-01-03', weekStart)).toEqual(expected);
  });

  test.each([0, 1])('with weekStart %i, whole weeks tile a year', (weekStart) => {
    fc.assert(
      fc.property(fc.integer({ min: 2015, max: 2045 }), (year) => {
        const weeks = listWeeks(getYearRange(year), weekStart);
        const firstDay = weeks[0].from;

        expect(new Date(firstDay).getUTCDay()).toBe(weekStart);
        expect(listDays(weeks[0])).toContain(`${year}-01-01`);
        expect(listDays(weeks.at(-1))).toContain(`${year}-12-31`);
        expect(weeks).toEqual(
          weeks.map((_, index) => ({
            from: shiftDayInUtc(firstDay, index * 7),
            to: shiftDayInUtc(firstDay, index * 7 + 6),
          })),
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('months', () => {
  test.each(['2027-02-28', '2028-02-29', '2027-04-30', '2027-12-31'])('%s ends its month', (to) => {
    expect(getMonthRange(to.slice(0, 7)).to).toBe(to);
  });

  test('shiftMonth crosses a year boundary', () => {
    expect([shiftMonth('2027-01', -1), shiftMonth('2026-12', 1)]).toEqual(['2026-12', '2027-01']);
  });

  test('listMonths includes partly covered months', () => {
    expect(listMonths({ from: '2026-12-31', to: '2027-02-01' })).toEqual([
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });

  test('the last valid month has finite lists of months and weeks', () => {
    const range = getMonthRange('9999-12');

    expect(listMonths(range)).toEqual(['9999-12']);
    expect(listWeeks(range, 1)).toHaveLength(5);
  });

  test.each([
    ['2027-03-31', { phase: 'future' }],
    ['2027-04-01', { phase: 'running', dayNumber: 1, dayCount: 30, daysLeft: 30 }],
    ['2027-04-30', { phase: 'running', dayNumber: 30, dayCount: 30, daysLeft: 1 }],
    ['2027-05-01', { phase: 'ended' }],
  ])('on %s the progress of April is %j', (today, expected) => {
    expect(getRangeProgress(getMonthRange('2027-04'), today)).toEqual(expected);
  });
});

test.each(PERIOD_UNITS)('the next %s is adjacent, and its previous is the original', (unit) => {
  fc.assert(
    fc.property(dayArbitrary, fc.constantFrom(0, 1), (day, weekStart) => {
      const period = getPeriodContaining(unit, day, weekStart);
      const nextPeriod = getNextPeriod(period, weekStart);

      expect(nextPeriod.from).toBe(shiftDayInUtc(period.to, 1));
      expect(getPreviousPeriod(nextPeriod, weekStart)).toEqual(period);
    }),
  );
});
