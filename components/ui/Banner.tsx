import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { MESSAGE_APPEARANCE, type MessageVariant, radii, spacing, useTheme } from './theme';

interface BannerProps {
  variant: MessageVariant;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ variant, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { icon, color } = MESSAGE_APPEARANCE[variant];
  return (
    <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors[color] }]}>
      <Icon name={icon} color={color} />
      <Text role={variant === 'error' ? 'alert' : 'status'} aria-live="polite" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginHorizontal: -spacing.md },
});
