import { act, renderHook, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { ToastHost } from '../components/ui/Toast';
import { SessionProvider } from '../contexts/SessionContext';
import { buildCustomerCreate, buildEntry } from '../tests/support/builders';
import { useSaveChanges } from './useSaveChanges';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

jest.useFakeTimers();

function renderSaveChanges(saveChanges) {
  const wrapper = ({ children }) => (
    <SessionProvider value={{ sync: { saveChanges } }}>
      {children}
      <ToastHost />
    </SessionProvider>
  );
  return renderHook(useSaveChanges, { wrapper }).result.current;
}

test('a save resolves to its entries and gives a haptic', async () => {
  const change = buildCustomerCreate();
  const expectedEntries = [buildEntry(change)];
  const saveChanges = renderSaveChanges(async () => expectedEntries);

  const entries = await saveChanges([change]);

  expect(entries).toBe(expectedEntries);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a storage failure resolves to null and shows the error', async () => {
  const saveChanges = renderSaveChanges(() => Promise.reject(new Error('disk is full')));

  const entries = await act(() => saveChanges([buildCustomerCreate()]));

  expect(entries).toBeNull();
  expect(screen.getByText(/could not save the change/)).toBeOnTheScreen();
});
