import { inferDateOrder, parseDateCell } from './dates';

describe('parseDateCell', () => {
  test.each([
    '2027-01-05',
    '2027/1/5',
    '20270105',
    '2027年1月5日(火)',
    '2027-01-05T23:30:00-08:00',
    '2027-01-05 00:10:00 +0900',
    '05/01/2027',
    '5.1.27',
    '5/1/2027 9:30 PM',
    '05-Jan-27',
    'Tuesday, January 5th, 2027',
    'Jan 5, 2027',
    '5 gennaio 2027',
    '5 de enero de 2027',
    'mar 5/1/2027',
    'Di. 05.01.2027',
    'Tue 05-Jan-27',
    'martedì 5 gennaio 2027',
    'mar. 5 janv. 2027',
    'Dienstag, 5. Januar 2027',
    '2027年1月5日 火曜日',
    '05/01/2027 10.30',
    '5/1/2027 3:20 p. m.',
  ])('reads %s', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBe('2027-01-05');
  });

  test.each([
    '2027-02-30',
    '99999-01-01',
    '1899-12-31',
    'Jan 2027',
    'Mar 1-3, 2027',
    '46392',
    'soon',
  ])('rejects %s', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBeNull();
  });
});

describe('inferDateOrder', () => {
  test('lets one unambiguous date settle the column', async () => {
    expect(await inferDateOrder(['01/02/2027', '01/13/2027'])).toEqual({
      orders: ['monthFirst'],
      ambiguousText: null,
    });
  });

  test.each([
    ['every date fits both orders', ['01/02/2027', '03/04/2027']],
    ['dates contradict each other', ['13/01/2027', '01/14/2027']],
    ['a two-digit year could come first', ['26/11/13']],
  ])('reports ambiguity when %s', async (_, texts) => {
    expect((await inferDateOrder(texts)).ambiguousText).toBe(texts[0]);
  });

  test('reports no ambiguity when both orders give the same days', async () => {
    expect((await inferDateOrder(['01/01/2027'])).ambiguousText).toBeNull();
  });
});
