import { updatePreferences } from '@/lib/journal/settings';
import type { Preferences } from '@/lib/kakeibo/settings';

import { useJournal } from './useJournal';
import { useShowError } from './useToast';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const journal = useJournal();
  const showError = useShowError();
  return (changes) => void updatePreferences(journal, changes).catch(showError);
}
