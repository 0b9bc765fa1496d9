import '@/src/shared/i18n/i18n';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/src/lib/date-picker/NativeDatePicker';
import type { DatePickerProps } from '@/src/shared/ui/date-picker-context';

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
      expect.objectContaining({ minimumDate: new Date(1900, 0, 1).getTime() }),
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
