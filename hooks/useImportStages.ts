import { useState } from 'react';

import {
  findNextStage,
  isStageComplete,
  type ImportStage,
  type SetupStage,
} from '@/lib/journal/importStages';

import { useAction } from './useAction';
import { useJournal } from './useJournal';

const FIRST_STAGE: ImportStage = { name: 'file' };

/** Steps through a CSV import up to its preview. Earlier stages keep the user's choices. */
export function useImportStages() {
  const journal = useJournal();
  const { runAction, isRunning } = useAction();
  const [stages, setStages] = useState<ImportStage[]>([FIRST_STAGE]);
  const stage = stages.at(-1) ?? FIRST_STAGE;

  async function advanceStage(): Promise<void> {
    if (stage.name === 'preview') return;
    const nextStage = await findNextStage(journal, stage);
    setStages(nextStage.name === 'file' ? [nextStage] : [...stages, nextStage]);
  }

  return {
    stage,
    isBusy: isRunning,
    canAdvance: isStageComplete(stage),
    updateStage: (updatedStage: SetupStage) => setStages(stages.with(-1, updatedStage)),
    goToNextStage: () => runAction(advanceStage),
    goToPreviousStage: () => setStages(stages.slice(0, -1)),
  };
}
