import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createTranslations } from '@wayload/core';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Modal, Platform, ScrollView, Text, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirm, ConfirmHost } from './ConfirmHost';
import { DateTimeField } from './DateTimeField';
import { ScreenTitle } from './ScreenTitle';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { toast, ToastHost } from './ToastHost';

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

test('a confirmation over a sheet opens no second native modal on iOS', async () => {
  render(<Sheet visible title="Vehicle" onClose={jest.fn()} />, { wrapper });
  await act(async () => void confirm({ title: 'Remove it?', message: '', confirmLabel: 'Remove' }));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Cancel');
});

test('a sheet does not inherit the safe area insets of its screen', () => {
  const BottomInset = () => <Text testID="inset">{useSafeAreaInsets().bottom}</Text>;
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 99, left: 0 }}>
      <Sheet visible title="Vehicle" onClose={jest.fn()}>
        <BottomInset />
      </Sheet>
    </SafeAreaInsetsContext>,
    { wrapper },
  );
  expect(screen.getByTestId('inset')).toHaveTextContent('0');
});

test('a tap outside a sheet closes only the keyboard while that is open', () => {
  const onClose = jest.fn();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  render(<Sheet visible title="Vehicle" onClose={onClose} />, { wrapper });

  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  fireEvent(screen.getByTestId('scrim'), 'responderRelease', { preventDefault() {} });

  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

describe('a toast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const Page = ({ isSheetOpen }) => (
    <>
      <ToastHost />
      <Sheet visible={isSheetOpen} title="Vehicle" onClose={jest.fn()} />
    </>
  );

  test('disappears after four seconds even if a sheet opens meanwhile', () => {
    render(<Page isSheetOpen={false} />, { wrapper });
    act(() => toast('Saved'));
    act(() => jest.advanceTimersByTime(3000));
    screen.rerender(<Page isSheetOpen />);
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

test('the focused field scrolls into view when the keyboard shrinks its scroller', () => {
  const fieldTop = 500;
  const fieldHeight = 120;
  const viewportHeight = 300;
  const margin = 12;
  View.prototype.measureLayout.mockImplementationOnce((_content, onSuccess) =>
    onSuccess(0, fieldTop, 350, fieldHeight),
  );
  render(
    <Sheet visible title="Vehicle" onClose={jest.fn()}>
      <TextField label="Note" multiline value="" onChangeText={jest.fn()} />
    </Sheet>,
    { wrapper },
  );

  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: fieldTop + fieldHeight + margin - viewportHeight,
  });
});

describe('VoiceOver and TalkBack', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  const getAnnouncements = () => announce.mock.calls.map(([message]) => message);
  beforeEach(() => announce.mockClear());

  test("read a field's error", () => {
    render(<TextField label="Weight" value="" error="Required" onChangeText={jest.fn()} />, {
      wrapper,
    });

    expect(getAnnouncements()).toEqual(['Weight: Required']);
  });

  test('read a toast', () => {
    render(<ToastHost />, { wrapper });

    act(() => toast('Saved'));

    expect(getAnnouncements()).toEqual(['Saved']);
  });

  test("read a screen's title only when it changes", () => {
    render(<ScreenTitle>Parties</ScreenTitle>, { wrapper });

    screen.rerender(<ScreenTitle>Stops</ScreenTitle>);

    expect(getAnnouncements()).toEqual(['Stops']);
  });
});
