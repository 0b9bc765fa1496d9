import '@/src/shared/i18n/i18n';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePickerContext, type DatePickerProps } from '@/src/shared/ui/date-picker-context';
import { DateField } from '@/src/shared/ui/DateField';
import { NativeDatePicker } from '@/src/shared/ui/NativeDatePicker';

const mockOpenDialog = jest.fn();

function mockDialogModule() {
  return { open: (options: unknown) => mockOpenDialog(options), dismiss: async () => true };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockDialogModule(),
);

const INITIAL_DATE = new Date(2026, 5, 1);
const PICKED_DATE = new Date(1968, 7, 12);

function renderPicker(mode: DatePickerProps['mode'] = 'date') {
  const props = {
    mode,
    title: 'Date of birth',
    initialValue: INITIAL_DATE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<NativeDatePicker {...props} />);
  return props;
}

function defineAndroidTests() {
  beforeEach(() => {
    mockOpenDialog.mockReset().mockReturnValue(new Promise(() => {}));
  });

  it('confirms the date of the system dialog', async () => {
    mockOpenDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_DATE.getTime() });

    const { onConfirm } = renderPicker();

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE));
  });

  it('cancels when the system dialog is dismissed', async () => {
    mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });

    const { onCancel } = renderPicker();

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });

  it('does not reopen the dialog when its parent renders again', () => {
    const props = renderPicker();

    screen.rerender(<NativeDatePicker {...props} onConfirm={jest.fn()} />);

    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  });

  it('allows dates from 1900', () => {
    renderPicker();

    expect(mockOpenDialog).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: new Date(1900, 0, 1, 12).getTime() }),
    );
  });

  it('uses the 24-hour clock', () => {
    renderPicker('time');

    expect(mockOpenDialog).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true }));
  });
}

function defineIosTests() {
  function turnWheel() {
    const wheel = screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
    act(() => wheel.props.onChange({ nativeEvent: { timestamp: PICKED_DATE.getTime() } }));
  }

  it('confirms the date of the wheel on Done', () => {
    const { onConfirm } = renderPicker();

    turnWheel();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('does not confirm while the wheel turns', () => {
    const { onConfirm } = renderPicker();

    turnWheel();

    expect(onConfirm).not.toHaveBeenCalled();
  });
}

describe('NativeDatePicker', Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);

describe('DateField', () => {
  /** Opens the picker, and returns the instants that the native side receives. */
  function openPicker(value: string) {
    mockOpenDialog.mockReset().mockReturnValue(new Promise(() => {}));
    render(
      <DatePickerContext value={NativeDatePicker}>
        <DateField label="Date of birth" value={value} onChangeText={jest.fn()} />
      </DatePickerContext>,
    );
    fireEvent.press(screen.getByRole('button'));
    const options =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByProps({ displayIOS: 'spinner' }).props
        : mockOpenDialog.mock.calls[0][0];
    return {
      selection: new Date(options.date ?? options.value),
      maximum: new Date(options.maximumDate),
    };
  }

  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 30) }));

  afterEach(() => jest.useRealTimers());

  it.each([
    ['12/08/1968', new Date(1968, 7, 12, 12)],
    ['', new Date(2027, 0, 8, 12)],
  ])('opens the picker for %p at local noon', (value, expectedSelection) => {
    expect(openPicker(value).selection).toEqual(expectedSelection);
  });

  it('limits the picker to the end of today', () => {
    expect(openPicker('').maximum).toEqual(new Date(2027, 0, 8, 23, 59, 59, 999));
  });
});
