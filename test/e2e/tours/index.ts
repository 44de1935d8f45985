import { tourExtremes } from './extremes';
import { tourFirstLaunch } from './firstLaunch';
import { tourRecovery } from './recovery';
import { tourSampleJournal } from './sampleJournal';
import { tourSettings } from './settings';

/**
 * Together the tours show every screen, sheet and dialog. Screenshots, accessibility checks and
 * layout checks all run them, so a screen added to a tour is covered by all three.
 */
export const TOURS = {
  'first launch': tourFirstLaunch,
  'sample journal': tourSampleJournal,
  settings: tourSettings,
  extremes: tourExtremes,
  recovery: tourRecovery,
};
