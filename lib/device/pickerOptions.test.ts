import { getPickerOptions } from './pickerOptions';

test('converts days to local noon, so no time zone shifts them', () => {
  const options = getPickerOptions({ mode: 'date', value: '2027-01-31', maximumDay: '2028-01-15' });

  expect(options).toMatchObject({
    value: new Date(2027, 0, 31, 12),
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2028, 0, 15, 12),
  });
});

test('uses fallbackValue when value is null', () => {
  const options = getPickerOptions({ mode: 'date', value: null, fallbackValue: '2027-01-15' });

  expect(options.value).toEqual(new Date(2027, 0, 15, 12));
});

test('converts a time to local hours and minutes', () => {
  const { value } = getPickerOptions({ mode: 'time', value: '02:30' });

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['date', '2027-01-31T00:00', '2027-01-31'],
  ['date', '2027-01-31T23:59', '2027-01-31'],
  ['time', '2027-01-31T00:05', '00:05'],
  ['time', '2027-01-31T21:30', '21:30'],
])('in %s mode, reports local %s as %s', (mode, localTime, expectedValue) => {
  const onChange = jest.fn();
  const value = mode === 'date' ? '2027-01-01' : '12:00';
  getPickerOptions({ mode, value, onChange }).onValueChange({}, new Date(localTime));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
