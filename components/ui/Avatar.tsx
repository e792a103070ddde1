import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { AVATAR_COLORS, radii } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function getBackgroundColor(name: string) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 36 }: AvatarProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.circle, { width: size, height: size, backgroundColor: getBackgroundColor(name) }]}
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
