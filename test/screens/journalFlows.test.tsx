import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { saveEntry } from '@/lib/journal/entries';
import { finishPlan } from '@/lib/journal/plans';
import { finishReflection } from '@/lib/journal/reflections';
import { buildAnswers, buildExpense, buildLimits, buildPlan } from '@/test/support/builders';
import { failOnConsoleError } from '@/test/support/consoleErrors';
import {
  createInstall,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  readTables,
  runAndFlush,
  waitForPathname,
} from '@/test/support/renderApp';
import { createTestServices, getLatestConnection } from '@/test/support/testJournal';

const UNKNOWN_ERROR_TEXT = 'That did not work. Please try again.';

failOnConsoleError();

async function launchWithPlan() {
  const services = await createInstall((journal) => finishPlan(journal, '2027-01', buildPlan()));
  await launchApp(services);
  return services;
}

async function fillNewExpense(amountText) {
  await pressButton('Add entry');
  await fillField('Amount', amountText);
  await pressControl('radio', 'Wants');
}

/** Awaits `interceptor` inside each write transaction, after its rows are written. */
function interceptWrites(interceptor) {
  const connection = getLatestConnection();
  const { executeQuery } = connection;
  return jest.spyOn(connection, 'executeQuery').mockImplementation(async (sql, parameters) => {
    if (sql.includes('revision + 1')) await interceptor();
    return executeQuery(sql, parameters);
  });
}

describe('planning', () => {
  test('a fresh install leads through Setup and the wizard to the available amount', async () => {
    await launchApp(createTestServices());

    await fillField('Search currencies', 'eur');
    await pressControl('radio', /Euro/);
    await pressButton('Continue');
    await fillField('Label', 'Salary');
    await fillField('Amount', '2,000');
    await pressButton('Next');
    await fillField('Label', 'Rent');
    await fillField('Amount', '900');
    await pressButton('Next');
    await fillField('Savings goal', '300');
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Finish');

    expect(await screen.findByTestId('month-available')).toHaveTextContent('€800.00');
    expect(screen.getByTestId('month-remaining')).toHaveTextContent('€800.00');
  });

  test('Copy last month prefills the lines, goal and limits, and copies no entry', async () => {
    const services = await createInstall(async (journal) => {
      await finishPlan(journal, '2026-12', buildPlan({ limits: buildLimits({ wants: 15_000 }) }));
      await saveEntry(journal, buildExpense({ date: '2026-12-10' }));
    });
    await launchApp(services);

    await pressButton('Plan this month');
    await pressButton('Copy last month');

    for (const [label, expectedText] of [
      ['Amount', '2000.00'],
      ['Amount', '900.00'],
      ['Savings goal', '300.00'],
      ['Wants', '150.00'],
    ]) {
      expect(await screen.findByLabelText(label)).toHaveDisplayValue(expectedText);
      await pressButton('Next');
    }
    await pressButton('Finish');
    expect(await screen.findByTestId('month-remaining')).toHaveTextContent('€800.00');
    expect(readTables(services).entries).toHaveLength(1);
  });
});

describe('logging an expense', () => {
  test('updates the remaining amount and its category', async () => {
    await launchWithPlan();
    await fillNewExpense('45.50');

    await pressButton('Save');

    expect(await screen.findByTestId('month-remaining')).toHaveTextContent('€754.50');
    expect(screen.getByTestId('category-wants')).toHaveTextContent(/€45\.50/);
  });

  test('is blocked without a category', async () => {
    const services = await launchWithPlan();
    await pressButton('Add entry');
    await fillField('Amount', '12');

    await pressButton('Save');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
    expect(readTables(services).entries).toEqual([]);
  });

  test('Save tapped twice during a slow write gives one entry and one navigation', async () => {
    const services = await launchWithPlan();
    // A second back navigation would leave the calendar too.
    await runAndFlush(() => router.push('/calendar/2027-01-15'));
    await fillNewExpense('12');
    let finishWrite;
    const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
    interceptWrites(() => pendingWrite);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndFlush(() => fireEvent.press(saveButton));
    await runAndFlush(() => fireEvent.press(saveButton));
    expect(screen).toHavePathname('/entry/new');
    await runAndFlush(finishWrite);

    await waitForPathname('/calendar/2027-01-15');
    expect(readTables(services).entries).toHaveLength(1);
  });

  test('a failed write shows an error, rolls back and keeps what was typed', async () => {
    const services = await launchWithPlan();
    await fillNewExpense('45.50');
    await fillField('Note', 'Dinner');
    const failingQuery = interceptWrites(() => Promise.reject(new Error('disk I/O error')));

    await pressButton('Save');

    expect(await screen.findByText(UNKNOWN_ERROR_TEXT)).toBeOnTheScreen();
    expect(readTables(services).entries).toEqual([]);

    failingQuery.mockRestore();
    await pressButton('Save');

    await waitForPathname('/');
    expect(readTables(services).entries).toMatchObject([
      { amount_minor: 4550, category: 'wants', note: 'Dinner' },
    ]);
  });

  test('in a closed month asks to reopen it, then saves what was typed', async () => {
    const services = await createInstall(async (journal) => {
      await finishPlan(journal, '2026-12', buildPlan());
      await finishReflection(journal, '2026-12', buildAnswers());
    });
    await launchApp(services);
    await fillNewExpense('12');
    await fillField('Date', '2026-12-10');

    await pressButton('Save');
    await pressButton('Reopen');

    await waitForPathname('/');
    expect(readTables(services)).toMatchObject({
      entries: [{ amount_minor: 1200, date: '2026-12-10' }],
      month_plans: [{ status: 'active' }],
    });
  });
});

describe('reflecting', () => {
  test('five steps close the month and remove the banner', async () => {
    const services = await createInstall((journal) => finishPlan(journal, '2026-12', buildPlan()));
    await launchApp(services);

    await pressButton(/Reflect on December/);
    await pressButton('Next');
    await pressButton('Next');
    await pressControl('radio', 'Partly');
    await pressButton('Next');
    await fillField('What went well', 'Cooking');
    await pressButton('Next');
    await fillField('What I will change', 'Fewer taxis');
    await pressButton('Finish');
    await pressButton('Done');

    await screen.findByRole('button', { name: 'Plan this month' });
    expect(screen.queryByTestId('reflection-banner')).not.toBeOnTheScreen();
    expect(readTables(services)).toMatchObject({
      month_plans: [{ status: 'closed' }],
      reflections: [
        {
          actual_saved_minor: 110_000,
          promise_kept: 'partly',
          went_well: 'Cooking',
          change_next: 'Fewer taxis',
        },
      ],
    });
  });

  test('after a month is reopened for an expense, step 2 shows the new saving', async () => {
    const services = await createInstall(async (journal) => {
      await finishPlan(journal, '2026-12', buildPlan());
      await finishReflection(journal, '2026-12', buildAnswers({ actualSavedMinor: 110_000 }));
      const expense = buildExpense({ date: '2026-12-10', amountMinor: 10_000 });
      await saveEntry(journal, expense, { reopenMonths: true });
    });
    await launchApp(services, '/reflection/2026-12');

    await pressButton('Next');

    expect(await screen.findByLabelText('Actual saving')).toHaveDisplayValue('1000.00');
  });
});

describe('tabs', () => {
  test('all four render their content', async () => {
    await launchApp(
      await createInstall((journal) => saveEntry(journal, buildExpense({ note: 'Bread' }))),
    );

    for (const [tabName, expectedText] of [
      ['Entries', 'Bread'],
      ['Stats', 'By category'],
      ['Settings', 'Your data'],
      ['Month', 'Latest entries'],
    ]) {
      await pressTab(tabName);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  });

  test('an unfocused tab reads again when it is focused, not on each write', async () => {
    await launchWithPlan();
    await pressTab('Stats');
    await screen.findByText('No entries in this period');
    await pressTab('Month');
    const executeQuery = jest.spyOn(getLatestConnection(), 'executeQuery');
    // Only Stats reads the previous month, for its comparison.
    const countStatsQueries = () =>
      executeQuery.mock.calls.filter(([, parameters]) => parameters?.includes('2026-12-01')).length;

    await fillNewExpense('30');
    await pressButton('Save');
    expect(await screen.findByTestId('month-remaining')).toHaveTextContent('€770.00');
    expect(countStatsQueries()).toBe(0);

    await pressTab('Stats');
    expect(await screen.findByText('By category')).toBeOnTheScreen();
    expect(countStatsQueries()).toBeGreaterThan(0);
  });
});

describe('storage failures', () => {
  test.each(['Export CSV', 'Export database'])('a failed %s shows a toast', async (buttonName) => {
    const services = await createInstall();
    jest.spyOn(services.files, 'writeText').mockRejectedValue(new Error('EACCES'));
    jest.spyOn(services.driver, 'writeCompactCopy').mockRejectedValue(new Error('EACCES'));
    await launchApp(services, '/settings/export');

    await pressButton(buttonName);

    expect(await screen.findByText(UNKNOWN_ERROR_TEXT)).toBeOnTheScreen();
    expect(services.sharer.sharedFiles).toEqual([]);
  });

  test('a journal that fails to open shows the cause, and Retry opens it', async () => {
    const services = await createInstall((journal) => finishPlan(journal, '2027-01', buildPlan()));
    jest
      .spyOn(services.driver, 'openJournalFile')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await launchApp(services);
    expect(await screen.findByText(/unable to open database file/)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByTestId('month-remaining')).toHaveTextContent('€800.00');
  });
});

test('Save still works after a discard prompt replaces a delete prompt', async () => {
  const services = await createInstall((journal) =>
    saveEntry(journal, buildExpense({ note: 'Bread' })),
  );
  await launchApp(services);
  await pressButton(/Bread/);
  await fillField('Amount', '25');
  await pressButton('Delete');
  await runAndFlush(() => router.back());
  await pressButton('Keep editing');

  await pressButton('Save');

  await waitForPathname('/');
  expect(readTables(services).entries).toMatchObject([{ amount_minor: 2500 }]);
});
