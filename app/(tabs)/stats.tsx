import { useTranslation } from 'react-i18next';

import { PeriodControls } from '@/components/stats/PeriodControls';
import { StatsContent } from '@/components/stats/StatsContent';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { usePeriodSelection } from '@/hooks/usePeriodSelection';
import { getPeriodStats } from '@/lib/journal/stats';

export default function StatsRoute() {
  const { t } = useTranslation();
  const selection = usePeriodSelection();
  const stats = useJournalQuery(getPeriodStats, selection.period);

  return (
    <ScrollScreen title={t('tabs.stats')} pageKey={selection.period.unit}>
      <PeriodControls selection={selection} />
      {stats ? <StatsContent stats={stats} onSelectMonth={selection.selectMonth} /> : <Skeleton />}
    </ScrollScreen>
  );
}
