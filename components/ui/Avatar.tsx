import { StyleSheet, View } from 'react-native';

import { getAvatarColor } from './avatarColors';
import { Text } from './Text';
import { radii } from './theme';

export interface AvatarProps {
  name: string;
  size?: number;
  color?: string;
}

function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 36, color = getAvatarColor(name) }: AvatarProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      <Text
        weight="semibold"
        color="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
