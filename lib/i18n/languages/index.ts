export { en } from './en';
export { it } from './it';
