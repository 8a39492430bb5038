import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_TIME = new Date('2027-01-12T08:00:00Z');
const CHOSEN_TIME = new Date('2027-01-12T09:30:00Z');

function buildPicker(onChange = jest.fn()) {
  return <DatePicker mode="time" value={INITIAL_TIME} onChange={onChange} onDismiss={jest.fn()} />;
}

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('does not reset the dialog when its callbacks change', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the chosen time to the latest onChange', () => {
    const onChange = jest.fn();
    screen.rerender(buildPicker(onChange));
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0]!;

    const nativeEvent = { timestamp: CHOSEN_TIME.getTime(), utcOffset: 0 };
    dialog.onValueChange!({ nativeEvent }, CHOSEN_TIME);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
  });

  it('closes the dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
