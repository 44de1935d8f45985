import { calculateAllowance } from './allowance';

test.each([
  ['a Friday with Monday weeks', 17_000, '2027-01-15', 1, [1000, 3000]],
  ['a Friday with Sunday weeks', 17_000, '2027-01-15', 0, [1000, 2000]],
  ['a week that ends in the next month', 9000, '2027-03-29', 1, [3000, 9000]],
  ['the last day', 1234, '2027-04-30', 1, [1234, 1234]],
  ['an uneven amount, rounded down', 200, '2027-01-29', 0, [66, 133]],
])(
  'calculates the allowance for %s',
  (_description, remainingMinor, today, weekStart, expected) => {
    const { perDayMinor, restOfWeekMinor } = calculateAllowance(remainingMinor, today, weekStart);

    expect([perDayMinor, restOfWeekMinor]).toEqual(expected);
  },
);
