import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { useDescribeEntry } from '@/components/entry/useDescribeEntry';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import type { ImportCandidate } from '@/lib/kakeibo/csv/candidates';

type Props = {
  candidate: ImportCandidate;
  isSelected: boolean;
  isInClosedMonth: boolean;
  onToggle: () => void;
};

export function CandidateRow({ candidate, isSelected, isInClosedMonth, onToggle }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const describeEntry = useDescribeEntry();
  const { categoryName, amountText } = describeEntry(candidate);

  return (
    <ChoiceRow
      role="checkbox"
      leading={<CategoryIcon category={candidate.category} />}
      title={joinFacts(amountText, categoryName)}
      body={candidate.note}
      caption={joinFacts(
        t('import.line', { line: candidate.line }),
        formatDay(candidate.date),
        ...candidate.tagNames,
        candidate.exclusionReason && t(`import.exclusions.${candidate.exclusionReason}`),
        candidate.isNoteShortened && t('import.noteShortened'),
        candidate.hasShortenedTag && t('import.tagShortened'),
        isInClosedMonth && t('month.closed'),
      )}
      isSelected={isSelected}
      disabled={isInClosedMonth}
      onPress={onToggle}
    />
  );
}
