import { mapCategories, type ByCategory } from '@/lib/kakeibo/category';
import type { PlanInput, PlanLine } from '@/lib/kakeibo/plan';

export type LineFormValues = { key: number; label: string; amountText: string };

export type LineListName = 'incomeLines' | 'fixedLines';

export type PlanFormValues = Record<LineListName, LineFormValues[]> & {
  savingsGoalText: string;
  savingsPurpose: string;
  promises: string[];
  limitTexts: ByCategory<string>;
};

export function appendEmptyLine(lines: LineFormValues[]): LineFormValues[] {
  const key = (lines.at(-1)?.key ?? 0) + 1;
  return [...lines, { key, label: '', amountText: '' }];
}

export function toPlanFormValues(
  plan: PlanInput | null,
  formatAmount: (amountMinor: number) => string,
): PlanFormValues {
  function toLineValues(lines: PlanLine[] = []): LineFormValues[] {
    if (lines.length === 0) return appendEmptyLine([]);
    return lines.map((line, key) => ({
      key,
      label: line.label,
      amountText: formatAmount(line.amountMinor),
    }));
  }

  return {
    incomeLines: toLineValues(plan?.incomeLines),
    fixedLines: toLineValues(plan?.fixedLines),
    savingsGoalText: plan?.savingsGoalMinor ? formatAmount(plan.savingsGoalMinor) : '',
    savingsPurpose: plan?.savingsPurpose ?? '',
    promises: plan?.promises.length ? plan.promises : [''],
    limitTexts: mapCategories((category) => {
      const limitMinor = plan?.limits[category] ?? null;
      return limitMinor === null ? '' : formatAmount(limitMinor);
    }),
  };
}

/** `readAmount` returns null for an empty field. A line with no amount is dropped. */
export function toPlanInput(
  values: PlanFormValues,
  readAmount: (text: string) => number | null,
): PlanInput {
  function toLines(lines: LineFormValues[]): PlanLine[] {
    return lines.flatMap(({ label, amountText }) => {
      const amountMinor = readAmount(amountText);
      return amountMinor ? [{ label, amountMinor }] : [];
    });
  }

  return {
    incomeLines: toLines(values.incomeLines),
    fixedLines: toLines(values.fixedLines),
    savingsGoalMinor: readAmount(values.savingsGoalText) ?? 0,
    savingsPurpose: values.savingsPurpose.trim(),
    promises: values.promises.filter((promise) => promise.trim() !== ''),
    limits: mapCategories((category) => readAmount(values.limitTexts[category])),
  };
}
