import { useNavigation } from '@react-navigation/native';
import { useFormContext, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  type CustomerFormInput,
  type CustomerFormValues,
  getKnownPin,
  type PinnedAddress,
} from '../domain/booking/customerForm';
import { useAddressPin } from './useAddressPin';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useScreenAction } from './useScreenAction';

/** Resolves to false when nothing was saved. */
export type SaveHandler<Values> = (values: Values, location: PinnedAddress) => Promise<boolean>;

/** Validates the surrounding job or customer form, pins its address, calls `onSave` and leaves the screen. */
export function useEditorSubmit<Values extends CustomerFormValues>(onSave: SaveHandler<Values>) {
  const navigation = useNavigation();
  const { handleSubmit, setValue } = useFormContext<CustomerFormInput, unknown, Values>();
  const { isDirty } = useFormState();
  const { skipConfirmation } = useDiscardConfirmation(isDirty);
  const { resolvePin, pinPicker } = useAddressPin();

  async function geocodeAddress(address: string): Promise<PinnedAddress | null> {
    const pin = await resolvePin(address);
    if (!pin) return null;
    const location = { address, ...pin };
    // A retry after a failed write then reuses the pin that the user confirmed.
    setValue('pinnedAddress', location);
    return location;
  }

  async function saveValues(values: Values): Promise<void> {
    const location = getKnownPin(values.address, values.pinnedAddress) ?? (await geocodeAddress(values.address));
    // The user can discard the form while the geocoder answers.
    if (!location || !navigation.isFocused()) return;
    if (!(await onSave(values, location))) return;
    skipConfirmation();
    navigation.goBack();
  }

  const [submitForm, isSubmitting] = useScreenAction(() => {
    // An invalid field scrolls into view when it gains focus, so it must not have the focus already.
    Keyboard.dismiss();
    return handleSubmit(saveValues)();
  });

  return { submitForm, isSubmitting, pinPicker };
}
