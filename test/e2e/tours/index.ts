import { tourExtremes } from './extremes';
import { tourFirstLaunch } from './firstLaunch';
import { tourRecovery } from './recovery';
import { tourSampleJournal } from './sampleJournal';
import { tourSettings } from './settings';

/**
 * Together the tours show every screen, sheet and dialog except the import's progress. Screenshots,
 * accessibility checks and layout checks all run them, so one addition covers a new screen.
 */
export const TOURS = {
  'first launch': tourFirstLaunch,
  'sample journal': tourSampleJournal,
  settings: tourSettings,
  extremes: tourExtremes,
  recovery: tourRecovery,
};
