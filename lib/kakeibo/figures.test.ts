import fc from 'fast-check';

import { buildLimits, buildPlan } from '@/test/support/builders';

import { getMonthRange, listWeeks, shiftMonth } from './calendar';
import { mapCategories } from './category';
import { calculateLimitExcessMinor, calculateMonthFigures, prorateByDays } from './figures';
import { sumAmounts } from './money';

test('saved equals remaining plus the goal', () => {
  const amountArbitrary = fc.nat(999_999_999);
  const linesArbitrary = fc.array(fc.record({ amountMinor: amountArbitrary }));
  const planArbitrary = fc.record({
    incomeLines: linesArbitrary,
    fixedLines: linesArbitrary,
    savingsGoalMinor: amountArbitrary,
  });
  const totalsArbitrary = fc.record({
    incomeMinor: amountArbitrary,
    spentByCategory: fc.record(mapCategories(() => amountArbitrary)),
  });

  fc.assert(
    fc.property(planArbitrary, totalsArbitrary, (plan, totals) => {
      const { savedMinor, remainingMinor } = calculateMonthFigures(plan, totals);
      expect(savedMinor).toBe(remainingMinor + plan.savingsGoalMinor);
    }),
  );
});

test('the weekly shares of any amount sum to it exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999_999_900, max: 99_999_999_900 }),
      fc.nat(120).map((monthCount) => shiftMonth('2020-01', monthCount)),
      fc.constantFrom(0, 1),
      (amountMinor, month, weekStart) => {
        const weeks = listWeeks(getMonthRange(month), weekStart);
        const sharesMinor = weeks.map((week) => prorateByDays(amountMinor, month, week));
        expect(sumAmounts(sharesMinor)).toBe(amountMinor);
      },
    ),
  );
});

test.each([
  ['equal to the available amount', { limits: buildLimits({ needs: 80_000 }) }, 0],
  ['above the available amount', { limits: buildLimits({ needs: 80_000, wants: 1 }) }, 1],
  ['absent, with a negative available amount', { savingsGoalMinor: 500_000 }, 0],
])('calculates the excess of limits that are %s', (_description, overrides, expected) => {
  expect(calculateLimitExcessMinor(buildPlan(overrides))).toBe(expected);
});
