import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/components/entries/EntryRow';
import { useFormatRelativeDay } from '@/components/entries/useFormatRelativeDay';
import { PromisesCard } from '@/components/plan/PromisesCard';
import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { openEntry, openPlan } from '@/hooks/navigation';
import { useFigureLinks } from '@/hooks/useEntryFilter';
import type { MonthOverview } from '@/lib/journal/month';
import { getMonthRange } from '@/lib/kakeibo/calendar';
import type { Tag } from '@/lib/kakeibo/tag';
import { SPACING } from '@/lib/theme/metrics';

import { CategoryCards } from './CategoryCards';
import { MonthHero } from './MonthHero';
import { ReflectionBanner } from './ReflectionBanner';

type Props = { overview: MonthOverview; tags: Tag[] };

export function MonthContent({ overview, tags }: Props) {
  const { month, plan, figures, categories, latestEntries } = overview;
  const { t } = useTranslation();
  const formatRelativeDay = useFormatRelativeDay();
  const { openCategory } = useFigureLinks(getMonthRange(month));
  const planAction = {
    label: plan ? t('month.continuePlan') : t('month.plan'),
    onPress: () => openPlan(month),
  };
  const hasEntries = latestEntries.length > 0;

  return (
    <View style={styles.sections}>
      <ReflectionBanner months={overview.monthsAwaitingReflection} />
      {figures || hasEntries ? (
        <>
          <MonthHero overview={overview} />
          {!figures && <Button variant="filled" {...planAction} />}
          <CategoryCards categories={categories} onSelect={openCategory} />
        </>
      ) : (
        <EmptyMessage
          icon="notebook-edit-outline"
          title={plan ? t('month.draftTitle') : t('month.emptyTitle')}
          message={plan ? t('month.draftMessage') : t('month.emptyMessage')}
          action={planAction}
        />
      )}
      {plan && figures && <PromisesCard plan={plan} />}
      {hasEntries && (
        <Section title={t('month.latestEntries')}>
          <RowGroup>
            {latestEntries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                allTags={tags}
                dateText={formatRelativeDay(entry.date)}
                onPress={() => openEntry(entry.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.section },
});
