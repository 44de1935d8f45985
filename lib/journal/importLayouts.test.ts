import { analyzeContents, previewContents } from '@/test/support/importSteps';
import { openTestJournal } from '@/test/support/testJournal';

import { commitImport } from './importCommit';

const EXPENSE = { type: 'expense', amountMinor: 250, exclusionReason: null };
const INCOME = { type: 'income', amountMinor: 9000, exclusionReason: null };

async function previewLines(lines, expenseSign = 'positive') {
  return previewContents(await openTestJournal(), lines.join('\n'), { answers: { expenseSign } });
}

test.each(['Debit Amount,Credit Amount', 'Amount out,Amount in', 'Importo uscite,Importo entrate'])(
  'reads %s as outflow and inflow',
  async (headers) => {
    const preview = await previewLines([`Date,${headers}`, '2027-01-05,2.50,', '2027-01-06,,90']);

    expect(preview.candidates).toMatchObject([EXPENSE, INCOME]);
  },
);

test.each(['Spent,Total', 'Expense,Running total', 'Precio,Cantidad'])(
  'takes the amount from the first of %s',
  async (headers) => {
    const preview = await previewLines([`Date,${headers}`, '2027-01-05,2.50,7']);

    expect(preview.candidates).toMatchObject([EXPENSE]);
  },
);

test('takes the total rather than the unit price', async () => {
  const preview = await previewLines(['Date,Quantity,Price,Total', '2027-01-05,2,1.25,2.50']);

  expect(preview.candidates).toMatchObject([EXPENSE]);
});

test('asks what the letters of a debit or credit column mean', async () => {
  const contents = 'Datum;Umsatz;S/H\n2027-01-05;2,50;S\n2027-01-06;90;H';

  const { questions } = await analyzeContents(await openTestJournal(), contents);

  expect(questions).toMatchObject([
    { code: 'typeValue', text: 'S' },
    { code: 'typeValue', text: 'H' },
  ]);
});

test('ignores category totals beside the entries', async () => {
  const lines = ['Date,Category,Amount,,Needs,Wants', '2027-01-05,Wants,2.50,,40,30'];

  expect((await previewLines(lines)).candidates).toMatchObject([EXPENSE]);
});

test('ignores a type column that explains no negative amount', async () => {
  const lines = ['date,amount,type', '2027-01-05,-2.50,null', '2027-01-06,-2.50,credit'];

  expect((await previewLines(lines, 'negative')).candidates).toMatchObject([EXPENSE, EXPENSE]);
});

test.each([
  ['header', ['Date,Income']],
  ['title', ['Income,', 'Date,Amount']],
])('takes the type of a later section from its %s', async (_, sectionLines) => {
  const lines = ['Date,Expense', '2027-01-05,2.50', ...sectionLines, '2027-01-06,90'];

  expect((await previewLines(lines)).candidates).toMatchObject([EXPENSE, INCOME]);
});

test('does not join the note of an adjacent table', async () => {
  const lines = ['Date,Amount,Note,,Date,Amount,Note', '2027-01-05,2.50,Tea,,2027-01-06,90,Pay'];

  expect((await previewLines(lines)).candidates).toMatchObject([{ note: 'Tea' }]);
});

test('reports an unquoted decimal comma that moves the cents into the note', async () => {
  const preview = await previewLines(['Date,Amount,Note', '2027-01-05,12,50']);

  expect(preview.problems).toMatchObject([{ code: 'extraFields', line: 2 }]);
});

test('keeps a numeric note where the delimiter is not a comma', async () => {
  const preview = await previewLines(['Date;Amount;Note', '2027-01-05;12;50']);

  expect(preview.candidates).toMatchObject([{ amountMinor: 1200, note: '50' }]);
});

describe('a sheet with one amount column per category', () => {
  const LINES = [
    'Date,Item,Income,Needs,Wants,Culture,Pets,Balance',
    '2027-01-05,Pay,90,,,,,90.00',
    '2027-01-06,Tea,,-,2.50,0,,87.50',
    '2027-01-07,Vet,,,,,20,67.50',
    '2027-01-08,Market,,10,5,,,52.50',
  ];

  test('takes the category from the column that holds the amount', async () => {
    expect((await previewLines(LINES.slice(0, 4))).candidates).toMatchObject([
      { ...INCOME, note: 'Pay' },
      { ...EXPENSE, category: 'wants', note: 'Tea' },
      { type: 'expense', amountMinor: 2000, note: 'Vet' },
    ]);
  });

  test('yields one candidate per amount of a row', async () => {
    expect((await previewLines(LINES)).candidates.slice(3)).toMatchObject([
      { line: 5, category: 'needs', amountMinor: 1000, note: 'Market' },
      { line: 5, category: 'wants', amountMinor: 500, note: 'Market' },
    ]);
  });

  test('marks only the imported amount of a row as a duplicate', async () => {
    const journal = await openTestJournal();
    const contents = 'Date,Needs,Wants\n2027-01-08,5,5';
    const preview = await previewContents(journal, contents);

    await commitImport(journal, preview, { selection: new Set([preview.candidates[1].id]) });

    expect((await previewContents(journal, contents)).candidates).toMatchObject([
      { category: 'needs', exclusionReason: null },
      { category: 'wants', exclusionReason: 'duplicate' },
    ]);
  });

  test.each(['5x', '#REF!', '?'])(
    'reports the cell %s and keeps the other amount',
    async (text) => {
      const preview = await previewLines(['Date,Needs,Wants', `2027-01-08,10,${text}`]);

      expect(preview.problems).toEqual([{ code: 'invalidAmount', line: 2, text }]);
      expect(preview.candidates).toMatchObject([{ category: 'needs', amountMinor: 1000 }]);
    },
  );

  test.each(['-', '€ -', '0.00 EUR'])('does not report the unused cell %s', async (text) => {
    expect((await previewLines([...LINES, `2027-01-09,Bus,,2,${text},,,50.50`])).problems).toEqual(
      [],
    );
  });

  test('reports an invalid date once for a row with several amounts', async () => {
    expect((await previewLines([...LINES, 'Total,,90,10,7.50,,20,'])).problems).toEqual([
      { code: 'invalidDate', line: 6, text: 'Total' },
    ]);
  });

  test('does not import a column of daily totals', async () => {
    const lines = ['Date,Needs,Wants,Daily total', '2027-01-08,10,5,15', '2027-01-09,,,0'];

    expect((await previewLines(lines)).candidates).toMatchObject([
      { amountMinor: 1000 },
      { amountMinor: 500 },
    ]);
  });

  test('does not take a type from a repeated header', async () => {
    const section = ['Date,Needs,Wants,Income', '2027-01-05,2.50,,'];

    expect((await previewLines([...section, ...section])).candidates).toMatchObject([
      EXPENSE,
      EXPENSE,
    ]);
  });
});
