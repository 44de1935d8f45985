import fs from 'node:fs';
import path from 'node:path';

import { assignColumnRole, listMissingRoles } from '@/lib/kakeibo/csv/columns';
import { MAX_CSV_BYTE_COUNT } from '@/lib/kakeibo/csv/table';
import { parseValues } from '@/lib/kakeibo/csv/values';
import { analyzeContents, pickContents, previewContents } from '@/test/support/importSteps';
import { openTestJournal } from '@/test/support/testJournal';

import { changeCurrency } from './currency';
import { analyzeImport, pickCsvFile } from './import';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

function readFixture(name) {
  return fs.readFileSync(path.join(__dirname, '../../test/fixtures/csv', `${name}.csv`));
}

describe('pickCsvFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    expect(await pickCsvFile(journal)).toBeNull();
  });

  test('refuses an oversized file without reading it', async () => {
    journal.files.readBytes = jest.fn();
    journal.filePicker.pickFile = async () => ({
      location: { directory: 'imports', name: 'large' },
      displayName: 'large.csv',
      byteCount: MAX_CSV_BYTE_COUNT + 1,
    });

    expect((await pickCsvFile(journal)).problem.code).toBe('fileTooLarge');
    expect(journal.files.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    [{ code: 'notUtf8' }, Buffer.from('date,amount,note\n2027-01-05,-1,caffè\n', 'latin1')],
    [{ code: 'noRows' }, ''],
    [{ code: 'noRows' }, 'date,amount\n'],
    [{ code: 'notTable' }, 'Dear diary,\nnothing happened.'],
    [{ code: 'malformedQuotes', line: 2 }, 'date,amount,note\n2027-01-05,-1,"a\n2027-01-06,-2,b\n'],
  ])('reports %j', async (problem, contents) => {
    expect((await pickContents(journal, contents)).problem).toEqual(problem);
  });

  test('deletes its copy of the file', async () => {
    await pickContents(journal, readFixture('bank-statement'));

    expect(await journal.files.listFileNames('imports')).toEqual([]);
  });

  test.each(['\n', '\r\n', '\r'])(
    'counts lines across chunks with line end %j',
    async (lineEnd) => {
      const note = `${'x'.repeat(100)}${lineEnd}y`;
      const lines = ['date,amount,note', ...Array(3000).fill(`2027-01-05,-1,"${note}"${lineEnd}`)];

      const { table } = await pickContents(journal, lines.join(lineEnd));

      expect(table.rows).toHaveLength(3000);
      expect(table.rows.at(-1)).toEqual({ line: 8999, cells: ['2027-01-05', '-1', note] });
    },
  );
});

describe('layouts', () => {
  test.each([
    'split-parent',
    'unrelated-type',
    'typed-with-transfers',
    'repeated-header',
    'abbreviated-type',
    'piped-tags',
    'padded-decimals',
    'translated-type',
    'outflow-inflow',
    'title-rows',
    'no-header',
  ])('selects the expense and the income of %s', async (name) => {
    const answers = { expenseSign: 'negative' };

    const { candidates } = await previewContents(journal, readFixture(name), { answers });

    expect(candidates.filter(({ exclusionReason }) => !exclusionReason)).toMatchObject([
      { date: '2026-11-13', type: 'expense', amountMinor: 950, category: 'needs' },
      { date: '2026-11-14', type: 'income', amountMinor: 125_000, category: null },
    ]);
  });

  test('reads a Japanese ledger with grouped yen', async () => {
    await changeCurrency(journal, 'JPY');

    const preview = await previewContents(journal, '日付,内容,支出,収入\n2027/1/5,本,"1,200円",');

    expect(preview.candidates).toMatchObject([{ type: 'expense', amountMinor: 1200, note: '本' }]);
  });

  test('does not propose the balance in place of an unreadable amount', async () => {
    const { table } = await pickContents(journal, 'Date,Amount,Balance\n2027-01-05,n/a,995.00');

    expect(table.proposedMapping).toEqual(['date', 'amount', 'ignore']);
  });

  test('proposes a "Type" column of categories as the category', async () => {
    const { table } = await pickContents(journal, 'Date,Type,Amount\n2027-01-05,Wants,5');

    expect(table.proposedMapping).toEqual(['date', 'category', 'amount']);
  });

  test('does not take a summary below the data for the header', async () => {
    const { table } = await pickContents(
      journal,
      '2027-01-05,-5,Tea\nIncome,Expenses,Total\n0,5,5',
    );

    expect(table.rows[0].line).toBe(1);
  });

  test('follows a corrected mapping', async () => {
    const { table } = await pickContents(journal, 'date,amount,my share\n2027-01-05,-10,-4');
    const mapping = assignColumnRole(table.proposedMapping, 2, 'amount');

    const file = await parseValues(await analyzeImport(journal, table, mapping));

    expect(file.rows).toMatchObject([{ amountMinor: 400 }]);
  });

  test('names a required column that it cannot find', async () => {
    const { table } = await pickContents(journal, 'date,note\n2027-01-05,Tea');

    expect(listMissingRoles(table.proposedMapping)).toEqual(['amount']);
  });
});

describe('questions', () => {
  const AMBIGUOUS_FILES = [
    ['dateOrder', '01/02/2027,-5,', { dateOrder: 'monthFirst' }, { date: '2027-01-02' }],
    ['decimalSeparator', '2027-01-05,-1.500,', { decimalSeparator: ',' }, { amountMinor: 150_000 }],
    ['expenseSign', '2027-01-05,5,', { expenseSign: 'negative' }, { type: 'income' }],
    ['typeValue', '2027-01-05,5,Tulo', { typeValues: { Tulo: 'income' } }, { type: 'income' }],
  ];

  test('asks none about our own export', async () => {
    expect((await analyzeContents(journal, readFixture('own-export'))).questions).toEqual([]);
  });

  test.each(AMBIGUOUS_FILES)('requires an answer to %s', async (code, row) => {
    const analysis = await analyzeContents(journal, `date,amount,type\n${row}`);

    expect(analysis.questions).toMatchObject([{ code, line: 2 }]);
    await expect(parseValues(analysis)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test.each(AMBIGUOUS_FILES)('applies the answer to %s', async (_, row, answers, expected) => {
    const preview = await previewContents(journal, `date,amount,type\n${row}`, { answers });

    expect(preview.candidates).toMatchObject([expected]);
  });
});

describe('rows left out', () => {
  test.each([
    ['invalidDate', '2027-02-30', '2027-02-30,-5,EUR'],
    ['invalidDate', '99999-01-01', '99999-01-01,-5,EUR'],
    ['dateTooFarAhead', '2028-01-16', '2028-01-16,-5,EUR'],
    ['missingDate', '', ',-5,EUR'],
    ['missingAmount', '', '2027-01-05,,EUR'],
    ['zeroAmount', '0.00', '2027-01-05,0.00,EUR'],
    ['zeroAmount', '-5.551115123125783E-17', '2027-01-05,-5.551115123125783E-17,EUR'],
    ['invalidAmount', '1e9', '2027-01-05,1e9,EUR'],
    ['tooManyDecimals', '-0.001', '2027-01-05,-0.001,EUR'],
    ['amountTooLarge', '-10000000', '2027-01-05,-10000000,EUR'],
    ['otherCurrency', 'USD', '2027-01-05,-5,USD'],
    ['otherCurrency', '$', '2027-01-05,-$5,'],
    ['extraFields', '2027-01-05, -5, 50, EUR', '2027-01-05,-5,50,EUR'],
  ])('reports %s for %j', async (code, text, row) => {
    const preview = await previewContents(
      journal,
      `date,amount,currency\n2027-01-04,-1,EUR\n${row}`,
    );

    expect(preview.problems).toEqual([{ code, line: 3, text }]);
    expect(preview.candidates).toMatchObject([{ line: 2 }]);
  });

  test('reports a dated amount above the header', async () => {
    const preview = await previewContents(journal, '2027-01-04,-1\ndate,amount\n2027-01-05,-5');

    expect(preview.problems).toEqual([{ code: 'aboveHeader', line: 1, text: '2027-01-04, -1' }]);
  });

  test('reports a row with both an outflow and an inflow', async () => {
    const preview = await previewContents(journal, 'date,outflow,inflow\n2027-01-05,5,6');

    expect(preview.problems).toEqual([{ code: 'conflictingAmounts', line: 2, text: '5 / 6' }]);
  });

  test('reports another currency named in the amount header', async () => {
    const preview = await previewContents(journal, 'Date,Amount (GBP)\n2027-01-05,-5');

    expect(preview.problems).toEqual([{ code: 'otherCurrency', line: 2, text: 'GBP' }]);
  });
});
