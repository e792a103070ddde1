import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Sheet } from './Sheet';
import { showToast, ToastHost } from './Toast';

const PINNED_TOAST = { message: 'Delivered', durationMs: 5000, isPinned: true };

const addToast = (options) => act(async () => showToast({ variant: 'success', ...options }));
const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));
const getContainer = () => screen.getByTestId('toastAnimatedContainer', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

test('a toast replaces the previous one', async () => {
  await addToast({ message: 'Job booked' });

  await addToast({ message: 'Note saved' });

  expect(screen.queryByText('Job booked')).toBeNull();
  expect(screen.getByText('Note saved')).toBeOnTheScreen();
});

test('a pinned toast stays beside a later one', async () => {
  await addToast(PINNED_TOAST);

  await addToast({ message: 'Note saved' });

  expect(screen.getByText('Delivered')).toBeOnTheScreen();
  expect(screen.getByText('Note saved')).toBeOnTheScreen();
});

test('each toast disappears after its own durationMs', async () => {
  await addToast(PINNED_TOAST);
  await advanceTime(3000);
  await addToast({ message: 'Note saved', durationMs: 5000 });

  await advanceTime(2000);

  expect(screen.queryByText('Delivered')).toBeNull();
  expect(screen.getByText('Note saved')).toBeOnTheScreen();
});

test('an action closes only its own toast', async () => {
  await addToast(PINNED_TOAST);
  await addToast({ message: 'Job booked', action: { label: 'View', onPress: jest.fn() } });

  fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(screen.queryByText('Job booked')).toBeNull();
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
});

test('a screen reader is told the detail and the action', async () => {
  await addToast({ message: 'Delivered', detail: '#1 Nora', action: { label: 'Undo', onPress: jest.fn() } });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delivered. #1 Nora. Undo is available');
});

test('a pinned toast ends with its host', async () => {
  await addToast(PINNED_TOAST);
  screen.unmount();
  render(<ToastHost />);

  await addToast({ message: 'Note saved' });

  expect(screen.queryByText('Delivered')).toBeNull();
});

test.each([
  ['success', 'bottom'],
  ['error', 'top'],
])('a toast of variant %s appears at the %s', async (variant, expectedEdge) => {
  await addToast({ variant, message: 'Note' });

  expect(getContainer()).toHaveStyle({ [expectedEdge]: 0 });
});

test('a toast moves to the top when a sheet opens', async () => {
  await addToast(PINNED_TOAST);
  const container = getContainer();

  await renderAsync(<Sheet title="Change status" onClose={jest.fn()} />);

  expect(container).toHaveStyle({ top: 0 });
});
