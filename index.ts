import { createStorage } from '@/lib/db/storage';
import { clock } from '@/lib/device/clock';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { filePicker } from '@/lib/device/filePicker';
import { fileStore } from '@/lib/device/fileStore';
import { ids } from '@/lib/device/ids';
import { createNotifications } from '@/lib/device/notifications';
import { sharer } from '@/lib/device/sharer';
import { sqlDriver } from '@/lib/device/sqlDriver';

import { startApp } from './start';

startApp({
  storage: createStorage(sqlDriver, ids),
  files: fileStore,
  sharer,
  filePicker,
  notifications: createNotifications(),
  clock,
  ids,
  DateTimeInput,
});
