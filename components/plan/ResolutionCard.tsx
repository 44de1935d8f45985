import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import type { Month } from '@/lib/kakeibo/calendar';
import { MAX_PROMISE_COUNT } from '@/lib/kakeibo/plan';

type Props = {
  month: Month;
  resolution: string;
  promises: string[];
  onChange: (promises: string[]) => void;
};

/** What the user resolved when closing `month`, which one tap turns into a promise. */
export function ResolutionCard({ month, resolution, promises, onChange }: Props) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormats();
  const writtenPromises = promises.filter((promise) => promise.trim() !== '');
  const canAdopt = writtenPromises.length < MAX_PROMISE_COUNT && !promises.includes(resolution);

  return (
    <Card testID="previous-resolution" background="positiveTint">
      <Typography variant="caption">
        {t('plan.resolution', { month: formatMonthName(month) })}
      </Typography>
      <Typography variant="heading">{resolution}</Typography>
      {canAdopt && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('plan.adoptResolution')}
          onPress={() => onChange([...writtenPromises, resolution])}
        />
      )}
    </Card>
  );
}
