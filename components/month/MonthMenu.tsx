import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/overlay/Menu';
import { HeaderMenu } from '@/components/ui/screen/HeaderMenu';
import { openMonthRecord, openPlan, openReflection } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useJournal } from '@/hooks/useJournal';
import { useReopenPrompt } from '@/hooks/useReopenPrompt';
import { useToday } from '@/hooks/useToday';
import type { MonthOverview } from '@/lib/journal/month';
import { reopenMonth } from '@/lib/journal/monthStatus';
import { canReflectOn, type MonthPlan } from '@/lib/kakeibo/plan';

type Props = { overview: MonthOverview | undefined };

export function MonthMenu({ overview }: Props) {
  const { t } = useTranslation();
  const journal = useJournal();
  const today = useToday();
  const { runAction } = useAction();
  const { confirmReopening } = useReopenPrompt();

  function listPlanItems(plan: MonthPlan): MenuItem[] {
    const { month } = plan;
    const items: MenuItem[] = [
      { icon: 'pencil-outline', label: t('month.editPlan'), onPress: () => openPlan(month) },
    ];
    if (canReflectOn(plan, today)) {
      items.push({
        icon: 'feather',
        label: t('month.reflect'),
        onPress: () => openReflection(month),
      });
    }
    if (overview?.hasCompletedReflection) {
      items.push({
        icon: 'text-box-outline',
        label: t('month.readReflection'),
        onPress: () => openMonthRecord(month),
      });
    }
    if (plan.status === 'closed') {
      const reopenIfConfirmed = async () => {
        if (await confirmReopening([month])) await reopenMonth(journal, month);
      };
      items.push({
        icon: 'lock-open-variant-outline',
        label: t('month.reopen'),
        onPress: () => runAction(reopenIfConfirmed),
      });
    }
    return items;
  }

  return (
    <HeaderMenu
      items={[
        ...(overview?.plan ? listPlanItems(overview.plan) : []),
        {
          icon: 'notebook-outline',
          label: t('journal.title'),
          onPress: () => router.navigate('/journal'),
        },
      ]}
    />
  );
}
