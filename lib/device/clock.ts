import type { Clock } from '@/lib/ports';

export const clock: Clock = { getNow: () => new Date() };
