import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/lib/ports';

export const ids: IdGenerator = { generateId: () => randomUUID() };
