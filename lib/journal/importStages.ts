import type { CsvAnalysis } from '@/lib/kakeibo/csv/analysis';
import type { FileCategory } from '@/lib/kakeibo/csv/categories';
import { listMissingRoles, type ColumnMapping } from '@/lib/kakeibo/csv/columns';
import { listUnansweredQuestions, type FormatAnswers } from '@/lib/kakeibo/csv/format';
import type { ImportPreview } from '@/lib/kakeibo/csv/preview';
import type { CsvTable, FileProblem } from '@/lib/kakeibo/csv/table';
import { parseValues, type ParsedFile } from '@/lib/kakeibo/csv/values';

import { analyzeImport, pickCsvFile, previewImport } from './import';
import type { Journal } from './journal';

type FileStage = { name: 'file'; problem?: FileProblem };
export type ColumnsStage = { name: 'columns'; table: CsvTable; mapping: ColumnMapping };
export type QuestionsStage = { name: 'questions'; analysis: CsvAnalysis; answers: FormatAnswers };
export type CategoriesStage = { name: 'categories'; file: ParsedFile; categories: FileCategory[] };
type PreviewStage = { name: 'preview'; preview: ImportPreview };

/** A stage before the preview, with the choices that the user has made in it. */
export type SetupStage = FileStage | ColumnsStage | QuestionsStage | CategoriesStage;
export type ImportStage = SetupStage | PreviewStage;

export function isStageComplete(stage: ImportStage): boolean {
  if (stage.name === 'columns') return listMissingRoles(stage.mapping).length === 0;
  if (stage.name === 'questions')
    return listUnansweredQuestions(stage.analysis.questions, stage.answers).length === 0;
  return true;
}

/** A stage is skipped when it has nothing to ask, as with the app's own export. */
function canSkipStage(stage: SetupStage): boolean {
  switch (stage.name) {
    case 'file':
      return false;
    case 'columns':
      return stage.table.isOwnExport && isStageComplete(stage);
    case 'questions':
      return stage.analysis.questions.length === 0;
    case 'categories':
      return stage.categories.every(({ isRecognized }) => isRecognized && stage.file.isOwnExport);
  }
}

async function computeNextStage(journal: Journal, stage: SetupStage): Promise<ImportStage> {
  switch (stage.name) {
    case 'file': {
      const picked = await pickCsvFile(journal);
      if (!picked?.ok) return { name: 'file', problem: picked?.problem };
      return { name: 'columns', table: picked.table, mapping: picked.table.proposedMapping };
    }
    case 'columns':
      return {
        name: 'questions',
        analysis: await analyzeImport(journal, stage.table, stage.mapping),
        answers: {},
      };
    case 'questions': {
      const file = await parseValues(stage.analysis, stage.answers);
      return { name: 'categories', file, categories: file.categories };
    }
    case 'categories':
      return {
        name: 'preview',
        preview: await previewImport(journal, stage.file, stage.categories),
      };
  }
}

/** Runs the import from `stage` up to the next stage that needs the user. */
export async function findNextStage(journal: Journal, stage: SetupStage): Promise<ImportStage> {
  const nextStage = await computeNextStage(journal, stage);
  return nextStage.name !== 'preview' && canSkipStage(nextStage)
    ? findNextStage(journal, nextStage)
    : nextStage;
}
