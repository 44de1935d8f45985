import '@expo/metro-runtime';
import './preview.css';

import { createStorage } from '@/lib/db/storage';
import { clock } from '@/lib/device/clock';
import { ids } from '@/lib/device/ids';
import type { Services } from '@/lib/ports';
import { startApp } from '@/start';

import { selectJournalName } from './journalSelection';
import { preloadFixture, preloadSample } from './preload';
import { DateTimeInput } from './standIns/DateTimeInput';
import { createFilePicker } from './standIns/filePicker';
import { createFileStore } from './standIns/fileStore';
import { notifications } from './standIns/notifications';
import { createSharer } from './standIns/sharer';
import { createSqlDriver } from './standIns/sqlDriver';

const journalName = selectJournalName();
const files = createFileStore(journalName);
const driver = createSqlDriver(`${journalName}.db`, files);

const services: Services = {
  storage: createStorage(driver, ids),
  files,
  sharer: createSharer(files),
  filePicker: createFilePicker(files),
  notifications,
  clock,
  ids,
  DateTimeInput,
};

async function preloadJournal(): Promise<void> {
  if (journalName === 'sample') await preloadSample(services);
  if (journalName === 'fixture') await preloadFixture(driver);
}

// Contending for this lock evicts the previous page from the back/forward cache. In a private
// window, its SQLite worker would otherwise keep the database files open.
void navigator.locks.request('misoka.page', () => new Promise(() => undefined));

// The app starts after a failure too, so a journal that does not open gets its error screen.
void preloadJournal()
  .catch(console.error)
  .then(() => startApp(services));
