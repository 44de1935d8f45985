import { router } from 'expo-router';

import { getMonthOf, type Day, type Month } from '@/lib/kakeibo/calendar';

// `navigate` rather than `push`, so a double tap opens one screen.

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openNewEntry(date?: Day): void {
  router.navigate({ pathname: '/entry/new', params: { date } });
}

export function openEntry(entryId: string): void {
  router.navigate({ pathname: '/entry/[id]', params: { id: entryId } });
}

export function openPlan(month: Month): void {
  router.navigate(`/plan/${month}`);
}

export function openReflection(month: Month): void {
  router.navigate(`/reflection/${month}`);
}

export function openMonthRecord(month: Month): void {
  router.navigate(`/journal/${month}`);
}

/** The current month has no parameter, so the Month screen moves on by itself at midnight. */
function getMonthParams(month: Month, today: Day) {
  return { month: month === getMonthOf(today) ? undefined : month };
}

export function selectMonth(month: Month, today: Day): void {
  router.setParams(getMonthParams(month, today));
}

export function returnToMonth(month: Month, today: Day): void {
  router.dismissTo({ pathname: '/', params: getMonthParams(month, today) });
}
