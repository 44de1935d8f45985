import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Journal } from '@/lib/journal/journal';

import { useJournal, useJournalHandle } from './useJournal';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

type Query<Args extends unknown[], Result> = (journal: Journal, ...args: Args) => Promise<Result>;

/** Runs `query` whenever `args` (compared as JSON) or `version` changes, and drops late results. */
function useQueryResult<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  version: string,
): Result | undefined {
  const { journal, reportReadFailure } = useJournalHandle();
  const { storedDecimals } = useSettings();
  const [latest, setLatest] = useState<{ result: Result; storedDecimals: number }>();
  const runQuery = useEffectEvent(() => query(journal, ...args));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    let isCurrent = true;
    runQuery().then((result) => {
      if (isCurrent) setLatest({ result, storedDecimals });
    }, reportReadFailure);
    return () => {
      isCurrent = false;
    };
  }, [argsKey, version, storedDecimals, reportReadFailure]);

  // Amounts read before a rescale would be shown 100 times too large or too small.
  return latest?.storedDecimals === storedDecimals ? latest.result : undefined;
}

/** Follows the journal's change count while the screen is focused, and catches up on return. */
function useFocusedChangeCount(): number {
  const journal = useJournal();
  const [changeCount, setChangeCount] = useState(journal.getChangeCount);

  useFocusEffect(
    useCallback(() => {
      const updateChangeCount = () => setChangeCount(journal.getChangeCount());
      updateChangeCount();
      return journal.subscribeToChanges(updateChangeCount);
    }, [journal]),
  );
  return changeCount;
}

/**
 * Returns the result of `query`, read again after each change and at midnight. It is undefined
 * until the first read ends; during later reads it is the previous result.
 */
export function useJournalQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult(query, args, `${useToday()}:${useFocusedChangeCount()}`);
}

/** Like `useJournalQuery`, but ignores changes: a form's own writes must not reset its fields. */
export function useInitialQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQueryResult(query, args, 'initial');
}
