import { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { sumAmounts } from '@/lib/kakeibo/money';
import type { EntryTotals } from '@/lib/kakeibo/totals';

import { createBarPath } from './barPath';

type Props = {
  totals: EntryTotals;
  /** The amount that a bar of full `height` stands for. */
  maxMinor: number;
  left: number;
  width: number;
  height: number;
};

/** One bar of spending, stacked by category. It belongs in an Svg. */
export function StackedBar({ totals: { spentByCategory }, maxMinor, left, width, height }: Props) {
  const colors = useColors();
  const usedCategories = CATEGORIES.filter((category) => spentByCategory[category] > 0);

  function getStackTop(segmentCount: number): number {
    const amountsMinor = usedCategories
      .slice(0, segmentCount)
      .map((category) => spentByCategory[category]);
    return height - (sumAmounts(amountsMinor) / maxMinor) * height;
  }

  return usedCategories.map((category, index) => (
    <Path
      key={category}
      fill={colors[category]}
      d={createBarPath({
        left,
        width,
        base: getStackTop(index),
        tip: getStackTop(index + 1),
        isRounded: index === usedCategories.length - 1,
      })}
    />
  ));
}
