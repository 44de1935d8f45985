export type * from './dateTimeInput';
export type * from './files';
export type * from './notifications';
export type * from './repository';
export type * from './services';
export type * from './sql';
export type * from './storage';
