import { useTranslation } from 'react-i18next';

import { CategoriesStep } from '@/components/import/CategoriesStep';
import { ColumnsStep } from '@/components/import/ColumnsStep';
import { DenominationScope } from '@/components/import/DenominationScope';
import { FileStep } from '@/components/import/FileStep';
import { PreviewScreen } from '@/components/import/PreviewScreen';
import { QuestionsStep } from '@/components/import/QuestionsStep';
import { CloseButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { StepFooter } from '@/components/ui/screen/StepFooter';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useImportStages } from '@/hooks/useImportStages';

export default function ImportRoute() {
  const { t } = useTranslation();
  const { stage, isBusy, canAdvance, updateStage, goToNextStage, goToPreviousStage } =
    useImportStages();
  const { leaveForm } = useFormExit(stage.name !== 'file');

  if (stage.name === 'preview') {
    return (
      <DenominationScope denomination={stage.preview.denomination}>
        <PreviewScreen
          preview={stage.preview}
          onBack={goToPreviousStage}
          onImported={() => leaveForm()}
        />
      </DenominationScope>
    );
  }

  const footer = stage.name !== 'file' && (
    <StepFooter
      nextLabel={t('common.next')}
      canAdvance={canAdvance}
      isBusy={isBusy}
      onBack={goToPreviousStage}
      onNext={goToNextStage}
    />
  );
  return (
    <ScrollScreen
      title={t('import.title')}
      pageKey={stage.name}
      headerLeft={<CloseButton />}
      footer={footer}
    >
      {stage.name === 'file' && (
        <FileStep problem={stage.problem} isBusy={isBusy} onPickFile={goToNextStage} />
      )}
      {stage.name === 'columns' && <ColumnsStep stage={stage} onChange={updateStage} />}
      {stage.name === 'questions' && <QuestionsStep stage={stage} onChange={updateStage} />}
      {stage.name === 'categories' && <CategoriesStep stage={stage} onChange={updateStage} />}
    </ScrollScreen>
  );
}
