import { Wizard } from '@/components/plan/Wizard';
import { LoadingScreen } from '@/components/ui/screen/LoadingScreen';
import { useFormats } from '@/hooks/useFormats';
import { useInitialQuery } from '@/hooks/useJournalQuery';
import { useMonthParam } from '@/hooks/useRouteParams';
import { getPlanningContext } from '@/lib/journal/plans';

export default function PlanRoute() {
  const { formatMonthTitle } = useFormats();
  const month = useMonthParam();
  const context = useInitialQuery(getPlanningContext, month);

  return context ? (
    <Wizard key={context.month} context={context} />
  ) : (
    <LoadingScreen title={formatMonthTitle(month)} />
  );
}
