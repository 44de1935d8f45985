import { Text } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

export const CHART_LABEL_HEIGHT = 18;
const BASELINE_OFFSET = 13;

type Props = { centerX: number; top: number; children: string };

export function ChartLabel({ centerX, top, children }: Props) {
  const colors = useColors();
  return (
    <Text
      x={centerX}
      y={top + BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES.regular}
      fontSize={11}
      fill={colors.muted}
    >
      {children}
    </Text>
  );
}
