import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { type ColorName, spacing } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, iconColor, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.labels}>
        <Text weight="medium" numberOfLines={4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing || (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable aria-label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  labels: { flex: 1 },
});
