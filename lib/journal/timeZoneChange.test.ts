/**
 * @jest-environment <rootDir>/test/support/SwitchableTimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Tokyo"}
 */
import { toLocalDate } from '@/lib/kakeibo/calendar';
import { buildExpense } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { getToday } from './journal';
import { getMonthOverview } from './month';
import { openJournal } from './open';

test('an entry saved in Tokyo at 00:20 on 1 March keeps its day in Los Angeles', async () => {
  const tokyoJournal = await openTestJournal({ now: '2027-03-01T00:20:00+09:00' });
  await saveEntry(tokyoJournal, buildExpense({ date: getToday(tokyoJournal) }));
  await tokyoJournal.database.close();

  globalThis.setTimeZone('America/Los_Angeles');
  const { journal } = await openJournal(tokyoJournal);

  const [entry] = (await getMonthOverview(journal, '2027-03')).latestEntries;
  expect(getToday(journal)).toBe('2027-02-28');
  expect(toLocalDate(entry.date).toDateString()).toBe('Mon Mar 01 2027');
});
