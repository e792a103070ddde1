import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Customer } from '../../domain/types';
import { Avatar } from '../ui/Avatar';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface CustomerRowProps {
  customer: Customer;
  trailing: ReactNode;
  /** Replaces the name and details for screen readers. */
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CustomerRow({ customer, trailing, label, onPress, style }: CustomerRowProps) {
  const { name, phone, address, email } = customer;
  const details = [phone, address].filter(Boolean).join(' · ') || (email ?? 'No contact details');

  return (
    <Pressable aria-label={label ?? `${name}, ${details}`} onPress={onPress} style={[styles.row, style]}>
      <Avatar name={name} size={40} />
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {details}
        </Text>
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flex: 1 },
});
