import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, Text } from 'react-native';

import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  };
});

const onChange = jest.fn();
const onError = jest.fn();

function DateField(props) {
  return (
    <DateTimeInput
      mode="date"
      label="Date"
      value="2027-01-15"
      valueText="15 gennaio"
      fallbackValue="2027-01-20"
      language="it"
      colorScheme="dark"
      accentColor="white"
      pressedColor="gray"
      onChange={onChange}
      onError={onError}
      {...props}
    >
      <Text>15 gennaio</Text>
    </DateTimeInput>
  );
}

function pressField() {
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
}

beforeEach(() => jest.clearAllMocks());

test('exposes its label and value to screen readers', () => {
  render(<DateField />);

  expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
    text: '15 gennaio',
  });
});

test('dismisses the keyboard, which would cover the picker', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<DateField />);
  pressField();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('opens the dialog on press, and not again on render', () => {
    render(<DateField />);
    pressField();
    screen.rerender(<DateField onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toEqual([
      [expect.objectContaining({ mode: 'date', value: new Date(2027, 0, 15, 12), onError })],
    ]);
  });

  test('reports the confirmed day', () => {
    render(<DateField />);
    pressField();
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, new Date(2027, 0, 2));

    expect(onChange.mock.calls).toEqual([['2027-01-02']]);
  });

  test('keeps an empty value until the dialog is confirmed', () => {
    render(<DateField value={null} />);
    pressField();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('dismisses the dialog on unmount', () => {
    render(<DateField />);
    pressField();
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}

if (Platform.OS === 'ios') {
  test('toggles the picker on press', () => {
    render(<DateField />);
    pressField();
    expect(screen.getByTestId('picker')).toBeOnTheScreen();

    pressField();
    expect(screen.queryByTestId('picker')).toBeNull();
  });

  test.each([
    ['date', 'inline', '2027-01-15'],
    ['time', 'spinner', '20:30'],
  ])("shows a %s as %s, in the app's language and theme", (mode, display, value) => {
    render(<DateField mode={mode} value={value} />);
    pressField();

    expect(screen.getByTestId('picker').props).toMatchObject({
      mode,
      display,
      locale: 'it',
      themeVariant: 'dark',
      accentColor: 'white',
    });
  });

  test('reports the selected day', () => {
    render(<DateField />);
    pressField();
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2027, 0, 2));

    expect(onChange.mock.calls).toEqual([['2027-01-02']]);
  });

  test('selects fallbackValue when opened with no value', () => {
    render(<DateField value={null} />);
    pressField();

    expect(onChange.mock.calls).toEqual([['2027-01-20']]);
  });

  test('collapses when the value is cleared', () => {
    render(<DateField />);
    pressField();
    screen.rerender(<DateField value={null} />);

    expect(screen.queryByTestId('picker')).toBeNull();
  });
}
