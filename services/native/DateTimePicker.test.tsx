import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

// On Android the package requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 12, 9, 0);
const CHOSEN_DAY = new Date(2027, 0, 15, 9, 0);
const CHOSEN_DAY_AND_TIME = new Date(2027, 0, 15, 16, 30);

async function renderPicker(mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker title="Collection" mode={mode} initialValue={INITIAL_VALUE} {...callbacks} />);
  await act(async () => {});
  return callbacks;
}

if (Platform.OS === 'ios') {
  const changeValue = (date) => fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, date);

  test('Done confirms the chosen value', async () => {
    const { onConfirm } = await renderPicker('datetime');
    changeValue(CHOSEN_DAY_AND_TIME);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DAY_AND_TIME]]);
  });

  test('Close discards the chosen value', async () => {
    const { onConfirm, onCancel } = await renderPicker('datetime');
    changeValue(CHOSEN_DAY_AND_TIME);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
} else {
  /** A dialog whose mode has no entry in `datesByMode` is cancelled. */
  function answerDialogs(datesByMode) {
    return jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockClear()
      .mockImplementation(({ mode, onValueChange, onDismiss }) =>
        datesByMode[mode] ? onValueChange({}, datesByMode[mode]) : onDismiss(),
      );
  }

  test('the time dialog opens on the day that the date dialog returned', async () => {
    const openDialog = answerDialogs({ date: CHOSEN_DAY });

    await renderPicker('datetime');

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', value: INITIAL_VALUE }],
      [{ mode: 'time', value: CHOSEN_DAY }],
    ]);
  });

  test.each([
    ['date', CHOSEN_DAY],
    ['datetime', CHOSEN_DAY_AND_TIME],
  ])('%s mode confirms the result of its last dialog', async (mode, expectedValue) => {
    answerDialogs({ date: CHOSEN_DAY, time: CHOSEN_DAY_AND_TIME });

    const { onConfirm } = await renderPicker(mode);

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test.each([
    ['date', { time: CHOSEN_DAY_AND_TIME }],
    ['time', { date: CHOSEN_DAY }],
  ])('cancelling the %s dialog confirms nothing', async (_mode, datesByMode) => {
    answerDialogs(datesByMode);

    const { onConfirm, onCancel } = await renderPicker('datetime');

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
