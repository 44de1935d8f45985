import { Redirect } from 'expo-router';
import { useState } from 'react';

import { MonthClosed } from '@/components/reflection/MonthClosed';
import { ReflectionSteps } from '@/components/reflection/ReflectionSteps';
import { LoadingScreen } from '@/components/ui/screen/LoadingScreen';
import { useFormats } from '@/hooks/useFormats';
import { useInitialQuery } from '@/hooks/useJournalQuery';
import { useMonthParam } from '@/hooks/useRouteParams';
import { useToday } from '@/hooks/useToday';
import { getMonthReview } from '@/lib/journal/reflections';
import { canReflectOn } from '@/lib/kakeibo/plan';

export default function ReflectionRoute() {
  const { formatMonthTitle } = useFormats();
  const today = useToday();
  const month = useMonthParam();
  const review = useInitialQuery(getMonthReview, month);
  const [isFinished, setIsFinished] = useState(false);

  if (isFinished) return <MonthClosed month={month} />;
  if (review === undefined) return <LoadingScreen title={formatMonthTitle(month)} />;
  if (!review || !canReflectOn(review.plan, today)) return <Redirect href="/" />;
  return (
    <ReflectionSteps
      key={review.plan.month}
      review={review}
      onFinished={() => setIsFinished(true)}
    />
  );
}
