import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddEntryButton } from '@/components/entry/AddEntryButton';
import { HideAmountsButton } from '@/components/month/HideAmountsButton';
import { MonthContent } from '@/components/month/MonthContent';
import { MonthMenu } from '@/components/month/MonthMenu';
import { MonthStepper } from '@/components/month/MonthStepper';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useMonthParam } from '@/hooks/useRouteParams';
import { getMonthOverview } from '@/lib/journal/month';
import { listTags } from '@/lib/journal/tags';

export default function MonthRoute() {
  const { t } = useTranslation();
  const month = useMonthParam();
  const tags = useJournalQuery(listTags);
  const overview = useJournalQuery(getMonthOverview, month);

  return (
    <ScrollScreen
      title={t('common.appName')}
      headerLeft={<HideAmountsButton />}
      headerRight={<MonthMenu overview={overview} />}
      floatingButton={<AddEntryButton />}
    >
      <View style={sharedStyles.stack}>
        <MonthStepper month={month} />
        {overview && tags ? <MonthContent overview={overview} tags={tags} /> : <Skeleton />}
      </View>
    </ScrollScreen>
  );
}
