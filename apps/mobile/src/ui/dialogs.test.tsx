import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createTranslations } from '@wayload/core';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { confirm, ConfirmHost } from './ConfirmHost';
import { DateTimeField } from './DateTimeField';
import { Sheet } from './Sheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const translations = createTranslations('en');
const wrapper = ({ children }) => (
  <I18nextProvider i18n={translations}>
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  </I18nextProvider>
);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a time that Central European clocks skip can be picked, and shows as picked', async () => {
  const picked = new Date('2027-03-28T02:30:00Z');
  const onChange = jest.fn();
  render(<DateTimeField label="From" value="2027-03-27T08:00" onChange={onChange} />, { wrapper });

  if (Platform.OS === 'android') {
    const open = DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, picked),
    );
    await press(/^From/);
    expect(open.mock.calls.flat()).toMatchObject([
      { mode: 'date', timeZoneName: 'UTC', value: new Date('2027-03-27T08:00:00Z') },
      { mode: 'time', timeZoneName: 'UTC', value: picked },
    ]);
  } else {
    await press(/^From/);
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.timeZoneName).toBe('UTC');
    fireEvent(picker, 'valueChange', {}, picked);
    await press('Done');
  }

  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
  screen.rerender(<DateTimeField label="From" value="2027-03-28T02:30" onChange={onChange} />);
  expect(screen.getByText(/28 Mar.*02:30/)).toBeOnTheScreen();
});

test('a question asked over a sheet shows once, inside that sheet', async () => {
  render(
    <>
      <ConfirmHost />
      <Sheet visible title="Vehicle" onClose={jest.fn()} />
    </>,
    { wrapper },
  );

  let answer;
  await act(async () => {
    answer = confirm({
      title: 'Remove it?',
      message: 'Trips keep its plate.',
      confirmLabel: 'Remove',
    });
  });
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Remove it?')).toBeOnTheScreen();
  await press('Remove');

  await expect(answer).resolves.toBe(true);
  expect(screen.queryByText('Remove it?')).toBeNull();
});
