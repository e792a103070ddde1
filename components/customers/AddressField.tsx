import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type CustomerFormInput, getKnownPin } from '../../domain/booking/customerForm';
import { useAddressPin } from '../../hooks/useAddressPin';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

const PIN_STATES = {
  pinned: { icon: 'location', color: 'success', text: 'Pinned on the map', actionLabel: 'Adjust pin' },
  unpinned: { icon: 'location-outline', color: 'warning', text: 'Not on the map', actionLabel: 'Place pin' },
  unresolved: { icon: 'search', color: 'textSecondary', text: 'Looked up when you save', actionLabel: 'Place pin' },
} as const;

export function AddressField() {
  const { control, setValue } = useFormContext<CustomerFormInput>();
  const [addressText, pinnedAddress] = useWatch({ control, name: ['address', 'pinnedAddress'] });
  const { adjustPin, pinPicker } = useAddressPin();
  const address = addressText.trim();
  const knownPin = getKnownPin(address, pinnedAddress);
  const knownPinState = knownPin?.lat === null ? PIN_STATES.unpinned : PIN_STATES.pinned;
  const { icon, color, text, actionLabel } = knownPin ? knownPinState : PIN_STATES.unresolved;

  async function editPin() {
    const pin = await adjustPin(address, knownPin ?? { lat: null, lng: null });
    if (pin) setValue('pinnedAddress', { address, ...pin }, { shouldDirty: true });
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Number, street and town"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {address !== '' && (
        <View style={styles.pinRow}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="detail" color={color} style={styles.pinText}>
            {text}
          </Text>
          <Button label={actionLabel} variant="plain" size="small" onPress={editPin} style={styles.pinButton} />
        </View>
      )}
      {pinPicker}
    </View>
  );
}

const styles = StyleSheet.create({
  pinRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -spacing.md },
  pinText: { flex: 1 },
  pinButton: { marginRight: -spacing.md },
});
