import type { ComponentType } from 'react';

import type { DateTimeInputProps } from './dateTimeInput';
import type { FilePicker, FileStore, Sharer } from './files';
import type { Notifications } from './notifications';
import type { Storage } from './storage';

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  /** Returns a UUID. */
  generateId(): string;
}

/** The ports that use cases depend on. */
export type JournalServices = {
  storage: Storage;
  files: FileStore;
  sharer: Sharer;
  filePicker: FilePicker;
  notifications: Notifications;
  clock: Clock;
  ids: IdGenerator;
};

/** Everything an entry point passes to `startApp`. */
export type Services = JournalServices & { DateTimeInput: ComponentType<DateTimeInputProps> };
