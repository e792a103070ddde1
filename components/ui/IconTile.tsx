import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorName, getTint, useTheme } from './theme';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'primary', size = 36 }: IconTileProps) {
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
