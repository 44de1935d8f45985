import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { ListRow } from '@/components/ui/ListRow';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { CloseButton } from '@/components/ui/screen/LeaveButton';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { StepFooter } from '@/components/ui/screen/StepFooter';
import { Typography } from '@/components/ui/Typography';
import { useImportCommit } from '@/hooks/useImportCommit';
import { joinFacts } from '@/lib/i18n/facts';
import { getMonthOf } from '@/lib/kakeibo/calendar';
import { deselectClosedMonths, sumSelection, type ImportPreview } from '@/lib/kakeibo/csv/preview';
import { abbreviateText } from '@/lib/kakeibo/text';
import { SPACING } from '@/lib/theme/metrics';

import { CandidateRow } from './CandidateRow';
import { buildPreviewItems, type PreviewItem } from './previewItems';
import { PreviewSummary } from './PreviewSummary';

const MAX_PROBLEM_TEXT_LENGTH = 60;

type Props = { preview: ImportPreview; onBack: () => void; onImported: () => void };

export function PreviewScreen({ preview, onBack, onImported }: Props) {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState(preview.defaultSelection);
  const [reopenMonths, setReopenMonths] = useState(false);
  const { isImporting, writtenCount, startImport, cancelImport } = useImportCommit(preview, {
    onImported,
    onStale: onBack,
  });

  const checkedTotals = sumSelection(preview, checkedIds);
  const { closedMonths } = checkedTotals;
  const selection =
    reopenMonths || closedMonths.length === 0
      ? checkedIds
      : deselectClosedMonths(preview, checkedIds);
  const totals = selection === checkedIds ? checkedTotals : sumSelection(preview, selection);

  function toggleCandidate(id: number) {
    const ids = new Set(checkedIds);
    if (ids.has(id)) ids.delete(id);
    else ids.add(id);
    setCheckedIds(ids);
  }

  function renderItem(item: PreviewItem) {
    if (item.kind === 'header') {
      return (
        <Typography role="heading" variant="label" style={styles.groupTitle}>
          {joinFacts(
            t(`import.groups.${item.groupName}`),
            t('import.rowCount', { count: item.rowCount }),
          )}
        </Typography>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.kind === 'problem' ? (
          <ListRow
            title={t(`import.rowProblems.${item.problem.code}`)}
            caption={joinFacts(
              t('import.line', item.problem),
              abbreviateText(item.problem.text, MAX_PROBLEM_TEXT_LENGTH),
            )}
          />
        ) : (
          <CandidateRow
            candidate={item.candidate}
            isSelected={selection.has(item.candidate.id)}
            isInClosedMonth={
              !reopenMonths && closedMonths.includes(getMonthOf(item.candidate.date))
            }
            onToggle={() => toggleCandidate(item.candidate.id)}
          />
        )}
      </CardSegment>
    );
  }

  const footer = (
    <StepFooter
      nextLabel={t('import.confirm')}
      canAdvance={selection.size > 0}
      onBack={onBack}
      onNext={() => startImport(selection, reopenMonths)}
    />
  );

  return (
    <>
      <ListScreen
        title={t('import.title')}
        slots={{ headerLeft: <CloseButton />, footer }}
        header={
          <PreviewSummary
            totals={totals}
            skippedCount={preview.skippedCount}
            closedMonths={closedMonths}
            reopenMonths={reopenMonths}
            onReopenMonthsChange={setReopenMonths}
          />
        }
        items={buildPreviewItems(preview)}
        renderItem={renderItem}
      />
      {isImporting && (
        <Dialog
          title={t('import.progressTitle')}
          actions={<Button label={t('common.cancel')} onPress={cancelImport} />}
        >
          <ProgressBar fraction={writtenCount / selection.size} color="accent" />
          <Typography color="muted">
            {t('import.progress', { written: writtenCount, total: selection.size })}
          </Typography>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingTop: SPACING.section, paddingBottom: SPACING.inner },
});
