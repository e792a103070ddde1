import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from './theme';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Describe it to screen readers with `role` and `aria-*` props. */
export function Pressable({ role = 'button', style, ...pressableProps }: PressableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, pressed && !isMotionReduced && styles.scaled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
