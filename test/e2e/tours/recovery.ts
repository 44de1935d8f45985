import { buildUnopenableJournalFile } from '../support/journalFile';
import type { Tour } from './tour';

export const tourRecovery: Tour = async (app, visitScene) => {
  await app.launchWithFile(await buildUnopenableJournalFile());
  await visitScene('recovery', app.getText(app.t('snapshots.empty')));
};
