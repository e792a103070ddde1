import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from './Sheet';

test('the Close button requests closing', async () => {
  const onClose = jest.fn();
  await renderAsync(<Sheet title="Change status" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the hardware back button closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderAsync(<Sheet title="Change status" onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
