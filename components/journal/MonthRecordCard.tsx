import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WrittenAnswers } from '@/components/reflection/WrittenAnswers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { openMonthRecord, returnToMonth } from '@/hooks/navigation';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { joinFacts } from '@/lib/i18n/facts';
import type { MonthRecord } from '@/lib/kakeibo/monthRecord';

import { useDescribeSaving } from './useDescribeSaving';

type Props = { record: MonthRecord };

export function MonthRecordCard({
  record: { month, spentMinor, saving, reflection, isClosed },
}: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const describeSaving = useDescribeSaving();
  const { formatMoney, formatMonthTitle } = useFormats();
  const caption = saving
    ? joinFacts(describeSaving(saving), !isClosed && t('journal.notClosed'))
    : joinFacts(t('journal.noPlan'), t('entries.spent', { amount: formatMoney(spentMinor) }));

  return (
    <RowGroup testID={`record-${month}`}>
      <ListRow
        title={formatMonthTitle(month)}
        caption={caption}
        trailing={<Icon name="chevron-right" color="muted" />}
        onPress={() => (reflection ? openMonthRecord(month) : returnToMonth(month, today))}
      />
      {reflection && (
        <View style={[sharedStyles.stack, sharedStyles.rowPadding]}>
          <WrittenAnswers reflection={reflection} />
        </View>
      )}
    </RowGroup>
  );
}
