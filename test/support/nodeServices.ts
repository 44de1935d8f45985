import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { createStorage } from '@/lib/db/storage';
import type { ReminderTrigger } from '@/lib/kakeibo/reminder';
import type { FileLocation, PermissionStatus, PickedFile, ReminderText } from '@/lib/ports';

import { createNodeFileStore, resolveFilePath } from './nodeFileStore';
import { createNodeSqlDriver } from './nodeSqlDriver';

/** Local time: a Friday in the middle of a 31-day month. */
export const DEFAULT_NOW = '2027-01-15T12:00:00';

/** Advances 1 ms per reading, so consecutive writes have distinct timestamps. */
function createFakeClock(now: string) {
  let time = new Date(now).getTime();
  return {
    getNow: () => new Date(time++),
    setNow(newNow: string) {
      time = new Date(newNow).getTime();
    },
  };
}

function createFakeNotifications() {
  const tapListeners = new Set<() => void>();
  const notifications = {
    permission: 'granted' as PermissionStatus,
    scheduledReminder: null as { trigger: ReminderTrigger; text: ReminderText } | null,
    systemSettingsOpenCount: 0,
    getPermission: async (): Promise<PermissionStatus> => notifications.permission,
    requestPermission: async (): Promise<PermissionStatus> => notifications.permission,
    async schedule(trigger: ReminderTrigger, text: ReminderText) {
      notifications.scheduledReminder = { trigger, text };
    },
    async cancelReminder() {
      notifications.scheduledReminder = null;
    },
    async openSystemSettings() {
      notifications.systemSettingsOpenCount += 1;
    },
    subscribeToTaps(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
  };
  return notifications;
}

function createFakeSharer(rootDirectory: string) {
  const sharedFiles: { name: string; path: string; mimeType: string }[] = [];
  return {
    sharedFiles,
    async shareFile(file: FileLocation, mimeType: string) {
      sharedFiles.push({ name: file.name, path: resolveFilePath(rootDirectory, file), mimeType });
    },
  };
}

/** Picks the file given to `setNextFile`, and cancels when there is none. */
function createFakeFilePicker(rootDirectory: string) {
  const pendingFiles: PickedFile[] = [];
  return {
    setNextFile(displayName: string, contents: string | Uint8Array) {
      const location: FileLocation = { directory: 'imports', name: randomUUID() };
      fs.writeFileSync(resolveFilePath(rootDirectory, location), contents);
      pendingFiles.push({ location, displayName, byteCount: Buffer.byteLength(contents) });
    },
    pickFile: async () => pendingFiles.shift() ?? null,
  };
}

/** Real storage on a SQLite file in `rootDirectory`, and recording fakes for the device. */
export function createNodeServices(rootDirectory: string, now = DEFAULT_NOW) {
  const driver = createNodeSqlDriver(rootDirectory);
  const ids = { generateId: (): string => randomUUID() };
  return {
    rootDirectory,
    driver,
    ids,
    storage: createStorage(driver, ids),
    files: createNodeFileStore(rootDirectory),
    sharer: createFakeSharer(rootDirectory),
    filePicker: createFakeFilePicker(rootDirectory),
    notifications: createFakeNotifications(),
    clock: createFakeClock(now),
  };
}
