import { useState } from 'react';

import { PinPickerSheet, type PinRequest } from '../components/map/PinPickerSheet';
import { getCoordinates, type Pin } from '../domain/map/coordinates';
import { useGeocodeAddressMutation } from '../store/endpoints/geocoding';
import { selectActiveOrgId } from '../store/selectors';
import { useAppSelector } from './useStore';

const NO_PIN: Pin = { lat: null, lng: null };

/**
 * Finds the pin for an address in a form, which must render `pinPicker`. `resolvePin` and `adjustPin` resolve to null
 * when the user closes the picker to return to the form.
 */
export function useAddressPin() {
  const orgId = useAppSelector(selectActiveOrgId);
  const [geocodeAddress] = useGeocodeAddressMutation();
  const [picker, setPicker] = useState<{ request: PinRequest; resolve: (pin: Pin | null) => void } | null>(null);

  const openPicker = (request: PinRequest) => new Promise<Pin | null>((resolve) => setPicker({ request, resolve }));

  function closePicker(pin: Pin | null) {
    picker?.resolve(pin && { lat: pin.lat, lng: pin.lng });
    setPicker(null);
  }

  async function resolvePin(address: string): Promise<Pin | null> {
    if (orgId === null || address.trim() === '') return NO_PIN;
    const { data: result, error } = await geocodeAddress({ orgId, address });
    // No response arrived. The server pins an exact match when the change is synced.
    if (error && 'status' in error && error.status === null) return NO_PIN;
    if (!result) return openPicker({ reason: 'serverError', address, candidates: [], initialPin: null });

    const { status, lat = null, lng = null, candidates } = result;
    if (status === 'matched') return { lat, lng };
    // Among several candidates, the user has to choose.
    const [initialPin = null] = candidates.length === 1 ? candidates : [];
    return openPicker({ reason: status, address, candidates, initialPin });
  }

  function adjustPin(address: string, pin: Pin): Promise<Pin | null> {
    return openPicker({ reason: 'adjustment', address, candidates: [], initialPin: getCoordinates(pin) });
  }

  const pinPicker = picker && (
    <PinPickerSheet
      request={picker.request}
      onConfirm={(pin) => closePicker(pin ?? NO_PIN)}
      onClose={() => closePicker(null)}
    />
  );

  return { resolvePin, adjustPin, pinPicker };
}
